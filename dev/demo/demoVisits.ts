import { randomInt, randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import type {
  EmployeeResponse,
  InvitationCreate,
  VisitCreate,
} from '../../src/redux/api/generatedApi';
import { MINUTE_MS } from '../../src/services/time/durations';

const VISITS = [
  { name: 'Lena Fischer', company: 'Brightside Ltd', purpose: 'Design review', minutesAgo: 4 },
  { name: 'Omar Haddad', company: 'Swift Couriers', purpose: 'Delivery', minutesAgo: 1 },
  { name: 'Tomas Berg', company: 'Berg & Partners', purpose: 'Audit', minutesAgo: 38 },
  { name: 'Nia Mensah', company: null, purpose: 'Interview', minutesAgo: 52 },
  { name: 'Ivan Petrov', company: 'Coolair Services', purpose: 'Maintenance', minutesAgo: 95 },
  { name: 'Clara Mendes', company: 'Atlas Legal', purpose: 'Meeting', minutesAgo: 210 },
  { name: 'Jonas Weber', company: 'Brightside Ltd', purpose: 'Workshop', minutesAgo: 1600 },
  { name: 'Aisha Bello', company: 'Fernhill Bank', purpose: 'Meeting', minutesAgo: 4400 },
];
const WAITING_MINUTES = 10;
const VISIT_MINUTES = 120;

function getInstant(minutesFromNow: number): string {
  return new Date(Date.now() + minutesFromNow * MINUTE_MS).toISOString();
}

export async function seedVisits(
  staffApi: AxiosInstance,
  terminalApi: AxiosInstance,
  hosts: EmployeeResponse[],
): Promise<void> {
  for (const [index, { name, company, purpose, minutesAgo }] of VISITS.entries()) {
    const visit: VisitCreate = {
      id: randomUUID(),
      visitor: { name, company },
      hostEmployeeId: hosts[6 + index].id,
      purpose,
      checkInAt: getInstant(-minutesAgo),
      agreementAcceptedAt: getInstant(-minutesAgo),
    };
    const { data } = await terminalApi.post('/visits', visit);
    if (minutesAgo > WAITING_MINUTES && data.status === 'pending') {
      const verification = { idType: 'passport', idLast4: String(randomInt(1000, 10_000)) };
      await staffApi.post(`/visits/${visit.id}/verify`, verification);
    }
    if (minutesAgo > VISIT_MINUTES) {
      const checkOutAt = getInstant(VISIT_MINUTES - minutesAgo);
      await terminalApi.post(`/visits/${visit.id}/checkout`, { checkOutAt });
    }
  }
}

export async function seedInvitation(
  staffApi: AxiosInstance,
  siteId: string,
  host: EmployeeResponse,
): Promise<void> {
  const invitation: InvitationCreate = {
    siteId,
    visitorName: 'Mei Lin',
    company: 'Harbour Analytics',
    email: 'mei.lin@example.com',
    hostEmployeeId: host.id,
    purpose: 'Quarterly review',
    scheduledAt: getInstant(45),
  };
  await staffApi.post('/invitations', invitation);
}
