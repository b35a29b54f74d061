import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { ChangeEditorScreen } from '../screens/clients/change/ChangeEditorScreen';
import { ClientEditorScreen } from '../screens/clients/editor/ClientEditorScreen';
import { ImportPasteScreen } from '../screens/clients/import/ImportPasteScreen';
import { ImportPreviewScreen } from '../screens/clients/import/ImportPreviewScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { FeeDefaultsScreen } from '../screens/settings/feeDefaults/FeeDefaultsScreen';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useThemeColors } from '../theme/useThemeColors';
import { MainTabs } from './MainTabs';
import { type RootStackParams, STACK_SCREEN_OPTIONS } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  const colors = useThemeColors();
  const isDisclaimerAccepted = useAppStore((state) => state.records.appMeta.disclaimerAccepted);
  const resetCount = useAppStore((state) => state.resetCount);
  return (
    <NavigationContainer
      key={resetCount}
      theme={createNavigationTheme(colors)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        {isDisclaimerAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
            <Stack.Screen
              name="ChangeEditor"
              component={ChangeEditorScreen}
              getId={({ params }) => params.changeId}
            />
            <Stack.Screen name="FeeDefaults" component={FeeDefaultsScreen} />
            <Stack.Screen name="ImportPaste" component={ImportPasteScreen} />
            <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
