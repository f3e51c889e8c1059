import NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import { connectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('disables the third-party reachability check', () => {
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
