import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/primitives/Icon';
import { Text } from '../components/primitives/Text';
import { useAppStore } from '../hooks/useAppStore';
import { useLocale } from '../i18n/LocaleContext';
import { mergeClassNames } from '../theme/mergeClassNames';
import { BAR_MAX_FONT_SCALE } from '../theme/tokens';
import type { TabName, TabParams } from './routes';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 60;
const TABS = [
  { name: 'clients', icon: 'people' },
  { name: 'deadlines', icon: 'alarm' },
  { name: 'calculate', icon: 'calculator' },
  { name: 'settings', icon: 'settings' },
] as const;

function createTabOptions(label: string, icon: (typeof TABS)[number]['icon']): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={focused ? 'primary' : 'muted'} size={24} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className={mergeClassNames('-mx-1 text-caption', focused ? 'font-strong text-primary' : 'text-muted')}
      >
        {label}
      </Text>
    ),
  };
}

export function MainTabs(): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const hasClients = useAppStore((state) => state.records.clientCases.length > 0);
  const [initialTab] = useState<TabName>(hasClients ? 'deadlines' : 'clients');
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TabStack}
          options={createTabOptions(t(`tabs.${name}`), icon)}
        />
      ))}
    </Tabs.Navigator>
  );
}
