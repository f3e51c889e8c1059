import { createDrawerNavigator } from '@react-navigation/drawer';
import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, colors } from '../theme';
import { DrawerContent } from './DrawerContent';
import { StackNavigator } from './StackNavigator';

const Drawer = createDrawerNavigator();

function renderDrawerContent(props: DrawerContentComponentProps): ReactElement {
  return <DrawerContent {...props} />;
}

export function DrawerNavigator(): ReactElement {
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={({ route }) => ({
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: applyOpacity(colors.backdrop, 0.65),
        overlayAccessibilityLabel: 'Close menu',
        // On a pushed screen, a swipe from the edge goes back.
        swipeEnabled:
          (getFocusedRouteNameFromRoute(route) ?? 'Tabs') === 'Tabs',
      })}
    >
      <Drawer.Screen name="Stack" component={StackNavigator} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: {
    width: 288,
    backgroundColor: colors.surface,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
});
