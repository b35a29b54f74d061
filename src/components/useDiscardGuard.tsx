import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';

import { useLocale } from '../i18n/LocaleContext';
import { ConfirmActions } from './layout/ConfirmActions';
import { Sheet } from './layout/Sheet';
import { Text } from './primitives/Text';

interface DiscardGuard {
  /** The confirmation sheet. Render it anywhere in the screen. */
  discardSheet: ReactNode;
  /** Leaves without asking, at most once. `navigate` defaults to going back. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Asks before the screen is removed, by button, Android back or iOS gesture, while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveScreen(navigate?: () => void): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    if (navigate) navigate();
    else navigation.goBack();
  }

  function closeSheet(): void {
    setBlockedAction(null);
  }

  function handleDiscard(action: NavigationAction): void {
    closeSheet();
    navigation.dispatch(action);
  }

  const discardSheet = blockedAction && (
    <Sheet
      title={t('common.discardTitle')}
      onDismiss={closeSheet}
      footer={
        <ConfirmActions
          cancelLabel={t('common.keepEditing')}
          confirmLabel={t('common.discard')}
          isDestructive
          onCancel={closeSheet}
          onConfirm={() => handleDiscard(blockedAction)}
        />
      }
    >
      <Text>{t('common.discardMessage')}</Text>
    </Sheet>
  );

  return { discardSheet, leaveScreen };
}
