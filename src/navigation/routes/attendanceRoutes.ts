import { EmployeeTimesheetScreen } from '../../screens/attendance/timesheet/EmployeeTimesheetScreen';

export const attendanceRoutes = { EmployeeTimesheet: EmployeeTimesheetScreen };
