import { StackActions } from '@react-navigation/native';

import type { AppNavigation } from './routes';

/** Closes a form above the tabs, and the screens from which it was opened in the selected tab. */
export function popToTabHome(rootNavigation: AppNavigation): void {
  const tabsState = rootNavigation.getState().routes[0]?.state;
  const stackKey = tabsState?.routes[tabsState.index ?? 0]?.state?.key;
  rootNavigation.dispatch({ ...StackActions.popToTop(), target: stackKey });
  rootNavigation.goBack();
}
