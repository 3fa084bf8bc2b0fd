import type { RollCallService } from '../../../services/rollCall/rollCallService';
import type { RollCallState } from '../../../services/rollCall/rollCallState';

export interface RollCallViewProps {
  service: RollCallService;
  state: RollCallState;
  timeZone: string;
}
