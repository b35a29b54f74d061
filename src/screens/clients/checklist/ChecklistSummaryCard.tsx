import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/primitives/Button';
import { Card } from '../../../components/primitives/Card';
import { CardTitle } from '../../../components/primitives/Headings';
import { Notice } from '../../../components/primitives/Notice';
import { ProgressBar } from '../../../components/primitives/ProgressBar';
import { Text } from '../../../components/primitives/Text';
import { TwoColumns } from '../../../components/primitives/TwoColumns';
import type { CalendarDate } from '../../../domain/calendarDate';
import { type ChecklistState, getChecklistProgress } from '../../../domain/checklists';
import type { ClientCase, Procedure } from '../../../domain/types';
import { useActions, useToday } from '../../../hooks/useAppStore';
import type { WriteController } from '../../../hooks/useWrite';
import { formatFilingTarget } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';
import { formatProgress } from '../../../i18n/numberFormats';
import { BAR_MAX_FONT_SCALE } from '../../../theme/tokens';

interface ChecklistSummaryCardProps {
  clientCase: ClientCase;
  procedure: Procedure;
  state: ChecklistState;
  write: WriteController;
}

/** Shows the progress, and asks what to do with items that were checked for another period. */
export function ChecklistSummaryCard({
  clientCase,
  procedure,
  state,
  write,
}: ChecklistSummaryCardProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { clearCheckedItems, keepCheckedItems } = useActions();
  const checklistKey = { clientId: clientCase.client.id, procedure };
  const progress = getChecklistProgress(state);
  const missingCount = progress.totalCount - progress.checkedCount;

  function formatPeriod(periodKey: CalendarDate): string {
    return formatFilingTarget(
      locale,
      clientCase,
      { kind: procedure === 'renewal' ? 'renewal' : 'fiscal', periodKey },
      today,
    );
  }

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <CardTitle title={clientCase.client.tradeName} />
          {state.openPeriodKey !== null && (
            <Text className="text-secondary text-muted">{formatPeriod(state.openPeriodKey)}</Text>
          )}
          <Text className="text-secondary text-muted">
            {missingCount === 0 ? t('checklist.complete') : t('checklist.remaining', { count: missingCount })}
          </Text>
        </View>
        <Text
          aria-label={t('deadline.documentProgress', { ...progress })}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="font-strong text-display text-primary"
        >
          {formatProgress(progress)}
        </Text>
      </View>
      <ProgressBar value={progress.checkedCount} maximum={progress.totalCount} />
      {state.isStale && (
        <>
          <Notice
            tone="warning"
            message={
              state.periodKey === null
                ? t('checklist.staleWithoutPeriod')
                : t('checklist.stale', { period: formatPeriod(state.periodKey) })
            }
          />
          <TwoColumns>
            <Button
              variant="secondary"
              label={t('checklist.keep')}
              onPress={() => write.runAction(() => keepCheckedItems(checklistKey))}
            />
            <Button
              label={t('checklist.clear')}
              onPress={() => write.runAction(() => clearCheckedItems(checklistKey))}
            />
          </TwoColumns>
        </>
      )}
    </Card>
  );
}
