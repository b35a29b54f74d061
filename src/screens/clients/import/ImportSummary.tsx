import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountTile } from '../../../components/primitives/CountTile';
import { Notice } from '../../../components/primitives/Notice';
import type { ImportReview } from '../../../domain/clientTable/importReview';
import type { ParsedClientTable } from '../../../domain/clientTable/parseClientTable';
import { useLocale } from '../../../i18n/LocaleContext';

export function ImportCounts({ counts }: Pick<ImportReview, 'counts'>): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row gap-2">
      <CountTile label={t('clientImport.ready')} count={counts.ready} countClassName="text-primary" />
      <CountTile label={t('clientImport.invalid')} count={counts.invalid} countClassName="text-dangerText" />
      <CountTile label={t('clientImport.stored')} count={counts.stored} countClassName="text-text" />
    </View>
  );
}

export function ImportNotices({
  table,
  review,
}: {
  table: ParsedClientTable;
  review: ImportReview;
}): ReactNode {
  const { t } = useLocale();
  return (
    <>
      {table.missingRowCount > 0 && (
        <Notice tone="error" message={t('clientImport.missingRows', { count: table.missingRowCount })} />
      )}
      {!table.columns.some(({ field }) => field === 'licenseDate') && (
        <Notice tone="warning" message={t('clientImport.noLicenseDateColumn')} />
      )}
      {review.defaultedRowCount > 0 && (
        <Notice tone="info" message={t('clientImport.defaultedRows', { count: review.defaultedRowCount })} />
      )}
    </>
  );
}
