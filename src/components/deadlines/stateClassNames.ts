import type { DeadlineState } from '../../domain/deadlineRules';

export const STATE_CLASS_NAMES: Record<
  DeadlineState,
  Record<'card' | 'band' | 'bandText' | 'daysLeft', string>
> = {
  overdue: {
    card: 'border-dangerBorder bg-dangerTint',
    band: 'border-danger bg-danger',
    bandText: 'text-onSolid',
    daysLeft: 'font-strong text-dangerText',
  },
  soon: {
    card: 'border-warningBorder bg-warningTint',
    band: 'border-warning bg-warning',
    bandText: 'text-onWarning',
    daysLeft: 'font-strong text-warningText',
  },
  ok: {
    card: 'border-border bg-surface',
    band: 'border-border bg-field',
    bandText: 'text-text',
    daysLeft: 'text-muted',
  },
};
