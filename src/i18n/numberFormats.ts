import type { Progress } from '../domain/types';

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

export function formatYen(amountYen: number): string {
  return `¥${formatInteger(amountYen)}`;
}

export function formatProgress({ checkedCount, totalCount }: Progress): string {
  return `${checkedCount}/${totalCount}`;
}
