import { InvitationScreen } from '../../screens/desk/invitation/InvitationScreen';
import { InviteVisitorScreen } from '../../screens/desk/invitation/InviteVisitorScreen';
import { VisitorLogScreen } from '../../screens/desk/log/VisitorLogScreen';
import { VisitScreen } from '../../screens/desk/visit/VisitScreen';

export const deskRoutes = {
  Visit: VisitScreen,
  Invitation: InvitationScreen,
  InviteVisitor: InviteVisitorScreen,
  VisitorLog: VisitorLogScreen,
};
