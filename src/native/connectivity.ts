import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services';

// The default reachability check polls a Google URL, which says nothing about the gym's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // An unknown state (null) counts as online, so that requests are attempted.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
