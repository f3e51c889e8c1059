import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useCurrentUser } from '../store';
import { STACK_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

/** The role's tabs, and the screens that it may push over them. */
export function StackNavigator(): ReactElement {
  const { role } = useCurrentUser();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(STACK_ROUTES)
        .filter(([, route]) => route.roles.includes(role))
        .map(([name, route]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={route.component as ComponentType}
          />
        ))}
    </Stack.Navigator>
  );
}
