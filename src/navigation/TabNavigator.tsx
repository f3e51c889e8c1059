import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components';
import { useCurrentUser } from '../store';
import { colors, sizes, spacing } from '../theme';
import { TABS_BY_ROLE } from './tabs';
import type { TabRoute } from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();

function createTabOptions({
  label,
  icon: Icon,
}: TabRoute): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    // The default label scales without a limit on Android, and the bar has a fixed height.
    tabBarLabel: ({ focused }) => (
      <Text
        variant="microStrong"
        color={focused ? 'accent' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    ),
    tabBarIcon: ({ color }) => <Icon color={color} size={sizes.iconLarge} />,
  };
}

export function TabNavigator(): ReactElement {
  const { role } = useCurrentUser();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xxs,
        },
      }}
    >
      {TABS_BY_ROLE[role].map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component as ComponentType}
          options={createTabOptions(tab)}
        />
      ))}
    </Tab.Navigator>
  );
}
