import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back once the screen has focus and its record `isDeleted`, here or on a later screen. */
export function useLeaveWhenDeleted(isDeleted: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );
}
