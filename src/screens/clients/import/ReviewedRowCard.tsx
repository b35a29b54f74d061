import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/primitives/Card';
import { Icon } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';
import type { CalendarDate } from '../../../domain/calendarDate';
import type { CellError } from '../../../domain/clientTable/cellError';
import type { ReviewedRow } from '../../../domain/clientTable/importReview';
import { formatYearEnd, joinDetails } from '../../../i18n/labels';
import type { Locale } from '../../../i18n/locale';
import { useLocale } from '../../../i18n/LocaleContext';
import { mergeClassNames } from '../../../theme/mergeClassNames';
import { truncateText } from './truncateText';

const OUTCOME_STYLES = {
  invalid: {
    card: 'border-dangerBorder bg-dangerTint',
    text: 'pt-1 text-dangerText',
    icon: 'alert-circle',
    color: 'dangerText',
  },
  stored: { card: 'bg-field', text: 'text-muted', icon: 'copy-outline', color: 'muted' },
  ready: { card: 'bg-surface', text: 'text-muted', icon: 'checkmark-circle', color: 'primary' },
} as const;

function formatCellError({ t }: Locale, { code, column, value }: CellError): string {
  const defaultColumn = code === 'yearEndMissing' ? t('field.fiscalYearEnd') : '';
  return t(`cellError.${code}`, {
    column: truncateText(column) || defaultColumn,
    value: truncateText(value),
  }).trim();
}

function formatLicenseDate(locale: Locale, licenseDate: CalendarDate | null): string {
  return licenseDate === null ? locale.t('clientImport.noLicenseDate') : locale.formatEraDate(licenseDate);
}

function listMessages(locale: Locale, row: ReviewedRow): string[] {
  const { t } = locale;
  if (row.outcome === 'invalid') return row.errors.map((error) => formatCellError(locale, error));

  const { fields } = row;
  const pastedDate = formatLicenseDate(locale, fields.licenseDate);
  if (row.outcome === 'stored') {
    const storedDate = formatLicenseDate(locale, row.storedClient.licenseDate);
    return [
      t('clientImport.sameAsStored'),
      ...(pastedDate === storedDate
        ? []
        : [t('clientImport.licenseDateDiffers', { pastedDate, storedDate })]),
    ];
  }
  return [
    joinDetails([pastedDate, t('clientImport.yearEnd', { yearEnd: formatYearEnd(locale, fields) })]),
    joinDetails([
      t(`status.${fields.status}`),
      t(`authority.${fields.authority}`),
      t(`licenseType.${fields.licenseType}`),
      t('clientImport.tradeCount', { count: fields.trades.length }),
    ]),
    ...(row.hasStoredName ? [t('clientImport.sameName')] : []),
    ...(row.repeatedRowNumber ? [t('clientImport.sameAsRow', { rowNumber: row.repeatedRowNumber })] : []),
  ];
}

export function ReviewedRowCard({ row }: { row: ReviewedRow }): ReactNode {
  const locale = useLocale();
  const { card, text, icon, color } = OUTCOME_STYLES[row.outcome];
  const rowLabel =
    row.outcome === 'ready' ? null : locale.t('clientImport.row', { rowNumber: row.rowNumber });
  return (
    <Card className={mergeClassNames('flex-row items-center py-2.5', card)}>
      <Icon name={icon} color={color} size={22} />
      <View accessible className="flex-1">
        <Text className="font-strong">{joinDetails([rowLabel, truncateText(row.tradeName)])}</Text>
        {listMessages(locale, row).map((message, index) => (
          <Text key={index} className={mergeClassNames('text-secondary', text)}>
            {message}
          </Text>
        ))}
      </View>
    </Card>
  );
}
