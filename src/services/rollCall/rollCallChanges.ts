import type {
  MarkResponse,
  PersonKind,
  PresentPerson,
  RollCallResponse,
  RollCallUpdate,
} from '../../redux/api/generatedApi';
import { HOUR_MS } from '../time/durations';

/** The server applies the same limit. */
const MAX_DURATION_MS = 12 * HOUR_MS;

export type ChangeContent =
  | { type: 'start'; previousId: string | null; people: PresentPerson[] }
  | { type: 'mark'; mark: MarkResponse; personKind: PersonKind; isRetracted: boolean }
  | { type: 'end'; people: PresentPerson[] };

/** An action on this device. It is kept until a response from the server includes its effect. */
export type RollCallChange = ChangeContent & {
  sequenceNumber: number;
  ownerId: string;
  siteId: string;
  partId: string;
  startedAt: string;
  at: string;
  actorName: string;
};

/** The union of the lists. A person in several of them takes the details of the last. */
export function mergePeople(...lists: PresentPerson[][]): PresentPerson[] {
  return [...new Map(lists.flat().map(person => [person.id, person])).values()];
}

function applyChange(
  rollCall: RollCallResponse | null,
  change: RollCallChange,
): RollCallResponse | null {
  const { partId, at, actorName } = change;
  if (!rollCall?.partIds.includes(partId)) {
    if (change.type !== 'start') {
      return rollCall;
    }
    return {
      id: partId,
      partIds: [partId],
      startedAt: at,
      startedByName: actorName,
      endedAt: null,
      endedByName: null,
      isRunning: true,
      people: change.people,
      marks: [],
    };
  }
  if (change.type === 'end') {
    const people = mergePeople(change.people, rollCall.people);
    return { ...rollCall, people, endedAt: at, endedByName: actorName, isRunning: false };
  }
  return rollCall;
}

function applyMarks(rollCall: RollCallResponse, changes: RollCallChange[]): MarkResponse[] {
  const marksById = new Map(rollCall.marks.map(mark => [mark.id, mark]));
  for (const change of changes) {
    if (change.type !== 'mark' || !rollCall.partIds.includes(change.partId)) {
      continue;
    }
    if (change.isRetracted) {
      marksById.delete(change.mark.id);
    } else {
      marksById.set(change.mark.id, change.mark);
    }
  }
  return [...marksById.values()];
}

/** The latest roll call as this device sees it: the server's, with `changes` applied in order. */
export function applyChanges(
  syncedRollCall: RollCallResponse | null,
  changes: RollCallChange[],
  nowMs: number,
): RollCallResponse | null {
  function isCurrent({ startedAt }: { startedAt: string }): boolean {
    return nowMs - Date.parse(startedAt) < MAX_DURATION_MS;
  }
  const rollCall = changes
    .filter(isCurrent)
    .reduce(applyChange, syncedRollCall && isCurrent(syncedRollCall) ? syncedRollCall : null);
  return rollCall && { ...rollCall, marks: applyMarks(rollCall, changes) };
}

/** Builds the request body for `changes`, which must all have the same `partId`. */
export function buildUpdate(changes: RollCallChange[], sentAt: string): RollCallUpdate {
  const [{ siteId, startedAt }] = changes;
  const people = mergePeople(changes.flatMap(change => ('people' in change ? change.people : [])));
  return {
    siteId,
    sentAt,
    startedAt,
    previousId: changes.find(change => change.type === 'start')?.previousId,
    endedAt: changes.find(change => change.type === 'end')?.at,
    people: people.map(({ id, kind }) => ({ id, kind })),
    marks: changes
      .filter(change => change.type === 'mark')
      .map(({ mark, personKind, isRetracted }) => ({
        id: mark.id,
        person: { id: mark.personId, kind: personKind },
        markedAt: mark.markedAt,
        isRetracted,
      })),
  };
}
