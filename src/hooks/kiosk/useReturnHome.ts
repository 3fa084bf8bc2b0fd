import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that removes every screen above the kiosk home, and with it their input. */
export function useReturnHome(): () => void {
  const navigation = useNavigation();
  return useCallback(() => navigation.dispatch(StackActions.popTo('KioskHome')), [navigation]);
}
