import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns a function that remounts the tabs, because their filters and searches describe records
 * that an import or Clear all has removed. Settings stays open when it is the calling screen.
 */
export function useTabReset(): () => void {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  return function resetTabs() {
    navigation.reset({
      routes: name === 'Settings' ? [{ name: 'Tabs' }, { key, name }] : [{ name: 'Tabs' }],
    });
  };
}
