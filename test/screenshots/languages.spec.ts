import { createI18n } from '../../src/i18n/createI18n';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../../src/i18n/languages';
import { seedAttendance } from '../browser/attendanceSeed';
import { test } from '../browser/fixtures';
import { openTab, pressButton } from '../browser/interactions';
import { createLobby } from '../browser/lobby';
import { installPausableTime, runWithTimePaused } from '../browser/pausableTime';
import { createAreaCapture } from '../browser/screenshots';

for (const language of LANGUAGES.filter(code => code !== DEFAULT_LANGUAGE)) {
  const { t } = createI18n(language);

  const captureWhenShown = createAreaCapture(`languages/${language}`);

  test(`kiosk in ${language}`, async ({ openKiosk }) => {
    const page = await openKiosk({ language });
    await installPausableTime(page);
    await captureWhenShown(page, t('kiosk:sync.upToDate'), 'kiosk-home');

    await runWithTimePaused(page, async () => {
      await pressButton(page, t('kiosk:home.employeeTitle'));
      await captureWhenShown(page, t('kiosk:face.pinOnlyLink'), 'face-clock');
      await pressButton(page, t('actions.back'));
      await pressButton(page, t('kiosk:home.visitorTitle'));
      await captureWhenShown(page, t('visitor:menu.title'), 'visitor-menu');
      await pressButton(page, t('visitor:menu.checkIn'));
      await captureWhenShown(page, t('visitor:details.title'), 'visitor-details');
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
    await captureWhenShown(page, 'Ben Larsen', 'people');
    await openTab(page, t('tabs.Attendance'));
    await pressButton(page, t('attendance:day.previous'));
    await captureWhenShown(page, t('attendance:statuses.missingClockOut'), 'attendance');
    await openTab(page, t('tabs.Visitors'));
    await captureWhenShown(page, t('desk:verify.idLast4'), 'desk');
    await openTab(page, t('tabs.Settings'));
    await captureWhenShown(page, t('settings:sections.device'), 'settings');
    await openTab(page, t('tabs.Visitors'));
    await pressButton(page, t('rollCall:title'));
    await pressButton(page, t('rollCall:start.action'));
    await captureWhenShown(page, t('rollCall:filters.missing'), 'roll-call');
  });
}
