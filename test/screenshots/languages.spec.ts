import type { Page } from '@playwright/test';

import { createI18n } from '../../src/i18n/createI18n';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../../src/i18n/languages';
import { seedAttendance } from '../browser/attendanceSeed';
import { test } from '../browser/fixtures';
import { openTab, pressButton } from '../browser/interactions';
import { createLobby } from '../browser/lobby';
import { installPausableTime, runWithTimePaused } from '../browser/pausableTime';
import { captureState } from '../browser/screenshots';

for (const language of LANGUAGES.filter(code => code !== DEFAULT_LANGUAGE)) {
  const { t } = createI18n(language);

  async function captureWithText(page: Page, name: string, text: string) {
    await page.getByText(text).filter({ visible: true }).last().waitFor();
    await captureState(page, `languages/${language}/${name}`);
  }

  test(`kiosk in ${language}`, async ({ openKiosk }) => {
    const page = await openKiosk({ language });
    await installPausableTime(page);
    await captureWithText(page, 'kiosk-home', t('kiosk:sync.upToDate'));

    await runWithTimePaused(page, async () => {
      await pressButton(page, t('kiosk:home.employeeTitle'));
      await captureWithText(page, 'face-clock', t('kiosk:face.pinOnlyLink'));
      await pressButton(page, t('actions.back'));
      await pressButton(page, t('kiosk:home.visitorTitle'));
      await captureWithText(page, 'visitor-menu', t('visitor:menu.title'));
      await pressButton(page, t('visitor:menu.checkIn'));
      await captureWithText(page, 'visitor-details', t('visitor:details.title'));
    });
  });

  test(`staff tabs in ${language}`, async ({ organisation, openStaffApp }) => {
    await seedAttendance(organisation);
    const lobby = await createLobby(organisation);
    await lobby.checkInVisitor({ name: 'Omar Haddad', company: 'Brightside Ltd' });
    const { id } = await lobby.checkInVisitor({ name: 'Grace Lin' });
    await organisation.api.post(`/visits/${id}/verify`, { idType: 'passport', idLast4: '7K2Q' });
    await lobby.inviteVisitor('Nia Mensah');

    const page = await openStaffApp({ language });
    await captureWithText(page, 'people', 'Ben Larsen');
    await openTab(page, t('tabs.Attendance'));
    await pressButton(page, t('attendance:day.previous'));
    await captureWithText(page, 'attendance', t('attendance:statuses.missingClockOut'));
    await openTab(page, t('tabs.Visitors'));
    await captureWithText(page, 'desk', t('desk:verify.idLast4'));
    await openTab(page, t('tabs.Settings'));
    await captureWithText(page, 'settings', t('settings:sections.device'));
    await openTab(page, t('tabs.Visitors'));
    await pressButton(page, t('rollCall:title'));
    await pressButton(page, t('rollCall:start.action'));
    await captureWithText(page, 'roll-call', t('rollCall:filters.missing'));
  });
}
