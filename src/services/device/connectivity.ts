import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

// By default NetInfo on iOS requests a Google URL every 60 s. `configure` drops all existing
// subscriptions, so it runs once, at import.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // `isConnected` is null while the state is unknown, which must not disable lookup.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
