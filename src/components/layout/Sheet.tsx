import { type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { FadeInDown, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useLocale } from '../../i18n/LocaleContext';
import { PAGE_COLUMN_STYLE } from '../../theme/tokens';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { SetSheetCountContext } from './SheetHost';

// On iOS, Paper's Modal bounds its content only if the container has a height. The container then covers
// the backdrop, so the sheet handles taps on the uncovered part itself.
const CONTAINER_STYLE = {
  ...PAGE_COLUMN_STYLE,
  height: '100%',
  justifyContent: 'flex-end',
  paddingHorizontal: 0,
  shadowColor: 'transparent',
} as const;

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Defaults to a Close button. */
  footer?: ReactNode;
  /** `scroll` fits and scrolls the children. `fill` gives a child that scrolls by itself the full height. */
  layout?: 'scroll' | 'fill';
  children: ReactNode;
}

/** A modal bottom sheet, open for as long as it is mounted. It stays above the keyboard and the insets. */
export function Sheet({ title, onDismiss, footer, layout = 'scroll', children }: SheetProps): ReactNode {
  const { t } = useLocale();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const setSheetCount = useRequiredContext(SetSheetCountContext, 'SetSheetCountContext');
  // The library reports the keyboard's height as a negative translation.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({ height: Math.max(-keyboardOffset.value, bottomInset) }));
  const flexStyle = { flexShrink: 1, flexGrow: layout === 'fill' ? 1 : 0 };
  useAnnouncement(title);

  useEffect(() => {
    // The portal mounts the children in a later commit, so this does not blur a field with autoFocus.
    Keyboard.dismiss();
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={{ marginTop: topInset + 48, marginBottom: 0 }}
        contentContainerStyle={CONTAINER_STYLE}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} className="absolute inset-0" />
        <Animated.View entering={FadeInDown.duration(180)} style={flexStyle}>
          <View
            role="dialog"
            aria-label={title}
            className="gap-3 rounded-t-sheet bg-surface pt-5"
            style={flexStyle}
          >
            <Text role="heading" className="px-5 font-strong text-heading text-title">
              {title}
            </Text>
            {layout === 'fill' ? (
              <View className="flex-1 gap-2 px-5">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5">
                {children}
              </ScrollView>
            )}
            <View className="gap-2 px-5 py-1">
              {footer ?? <Button variant="secondary" label={t('common.close')} onPress={onDismiss} />}
            </View>
            <Animated.View style={spacerStyle} />
          </View>
        </Animated.View>
      </Modal>
    </Portal>
  );
}
