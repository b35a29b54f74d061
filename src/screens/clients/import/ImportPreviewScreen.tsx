import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ConfirmActions } from '../../../components/layout/ConfirmActions';
import { ListBody } from '../../../components/layout/ListBody';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { type ColumnOverrides, overrideColumn } from '../../../domain/clientTable/columns';
import { reviewImport } from '../../../domain/clientTable/importReview';
import { parseClientTable } from '../../../domain/clientTable/parseClientTable';
import { useActions, useAppStore, useClientCases, useToday } from '../../../hooks/useAppStore';
import { useWrite } from '../../../hooks/useWrite';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';
import { ColumnsCard } from './ColumnsCard';
import { ImportCounts, ImportNotices } from './ImportSummary';
import { type OverdueAnswer, OverdueQuestionCard } from './OverdueQuestionCard';
import { ReviewedRowCard } from './ReviewedRowCard';

export function ImportPreviewScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const today = useToday();
  const { importClients, setUiState, showSnackbar } = useActions();
  const write = useWrite();
  // Both are read once, so that the rows do not turn into "already added" while the screen closes.
  const [pastedText] = useState(useAppStore((state) => state.pastedText));
  const [storedCases] = useState(useClientCases());
  const [columnOverrides, setColumnOverrides] = useState<ColumnOverrides>({});
  const [overdueAnswer, setOverdueAnswer] = useState<OverdueAnswer | null>(null);

  const table = useMemo(() => parseClientTable(pastedText, columnOverrides), [pastedText, columnOverrides]);
  const review = useMemo(() => reviewImport(table, storedCases, today), [table, storedCases, today]);
  const count = review.counts.ready;
  const needsAnswer = review.overdueReportCount > 0 && overdueAnswer === null;

  function handleAdd(): void {
    write.submitAction(
      () => importClients(review.readyFields, { areOverdueReportsFiled: overdueAnswer === 'filed' }),
      () => {
        setUiState({ clientQuery: '', statusFilter: 'all' });
        showSnackbar(t('clientImport.added', { count }));
        navigation.popTo('Tabs', { screen: 'clients', params: { screen: 'TabHome', pop: true } });
      },
    );
  }

  return (
    <Screen
      header={<PageHeader title={t('clientImport.previewTitle')} />}
      footer={
        <ConfirmActions
          write={write}
          confirmLabel={t('clientImport.add', { count })}
          isConfirmDisabled={count === 0 || needsAnswer}
          onConfirm={handleAdd}
          onCancel={() => navigation.goBack()}
        />
      }
    >
      <ListBody
        data={review.rows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderRow={(row) => <ReviewedRowCard row={row} />}
        ListHeaderComponent={
          <View className="gap-2.5 pb-2.5">
            <ImportCounts counts={review.counts} />
            {review.overdueReportCount > 0 && (
              <OverdueQuestionCard
                count={review.overdueReportCount}
                answer={overdueAnswer}
                onChange={setOverdueAnswer}
              />
            )}
            <ImportNotices table={table} review={review} />
            <ColumnsCard
              columns={table.columns}
              onAssign={(columnIndex, field) =>
                setColumnOverrides(overrideColumn(columnOverrides, columnIndex, field))
              }
            />
          </View>
        }
      />
    </Screen>
  );
}
