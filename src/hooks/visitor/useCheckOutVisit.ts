import { StackActions, useNavigation } from '@react-navigation/native';

import type { KioskVisit } from '../../redux/api/generatedApi';
import { useServices } from '../useServices';

/** Returns a function that stores a checkout and replaces the current screen with the result. */
export function useCheckOutVisit(method: 'code' | 'face'): (visit: KioskVisit) => void {
  const { terminal } = useServices();
  const navigation = useNavigation();
  return visit => {
    // A second tap can arrive during the transition.
    if (!navigation.isFocused()) {
      return;
    }
    navigation.dispatch(
      StackActions.replace('CheckoutResult', {
        // A code can be guessed, so it never reveals a name.
        visitorName: method === 'face' ? visit.visitorName : null,
        checkInAt: visit.checkInAt,
        result: terminal.checkOutVisit(visit),
      }),
    );
  };
}
