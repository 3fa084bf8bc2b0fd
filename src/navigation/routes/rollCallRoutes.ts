import { KioskRollCallScreen } from '../../screens/rollCall/live/KioskRollCallScreen';
import { StaffRollCallScreen } from '../../screens/rollCall/live/StaffRollCallScreen';
import { ReportScreen } from '../../screens/rollCall/reports/ReportScreen';
import { ReportsScreen } from '../../screens/rollCall/reports/ReportsScreen';

export const rollCallStaffRoutes = {
  RollCall: StaffRollCallScreen,
  RollCallReports: ReportsScreen,
  RollCallReport: ReportScreen,
};

export const rollCallKioskRoutes = { RollCall: KioskRollCallScreen };
