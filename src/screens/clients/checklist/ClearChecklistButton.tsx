import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../../components/layout/ConfirmSheet';
import { HeaderTextButton } from '../../../components/layout/PageHeader';
import { useActions } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLocale } from '../../../i18n/LocaleContext';
import type { ChecklistKey } from '../../../store/actions/checklistActions';

export function ClearChecklistButton({ checklistKey }: { checklistKey: ChecklistKey }): ReactNode {
  const { t } = useLocale();
  const { clearCheckedItems, showSnackbar } = useActions();
  const sheet = useDisclosure();
  return (
    <>
      <HeaderTextButton label={t('common.clear')} onPress={sheet.open} />
      {sheet.isOpen && (
        <ConfirmSheet
          title={t('checklist.clearTitle')}
          message={t('checklist.clearMessage')}
          confirmLabel={t('checklist.clear')}
          action={() => clearCheckedItems(checklistKey)}
          onSuccess={() => showSnackbar(t('checklist.cleared'))}
          onDismiss={sheet.close}
        />
      )}
    </>
  );
}
