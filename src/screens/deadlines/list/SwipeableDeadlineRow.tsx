import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DeadlineRow } from '../../../components/deadlines/DeadlineRow';
import { Icon } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';
import type { Deadline } from '../../../domain/deadlines';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';
import { ROW_EXIT_DURATION_MS } from './useFilingFlow';

const EXIT_TIMING = { duration: ROW_EXIT_DURATION_MS };
const EXIT_TRANSLATION = -240;

function SwipeAction(): ReactNode {
  const { t } = useLocale();
  return (
    <View aria-hidden className="ml-2 min-w-24 items-center justify-center rounded-card bg-success px-3">
      <Icon name="checkmark-circle" color="onSolid" size={26} />
      <Text className="font-strong text-secondary text-onSolid">{t('filing.filed')}</Text>
    </View>
  );
}

interface SwipeableDeadlineRowProps {
  deadline: Deadline;
  isExiting: boolean;
  onMarkFiled: (deadline: Deadline) => void;
}

/** A swipe to the left opens the filing sheet. The row closes at once, so a recycled row is never open. */
export function SwipeableDeadlineRow({
  deadline,
  isExiting,
  onMarkFiled,
}: SwipeableDeadlineRowProps): ReactNode {
  const navigation = useAppNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Releasing a pointer drag also fires onPress on the row under it.
  const isSwipingRef = useRef(false);
  // Swipeable rebuilds its gestures when a callback changes, so the callbacks must not capture the deadline.
  const deadlineRef = useRef(deadline);
  const exitStyle = useAnimatedStyle(() => ({
    opacity: isExiting ? withTiming(0, EXIT_TIMING) : 1,
    transform: [{ translateX: isExiting ? withTiming(EXIT_TRANSLATION, EXIT_TIMING) : 0 }],
  }));

  useEffect(() => {
    deadlineRef.current = deadline;
  }, [deadline]);

  function handleSwipeStart(): void {
    isSwipingRef.current = true;
  }

  function handleSwipeEnd(): void {
    isSwipingRef.current = false;
  }

  function handleSwipeOpen(): void {
    swipeableRef.current?.close();
    onMarkFiled(deadlineRef.current);
  }

  function handlePress(): void {
    if (!isSwipingRef.current)
      navigation.navigate('ClientProfile', { clientId: deadline.clientCase.client.id });
  }

  return (
    <Animated.View style={exitStyle}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={() => <SwipeAction />}
        onSwipeableOpenStartDrag={handleSwipeStart}
        onSwipeableWillOpen={handleSwipeOpen}
        onSwipeableClose={handleSwipeEnd}
      >
        {/* An opaque backing, so that the action does not show through the pressed row. */}
        <View className="rounded-card bg-background">
          <DeadlineRow deadline={deadline} onPress={handlePress} onMarkFiled={() => onMarkFiled(deadline)} />
        </View>
      </Swipeable>
    </Animated.View>
  );
}
