import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { PAGE_COLUMN_STYLE } from '../../theme/tokens';
import { FooterHeightContext } from './Screen';

/** The mounted field error messages of the enclosing `ScrollBody`. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

/** Margin below the caret for the rest of the field and its error message. */
const CARET_MARGIN = 48;
/** Margin above an error message for its field and label. */
const ERROR_MARGIN = 120;

interface ScrollBodyProps {
  /** Each increase scrolls to the first field error. */
  failedValidationCount?: number;
  children: ReactNode;
}

function measureTopOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => {
    view.measureLayout(ancestor, (_left, top) => resolve(top));
  });
}

/** A scrolling column of cards that keeps the focused field above the keyboard and the footer. */
export function ScrollBody({ failedValidationCount = 0, children }: ScrollBodyProps): ReactNode {
  const footerHeight = use(FooterHeightContext);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (failedValidationCount === 0 || errorViews.size === 0 || content === null) return;
    void Promise.all([...errorViews].map((view) => measureTopOffset(view, content))).then((offsets) => {
      scrollViewRef.current?.scrollTo({
        y: Math.max(Math.min(...offsets) - ERROR_MARGIN, 0),
        animated: !isMotionReduced,
      });
    });
  }, [failedValidationCount, errorViews, isMotionReduced]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      // In the default mode, Android cannot scroll a form that fitted the screen before the keyboard opened.
      mode="layout"
      bottomOffset={footerHeight + CARET_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="grow gap-2.5 pb-16 pt-3"
        style={PAGE_COLUMN_STYLE}
      >
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
