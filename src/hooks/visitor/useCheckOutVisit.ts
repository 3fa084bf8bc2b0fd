import { StackActions, useNavigation } from '@react-navigation/native';

import type { KioskVisit } from '../../redux/api/generatedApi';
import { useServices } from '../useServices';

/** Returns a function that stores a checkout and replaces the current screen with the result. */
export function useCheckOutVisit(): (visit: KioskVisit) => void {
  const { terminal } = useServices();
  const navigation = useNavigation();
  return visit => {
    const { visitorName, checkInAt } = visit;
    const result = terminal.checkOutVisit(visit);
    navigation.dispatch(StackActions.replace('CheckoutResult', { visitorName, checkInAt, result }));
  };
}
