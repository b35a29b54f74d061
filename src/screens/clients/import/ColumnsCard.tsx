import type { ReactNode } from 'react';

import { Field } from '../../../components/fields/Field';
import { SelectBox } from '../../../components/fields/SelectBox';
import { Sheet } from '../../../components/layout/Sheet';
import { Button } from '../../../components/primitives/Button';
import { RowsCard } from '../../../components/primitives/Card';
import { ListRow } from '../../../components/primitives/ListRow';
import { COLUMN_FIELDS, type ColumnField, type TableColumn } from '../../../domain/clientTable/columns';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { joinDetails } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';
import { truncateText } from './truncateText';

interface ColumnsCardProps {
  columns: readonly TableColumn[];
  onAssign: (columnIndex: number, field: ColumnField) => void;
}

/** Summarizes how the columns are read, and opens a sheet in which to reassign them. */
export function ColumnsCard({ columns, onAssign }: ColumnsCardProps): ReactNode {
  const { t } = useLocale();
  const sheet = useDisclosure();

  function getColumnName({ header, index }: TableColumn): string {
    return truncateText(header) || t('clientImport.unnamedColumn', { columnNumber: index + 1 });
  }

  const unmatchedNames = columns
    .filter(({ field }) => field === 'unmatched')
    .map((column) => t('clientImport.quoted', { text: getColumnName(column) }));
  const totalCount = columns.filter(({ field }) => field !== 'ignored').length;
  return (
    <>
      <RowsCard>
        <ListRow
          icon="grid-outline"
          title={t('clientImport.matchedColumns', {
            matchedCount: totalCount - unmatchedNames.length,
            totalCount,
          })}
          detail={
            unmatchedNames.length > 0
              ? t('clientImport.unmatchedColumns', {
                  count: unmatchedNames.length,
                  headers: unmatchedNames.join(t('common.listSeparator')),
                })
              : t('clientImport.reassignHint')
          }
          onPress={sheet.open}
        />
      </RowsCard>
      {sheet.isOpen && (
        <Sheet
          title={t('clientImport.columnsTitle')}
          onDismiss={sheet.close}
          footer={<Button label={t('common.done')} onPress={sheet.close} />}
        >
          {columns.map((column) => (
            <Field
              key={column.index}
              label={joinDetails([getColumnName(column), truncateText(column.sampleValue)])}
            >
              <SelectBox
                label={getColumnName(column)}
                options={COLUMN_FIELDS}
                value={column.field}
                getOptionLabel={(field) => t(`field.${field}`)}
                onChange={(field) => onAssign(column.index, field)}
              />
            </Field>
          ))}
        </Sheet>
      )}
    </>
  );
}
