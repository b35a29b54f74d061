import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLocale } from '../../i18n/LocaleContext';
import { RADII } from '../../theme/tokens';
import { Text } from '../primitives/Text';

const MESSAGE_DURATION_MS = 3000;
const UNDO_DURATION_MS = 8000;

/** Shows the store's snackbar message on the focused screen, so that it survives navigation. */
export function ScreenSnackbar(): ReactNode {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const message = useAppStore((state) => (isFocused ? state.snackbarMessage : null));
  const { dismissSnackbar, showSnackbar } = useActions();
  useAnnouncement(message?.text);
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
      duration={undo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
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
