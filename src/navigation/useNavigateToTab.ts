import { useNavigation } from '@react-navigation/native';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabParamList } from './types';

type NavigateToTab = <Name extends keyof TabParamList>(
  screen: Name,
  params?: TabParamList[Name],
) => void;

/** Returns a function that closes the pushed screens and shows a tab. */
export function useNavigateToTab(): NavigateToTab {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) =>
      navigation.navigate(
        'Tabs',
        { screen, params } as NavigatorScreenParams<TabParamList>,
        { pop: true },
      ),
    [navigation],
  );
}
