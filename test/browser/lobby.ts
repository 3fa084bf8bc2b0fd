import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';

import { SAMPLE_PORTRAIT_PATHS } from '../../dev/standIns/camera/photoFiles';
import type {
  InvitationCreate,
  InvitationResponse,
  VisitCreate,
  VisitResponse,
} from '../../src/redux/api/generatedApi';
import { createUniqueEmail, type Organisation } from './organisation';

/** Adds a host and a terminal, and creates visits and invitations through the API. */
export async function createLobby(organisation: Organisation) {
  const host = await organisation.createEmployee({
    name: 'Amara Okafor',
    department: 'Design',
    email: createUniqueEmail('amara'),
  });
  const { api: terminalApi } = await organisation.pairTerminal();

  return {
    host,
    terminalApi,

    async uploadPortrait(portrait: keyof typeof SAMPLE_PORTRAIT_PATHS): Promise<string> {
      const form = new FormData();
      form.append('file', await openAsBlob(SAMPLE_PORTRAIT_PATHS[portrait]));
      return (await terminalApi.post('/photos', form)).data.photoKey;
    },

    async checkInVisitor(
      visitor: VisitCreate['visitor'],
      fields: Partial<VisitCreate> = {},
    ): Promise<VisitResponse> {
      const { checkInAt = new Date().toISOString() } = fields;
      const response = await terminalApi.post('/visits', {
        id: randomUUID(),
        visitor,
        hostEmployeeId: host.id,
        purpose: 'Meeting',
        checkInAt,
        agreementAcceptedAt: checkInAt,
        ...fields,
      });
      return response.data;
    },

    async inviteVisitor(
      visitorName: string,
      fields: Partial<InvitationCreate> = {},
    ): Promise<InvitationResponse> {
      const response = await organisation.api.post('/invitations', {
        siteId: organisation.site.id,
        visitorName,
        email: createUniqueEmail('guest'),
        hostEmployeeId: host.id,
        purpose: 'Interview',
        scheduledAt: new Date().toISOString(),
        ...fields,
      });
      return response.data;
    },
  };
}
