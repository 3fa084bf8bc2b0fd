import type {
  LaggingTerminalPage,
  PairingResponse,
  TerminalCreate,
  TerminalPage,
  TerminalResponse,
  TerminalUpdate,
} from '../../src/redux/api/generatedApi';
import { FAKE_SITE } from './accountRoutes';
import { type FakeRouter, getRow } from './fakeRouter';

export const FAKE_TERMINAL_TOKEN = 'fake-terminal-token';

export const FAKE_TERMINAL: TerminalResponse = {
  id: 'terminal-1',
  siteId: FAKE_SITE.id,
  label: 'Main entrance',
  codeSuffix: 'B',
  pairedAt: '2026-01-05T09:00:00Z',
  lastSeenAt: '2026-03-02T09:00:00Z',
  appVersion: '1.0.0',
  pendingCount: 0,
  failedCount: 0,
  isOnline: true,
  isBehind: false,
};

/** The routes with which staff manage terminals. Returns the rows. */
export function addTerminalRoutes({ setRoute }: FakeRouter): TerminalResponse[] {
  const terminals: TerminalResponse[] = [];

  setRoute<TerminalPage>('GET /terminals', () => ({ items: terminals, nextCursor: null }));
  setRoute<LaggingTerminalPage>('GET /terminals/lagging', () => ({
    items: terminals.filter(terminal => terminal.isBehind),
    nextCursor: null,
  }));
  setRoute<PairingResponse, TerminalCreate>('POST /terminals', ({ body: { siteId, label } }) => {
    const terminal = { ...FAKE_TERMINAL, id: `terminal-${terminals.length + 1}`, siteId, label };
    terminals.push(terminal);
    return { terminal, terminalToken: FAKE_TERMINAL_TOKEN };
  });
  setRoute<TerminalResponse, TerminalUpdate>('PATCH /terminals/:id', ({ pathParams, body }) => {
    const terminal = getRow(terminals, pathParams.id);
    terminal.label = body.label ?? terminal.label;
    return terminal;
  });
  setRoute('DELETE /terminals/:id', ({ pathParams }) => {
    terminals.splice(terminals.indexOf(getRow(terminals, pathParams.id)), 1);
  });

  return terminals;
}
