import { AuditLogScreen } from '../../screens/settings/audit/AuditLogScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TeamScreen } from '../../screens/settings/team/TeamScreen';

export const settingsTabScreen = SettingsScreen;

export const settingsRoutes = { Team: TeamScreen, AuditLog: AuditLogScreen };
