import type { Page } from '@playwright/test';

import { test as baseTest } from './fixtures';
import { createLobby } from './lobby';

export const test = baseTest.extend<{ lobby: Awaited<ReturnType<typeof createLobby>>; desk: Page }>(
  {
    lobby: async ({ organisation }, provide) => provide(await createLobby(organisation)),

    async desk({ organisation, openStaffApp }, provide) {
      const { email } = await organisation.createReceptionist('Rosa Diaz');
      const page = await openStaffApp({ email });
      await page.getByText('No visitors yet today').waitFor();
      await provide(page);
    },
  },
);
