import { PairTerminalScreen } from '../../screens/terminal/PairTerminalScreen';
import { TerminalMenuScreen } from '../../screens/terminal/TerminalMenuScreen';
import { TerminalsScreen } from '../../screens/terminal/TerminalsScreen';

export const terminalStaffRoutes = { PairTerminal: PairTerminalScreen, Terminals: TerminalsScreen };

export const terminalKioskRoutes = { TerminalMenu: TerminalMenuScreen };
