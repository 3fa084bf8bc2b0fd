import type { EmployeeDay } from '../../../redux/api/generatedApi';
import type { FlaggedPunch } from '../../../services/attendance/shifts';
import type { TimeAxis } from '../../../services/attendance/timeline';

export interface DayRowProps {
  day: EmployeeDay;
  date: string;
  axis: TimeAxis;
  nowMs: number;
  onOpen: () => void;
  onFix: (punch: FlaggedPunch) => void;
}
