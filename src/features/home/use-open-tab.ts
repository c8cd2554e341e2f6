import { TabActions, useNavigation } from '@react-navigation/native';

import type { TabParams } from '@/navigation/routes';

/** Returns a function that opens a tab with exactly `filter`, replacing its earlier filter. */
export function useOpenTab() {
  const navigation = useNavigation();
  return <Name extends keyof TabParams>(name: Name, filter: TabParams[Name]) =>
    navigation.dispatch(TabActions.jumpTo(name, filter));
}
