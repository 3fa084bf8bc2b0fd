import { AuditLogScreen } from '../../screens/settings/audit/AuditLogScreen';
import { TeamScreen } from '../../screens/settings/team/TeamScreen';

export const settingsRoutes = { Team: TeamScreen, AuditLog: AuditLogScreen };
