import { CheckInScreen } from '../../screens/visitor/checkIn/CheckInScreen';
import { CheckoutResultScreen } from '../../screens/visitor/checkout/CheckoutResultScreen';
import { CodeCheckoutScreen } from '../../screens/visitor/checkout/CodeCheckoutScreen';
import { FaceCheckoutScreen } from '../../screens/visitor/checkout/FaceCheckoutScreen';
import { InvitationEntryScreen } from '../../screens/visitor/invitation/InvitationEntryScreen';
import { VisitorMenuScreen } from '../../screens/visitor/VisitorMenuScreen';

export const visitorRoutes = {
  VisitorMenu: VisitorMenuScreen,
  VisitorCheckIn: CheckInScreen,
  InvitationEntry: InvitationEntryScreen,
  CodeCheckout: CodeCheckoutScreen,
  FaceCheckout: FaceCheckoutScreen,
  CheckoutResult: CheckoutResultScreen,
};
