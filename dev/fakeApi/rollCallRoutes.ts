import type {
  LatestMarksResponse,
  PresenceResponse,
  PresentPerson,
  RollCallPage,
  RollCallReceipt,
  RollCallResponse,
  RollCallUpdate,
} from '../../src/redux/api/generatedApi';
import type { FakeApi } from './createFakeApi';

export interface RollCallRows {
  people: PresentPerson[];
  laggingTerminalLabels: string[];
  rollCall: RollCallResponse | null;
}

export function createFakePerson(name: string, fields: Partial<PresentPerson> = {}): PresentPerson {
  const details = { affiliation: null, hostName: null, phone: null };
  return { id: name, kind: 'employee', status: 'onSite', name, ...details, ...fields };
}

export function createFakeRollCall(fields: Partial<RollCallResponse> = {}): RollCallResponse {
  const { id = 'roll-call-1' } = fields;
  return {
    id,
    partIds: [id],
    startedAt: new Date().toISOString(),
    startedByName: 'Rosa Diaz',
    endedAt: null,
    endedByName: null,
    isRunning: true,
    people: [],
    marks: [],
    ...fields,
  };
}

export function createFakeMark({ id }: PresentPerson): RollCallResponse['marks'][number] {
  const markedAt = new Date().toISOString();
  return { id: `mark-${id}`, personId: id, markedAt, markedByName: 'Rosa Diaz' };
}

export function createFakePresence(
  siteId: string,
  fields: Partial<PresenceResponse> = {},
): PresenceResponse {
  const emptyRows = { people: [], laggingTerminalLabels: [], rollCall: null };
  return { siteId, revision: 0, serverTime: new Date().toISOString(), ...emptyRows, ...fields };
}

/** Holds one roll call: the last that was started. Each read of the marks has a new revision. */
export function addRollCallRoutes(api: FakeApi, data: Partial<RollCallRows> = {}): RollCallRows {
  const rows: RollCallRows = { people: [], laggingTerminalLabels: [], rollCall: null, ...data };
  let revision = 0;

  function storeUpdate(id: string, { startedAt, endedAt, marks = [] }: RollCallUpdate): void {
    const { name } = api.accounts.user;
    const rollCall = rows.rollCall?.partIds.includes(id)
      ? { ...rows.rollCall }
      : createFakeRollCall({ id, startedAt, startedByName: name, people: rows.people });
    for (const { person, isRetracted, ...mark } of marks) {
      rollCall.marks = rollCall.marks.filter(storedMark => storedMark.id !== mark.id);
      if (!isRetracted) {
        rollCall.marks.push({ ...mark, personId: person.id, markedByName: name });
      }
    }
    rows.rollCall = endedAt
      ? { ...rollCall, endedAt, endedByName: name, isRunning: false }
      : rollCall;
  }

  api.setRoute<PresenceResponse>('GET /sites/:id/presence', ({ pathParams }) =>
    createFakePresence(pathParams.id, { ...rows, revision }),
  );
  api.setRoute<LatestMarksResponse>('GET /sites/:id/roll-call-marks', ({ pathParams }) => {
    revision += 1;
    return { siteId: pathParams.id, revision, marks: rows.rollCall?.marks ?? [] };
  });
  api.setRoute<RollCallReceipt, RollCallUpdate>('PUT /roll-calls/:id', ({ pathParams, body }) => {
    storeUpdate(pathParams.id, body);
    return { id: pathParams.id };
  });
  api.setRoute<RollCallPage>('GET /roll-calls', () => ({
    items: (rows.rollCall ? [rows.rollCall] : []).map(({ people, marks, ...header }) => ({
      ...header,
      personCount: people.length,
      safeCount: marks.length,
    })),
    nextCursor: null,
  }));
  api.setRoute<RollCallResponse | null>('GET /roll-calls/:id', () => rows.rollCall);
  return rows;
}
