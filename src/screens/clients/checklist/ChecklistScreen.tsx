import { type ReactNode, useState } from 'react';

import { DeletedRecordScreen } from '../../../components/DeletedRecordScreen';
import { ProcedureSegments } from '../../../components/fields/TermSegments';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/primitives/Button';
import { RowsCard } from '../../../components/primitives/Card';
import { TwoColumns } from '../../../components/primitives/TwoColumns';
import { WriteError } from '../../../components/WriteError';
import { getChecklistState } from '../../../domain/checklists';
import { useClientCase, useToday } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useShare } from '../../../hooks/useShare';
import { useWrite } from '../../../hooks/useWrite';
import { formatDocumentRequest } from '../../../i18n/checklistText';
import { useLocale } from '../../../i18n/LocaleContext';
import type { RouteProps } from '../../../navigation/routes';
import { ChecklistItemRow } from './ChecklistItemRow';
import { ChecklistSummaryCard } from './ChecklistSummaryCard';
import { ClearChecklistButton } from './ClearChecklistButton';
import { CustomItemSheet } from './CustomItemSheet';

export function ChecklistScreen({ route }: RouteProps<'Checklist'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const shareText = useShare();
  const write = useWrite();
  const addSheet = useDisclosure();
  const [procedure, setProcedure] = useState(route.params.procedure);
  const clientCase = useClientCase(route.params.clientId);
  if (!clientCase) return <DeletedRecordScreen title={t('checklist.title')} />;

  const checklistKey = { clientId: clientCase.client.id, procedure };
  const state = getChecklistState(clientCase, procedure, today);
  const missingItems = state.items.filter(({ checked }) => !checked);

  return (
    <Screen
      header={
        <PageHeader title={t('checklist.title')}>
          {!state.isStale && missingItems.length < state.items.length && (
            <ClearChecklistButton checklistKey={checklistKey} />
          )}
        </PageHeader>
      }
      footer={
        <>
          {write.hasFailed && <WriteError />}
          <TwoColumns>
            <Button variant="secondary" icon="add" label={t('checklist.addItem')} onPress={addSheet.open} />
            <Button
              variant="secondary"
              icon="share-outline"
              label={t('checklist.shareMissing')}
              isDisabled={missingItems.length === 0 || state.isStale}
              onPress={() =>
                shareText(formatDocumentRequest(locale, clientCase.client.tradeName, procedure, missingItems))
              }
            />
          </TwoColumns>
        </>
      }
    >
      <ScrollBody>
        <ProcedureSegments value={procedure} onChange={setProcedure} />
        <ChecklistSummaryCard clientCase={clientCase} procedure={procedure} state={state} write={write} />
        <RowsCard>
          {state.items.map((item) => (
            <ChecklistItemRow
              key={item.id}
              clientId={checklistKey.clientId}
              procedure={procedure}
              item={item}
              isDisabled={state.isStale}
              runWrite={write.runAction}
            />
          ))}
        </RowsCard>
      </ScrollBody>
      {addSheet.isOpen && <CustomItemSheet checklistKey={checklistKey} onDismiss={addSheet.close} />}
    </Screen>
  );
}
