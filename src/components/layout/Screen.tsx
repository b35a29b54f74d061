import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_COLUMN_STYLE } from '../../theme/tokens';
import { ScreenSnackbar } from './ScreenSnackbar';

/** The height of the footer, which covers that much of the body while the keyboard is open. */
export const FooterHeightContext = createContext(0);

interface ScreenProps {
  header: ReactNode;
  /** Stays below the header at any scroll position. */
  toolbar?: ReactNode;
  /** Docked at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** A `ScrollBody` or a `ListBody`. */
  children: ReactNode;
}

/** The frame of every screen. It owns the safe-area insets and the footer's response to the keyboard. */
export function Screen({ header, toolbar, footer, floatingButton, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  // Undefined above the tabs. The tab bar's height includes the bottom inset.
  const tabBarHeight = use(TabBarLayoutContext)?.height;
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard's height is a negative translation. It covers the tab bar or the inset before the footer.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const heightBelowFooter = tabBarHeight ?? insets.bottom;
  const dockStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(keyboardOffset.value + heightBelowFooter, 0) }],
  }));

  return (
    <View className="flex-1 bg-background">
      <View className="bg-header" style={{ paddingTop: insets.top }}>
        <View style={PAGE_COLUMN_STYLE}>{header}</View>
      </View>
      {toolbar}
      <View className="flex-1" style={{ marginBottom: (footer ? footerHeight : 0) + bottomInset }}>
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
      </View>
      <Animated.View
        pointerEvents="box-none"
        style={[{ position: 'absolute', bottom: 0, width: '100%' }, dockStyle]}
      >
        <View pointerEvents="box-none" style={PAGE_COLUMN_STYLE}>
          {floatingButton}
          <ScreenSnackbar />
        </View>
        <View className={footer ? 'bg-surface' : 'bg-background'} style={{ paddingBottom: bottomInset }}>
          {footer ? (
            <View
              className="border-t border-border"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <View className="gap-2 py-2.5" style={PAGE_COLUMN_STYLE}>
                {footer}
              </View>
            </View>
          ) : null}
        </View>
      </Animated.View>
    </View>
  );
}
