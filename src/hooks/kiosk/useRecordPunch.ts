import { StackActions, useNavigation } from '@react-navigation/native';

import type { PunchRequest } from '../../services/punch/recordPunch';
import { useServices } from '../useServices';

/** Returns a function that stores a punch and replaces the current screen with the result. */
export function useRecordPunch(): (request: PunchRequest) => void {
  const { terminal } = useServices();
  const navigation = useNavigation();
  return request =>
    navigation.dispatch(
      StackActions.replace('PunchResult', { result: terminal.recordPunch(request) }),
    );
}
