import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useActions } from './useAppStore';
import { useServices } from './useServices';

const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Refreshes the date and the device language on app focus and at the start of each minute. The minute
 * timer covers midnight, also after the clock or the time zone is changed.
 */
export function useDeviceStateRefresh(): void {
  const { refreshDeviceState } = useActions();
  const { getCurrentTime } = useServices();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function refreshAndReschedule(): void {
      refreshDeviceState();
      clearTimeout(timeoutId);
      const elapsedMs = getCurrentTime().getTime() % MILLISECONDS_PER_MINUTE;
      timeoutId = setTimeout(refreshAndReschedule, MILLISECONDS_PER_MINUTE - elapsedMs);
    }

    refreshAndReschedule();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshAndReschedule();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [refreshDeviceState, getCurrentTime]);
}
