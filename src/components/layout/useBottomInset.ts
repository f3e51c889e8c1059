import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the space to keep clear for the home bar; 0 above a tab bar, which already covers it. */
export function useBottomInset(): number {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isAboveTabBar ? 0 : bottom;
}
