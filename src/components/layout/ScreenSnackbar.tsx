import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../i18n/LocaleContext';
import { RADII } from '../../theme/tokens';
import { Text } from '../primitives/Text';

/** Shows the store's snackbar message on the focused screen, so that it survives navigation. */
export function ScreenSnackbar(): ReactNode {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const message = useAppStore((state) => (isFocused ? state.snackbarMessage : null));
  const { dismissSnackbar, showSnackbar } = useActions();
  useAnnouncement(message?.text);

  useEffect(() => {
    // Undo is offered only where its effect can be seen, so it ends when the screen loses focus.
    if (!message?.undo) return undefined;
    return () => dismissSnackbar(message.id);
  }, [message, dismissSnackbar]);

  if (message === null) return null;

  const { id, text, undo } = message;
  const undoAction = undo && {
    label: t('common.undo'),
    contentStyle: { minHeight: 44 },
    onPress: (): void => {
      undo().catch(() => showSnackbar(t('common.writeFailed')));
    },
  };

  return (
    <Snackbar
      key={id}
      visible
      action={undoAction}
      duration={Infinity}
      onDismiss={() => dismissSnackbar(id)}
      accessibilityLiveRegion="none"
      wrapperStyle={{ position: 'relative', paddingBottom: 0, paddingHorizontal: 0 }}
      style={{ margin: 0, marginBottom: 12, borderRadius: RADII.field }}
    >
      <Text numberOfLines={3} className="text-surface">
        {text}
      </Text>
    </Snackbar>
  );
}
