import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { SCREEN_SIZES, type ScreenSize } from '../../dev/preview/screenSizes';
import type { Language } from '../../src/i18n/languages';
import { createOrganisation, type Organisation } from './organisation';
import { createStorageState, type InitialState } from './storageState';

interface AppOptions {
  size?: ScreenSize;
  language?: Language;
}

/** Each `open` call is a separate device with its own storage. A reload restarts its app. */
interface Fixtures {
  organisation: Organisation;
  /** A fresh install, unless a state is given. */
  openApp(options?: AppOptions & InitialState): Promise<Page>;
  /** Signed in as the organisation's admin, or as the user with `email`. */
  openStaffApp(options?: AppOptions & { email?: string }): Promise<Page>;
  /** A newly paired tablet in kiosk mode. */
  openKiosk(options?: AppOptions & { label?: string }): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async organisation({}, provide) {
    await provide(await createOrganisation());
  },

  async openApp({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async ({ size = 'tablet', ...state } = {}) => {
      const context = await browser.newContext({
        viewport: SCREEN_SIZES[size],
        colorScheme: 'dark',
        storageState: createStorageState(state),
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(`${process.env.TEST_PREVIEW_URL}/app.html`);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  async openStaffApp({ openApp, organisation }, provide) {
    await provide(async ({ email = organisation.admin.email, ...options } = {}) => {
      const { user, ...tokens } = await organisation.logIn(email);
      return openApp({ ...options, session: { user, tokens, site: organisation.site } });
    });
  },

  async openKiosk({ openApp, organisation }, provide) {
    await provide(async ({ label, ...options } = {}) => {
      const { terminalToken, api } = await organisation.pairTerminal(label);
      const { site, terminal } = (await api.get(`/sites/${organisation.site.id}/kiosk-data`)).data;
      const pairing = { terminalToken, terminal, site };
      return openApp({ ...options, pairing, session: { isKioskActive: true } });
    });
  },
});
