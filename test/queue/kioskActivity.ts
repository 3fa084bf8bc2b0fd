import { randomUUID } from 'node:crypto';

import type { TerminalService } from '../../src/services/terminal/terminalService';

/** What a person was shown. `rowText` equals the text of the one row that the server must have. */
export interface Confirmation {
  type: 'punch' | 'visit' | 'checkout' | 'photo';
  /** The id of the punch or the visit. */
  recordId: string;
  rowText: string;
}

const formatInstant = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** No text contains a row's id, so an item stored twice under different ids is also detected. */
export const ROW_TEXT_QUERY = `
  SELECT concat_ws(' ', 'punch', employee_id, ${formatInstant('at')}, kind, terminal_id) AS text
  FROM punches
  UNION ALL
  SELECT concat_ws(' ', 'photo', employee_id, ${formatInstant('at')})
  FROM punches JOIN photos ON photos.id = photo_key
  UNION ALL
  SELECT concat_ws(' ', 'visit', name, code) FROM visits JOIN visitors ON visitors.id = visitor_id
  UNION ALL
  SELECT concat_ws(' ', 'photo', name) FROM visitors JOIN photos ON photos.id = photo_key
  UNION ALL
  SELECT concat_ws(' ', 'checkout', name) FROM visits JOIN visitors ON visitors.id = visitor_id
  WHERE status = 'checkedOut'`;

function createConfirmation(type: Confirmation['type'], recordId: string, ...fields: string[]) {
  return { type, recordId, rowText: [type, ...fields].join(' ') };
}

/** Returns a function that makes one random punch, check-in or checkout at a terminal. */
export function createKioskActivity(
  employeeIds: string[],
  jpeg: Uint8Array,
  getRandom: () => number,
) {
  const openCodesByTerminalId = new Map<string | null, string[]>();
  let employeeIndex = 0;

  function recordPunch(service: TerminalService): Confirmation[] {
    // Now and then an employee repeats a punch, perhaps at a terminal that has not heard of it.
    employeeIndex += getRandom() < 0.01 ? 0 : 1;
    const employeeId = employeeIds[employeeIndex % employeeIds.length];
    const snapshot = getRandom() < 0.1 ? jpeg : null;
    const result = service.recordPunch({ employeeId, method: 'pin', snapshot });
    if (result.status !== 'recorded') {
      return [];
    }
    const { punchId, at, kind } = result;
    // Terminals' clocks differ slightly, so a repeat at another one can have the same time.
    const punch = createConfirmation(
      'punch',
      punchId,
      employeeId,
      at,
      kind,
      String(service.getState().terminalId),
    );
    return snapshot ? [punch, createConfirmation('photo', punchId, employeeId, at)] : [punch];
  }

  async function checkInVisitor(service: TerminalService, openCodes: string[]) {
    const visitId = randomUUID();
    const name = `Visitor ${randomUUID()}`;
    const result = await service.checkInVisitor({
      visitId,
      name,
      company: null,
      phone: null,
      purpose: 'Meeting',
      hostEmployeeId: employeeIds[0],
      agreementVersion: 1,
      photo: jpeg,
      faceVector: null,
      invitationId: null,
    });
    if (result.status !== 'checkedIn') {
      throw new Error(`Check-in of visitId=${visitId} failed: ${JSON.stringify(result)}`);
    }
    openCodes.push(result.code);
    return [
      createConfirmation('visit', visitId, name, result.code),
      createConfirmation('photo', visitId, name),
    ];
  }

  async function checkOutVisitor(service: TerminalService, code: string) {
    const result = await service.findVisitByCode(code);
    if (result.status !== 'found') {
      return [];
    }
    service.checkOutVisit(result.visit);
    return [createConfirmation('checkout', result.visit.id, result.visit.visitorName)];
  }

  return async function performAction(service: TerminalService): Promise<Confirmation[]> {
    const { terminalId } = service.getState();
    const openCodes = openCodesByTerminalId.get(terminalId) ?? [];
    openCodesByTerminalId.set(terminalId, openCodes);
    const choice = getRandom();
    if (choice < 0.06) {
      return checkInVisitor(service, openCodes);
    }
    const code = choice < 0.11 ? openCodes.shift() : undefined;
    return code ? checkOutVisitor(service, code) : recordPunch(service);
  };
}
