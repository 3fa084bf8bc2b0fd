import { AttendanceScreen } from '../../screens/attendance/AttendanceScreen';
import { EmployeeTimesheetScreen } from '../../screens/attendance/timesheet/EmployeeTimesheetScreen';

export const attendanceTabScreen = AttendanceScreen;

export const attendanceRoutes = { EmployeeTimesheet: EmployeeTimesheetScreen };
