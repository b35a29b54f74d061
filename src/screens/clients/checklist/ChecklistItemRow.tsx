import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from '../../../components/fields/CheckboxRow';
import { IconButton } from '../../../components/primitives/IconButton';
import type { ChecklistItem } from '../../../domain/types';
import { useActions } from '../../../hooks/useAppStore';
import type { WriteController } from '../../../hooks/useWrite';
import { getItemTexts } from '../../../i18n/checklistText';
import { joinDetails } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';
import type { ChecklistKey } from '../../../store/actions/checklistActions';

interface ChecklistItemRowProps extends ChecklistKey {
  item: ChecklistItem;
  isDisabled: boolean;
  runWrite: WriteController['runAction'];
}

export function ChecklistItemRow({
  clientId,
  procedure,
  item,
  isDisabled,
  runWrite,
}: ChecklistItemRowProps): ReactNode {
  const { t, language } = useLocale();
  const { toggleChecklistItem, deleteCustomItem, saveCustomItem, showSnackbar } = useActions();
  const checklistKey = { clientId, procedure };
  const { label, formNumber, note } = getItemTexts(item, procedure, language);

  function handleRemove(): void {
    runWrite(
      () => deleteCustomItem(checklistKey, item.id),
      () => showSnackbar(t('checklist.itemRemoved'), () => saveCustomItem(checklistKey, item)),
    );
  }

  return (
    <View className="flex-row items-center">
      <CheckboxRow
        label={label}
        detail={joinDetails([formNumber, note])}
        isChecked={item.checked}
        isDisabled={isDisabled}
        onToggle={() => runWrite(() => toggleChecklistItem(checklistKey, item.id))}
      />
      {item.custom && (
        <IconButton
          icon="remove-circle-outline"
          label={t('common.removeItem', { label })}
          onPress={handleRemove}
        />
      )}
    </View>
  );
}
