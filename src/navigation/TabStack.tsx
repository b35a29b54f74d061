import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { CalculateScreen } from '../screens/calculate/home/CalculateScreen';
import { QuoteEditorScreen } from '../screens/calculate/quote/QuoteEditorScreen';
import { SelfCheckScreen } from '../screens/calculate/selfCheck/SelfCheckScreen';
import { ChecklistScreen } from '../screens/clients/checklist/ChecklistScreen';
import { ClientListScreen } from '../screens/clients/list/ClientListScreen';
import { ClientProfileScreen } from '../screens/clients/profile/ClientProfileScreen';
import { DeadlineListScreen } from '../screens/deadlines/list/DeadlineListScreen';
import { ScheduleEditorScreen } from '../screens/deadlines/schedule/ScheduleEditorScreen';
import { YearAheadScreen } from '../screens/deadlines/yearAhead/YearAheadScreen';
import { AppInfoScreen } from '../screens/settings/about/AppInfoScreen';
import { DisclaimerScreen } from '../screens/settings/about/DisclaimerScreen';
import { RegisterExportScreen } from '../screens/settings/export/RegisterExportScreen';
import { SettingsScreen } from '../screens/settings/home/SettingsScreen';
import { STACK_SCREEN_OPTIONS, type TabName, type TabStackParams } from './routes';

const Stack = createNativeStackNavigator<TabStackParams>();

const HOME_SCREENS: Record<TabName, ComponentType> = {
  clients: ClientListScreen,
  deadlines: DeadlineListScreen,
  calculate: CalculateScreen,
  settings: SettingsScreen,
};

export function TabStack({ route }: { route: { name: TabName } }): ReactNode {
  return (
    <Stack.Navigator initialRouteName="TabHome" screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="TabHome" component={HOME_SCREENS[route.name]} />
      <Stack.Screen name="ClientProfile" component={ClientProfileScreen} />
      <Stack.Screen name="Checklist" component={ChecklistScreen} />
      <Stack.Screen name="YearAhead" component={YearAheadScreen} />
      <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
      <Stack.Screen name="SelfCheck" component={SelfCheckScreen} />
      <Stack.Screen name="QuoteEditor" component={QuoteEditorScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="AppInfo" component={AppInfoScreen} />
      <Stack.Screen name="RegisterExport" component={RegisterExportScreen} />
    </Stack.Navigator>
  );
}
