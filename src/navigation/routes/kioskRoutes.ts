import { FaceClockScreen } from '../../screens/kiosk/face/FaceClockScreen';
import { KioskHomeScreen } from '../../screens/kiosk/home/KioskHomeScreen';
import { AdminPinScreen } from '../../screens/kiosk/pin/AdminPinScreen';
import { PinClockScreen } from '../../screens/kiosk/pin/PinClockScreen';
import { PunchResultScreen } from '../../screens/kiosk/result/PunchResultScreen';

export const kioskRoutes = {
  KioskHome: KioskHomeScreen,
  FaceClock: FaceClockScreen,
  PinClock: PinClockScreen,
  PunchResult: PunchResultScreen,
  AdminPin: AdminPinScreen,
};
