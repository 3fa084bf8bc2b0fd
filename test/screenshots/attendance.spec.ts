import type { Page } from '@playwright/test';

import { runQuery } from '../../dev/stack/database';
import { addDays } from '../../src/services/time/dateRanges';
import { chooseOption, getToday, pickFieldValue } from '../browser/attendanceInteractions';
import { seedAttendance, seedLargeSite } from '../browser/attendanceSeed';
import { test } from '../browser/fixtures';
import { openTab, pressButton } from '../browser/interactions';
import { captureState } from '../browser/screenshots';

async function captureWithText(
  page: Page,
  name: string,
  text: string | RegExp,
  isMainScreen = false,
) {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
  const sizes = ['phone', 'tablet', 'tabletPortrait'] as const;
  await captureState(page, `attendance/${name}`, sizes.slice(0, isMainScreen ? 3 : 2));
}

function closeSheet(page: Page, title: string | RegExp) {
  return pressButton(page.getByRole('dialog', { name: title }), 'Close');
}

test('day view', async ({ organisation, openStaffApp }) => {
  await seedAttendance(organisation);
  const page = await openStaffApp();
  await openTab(page, 'Attendance');
  await captureWithText(page, 'today', 'Check time');
  await pressButton(page, /Ben Larsen/);
  await captureWithText(page, 'clock-skew', /The terminal recorded/);
  await closeSheet(page, 'Ben Larsen');

  await pressButton(page, 'Previous day');
  await captureWithText(page, 'day', 'No clock-out', true);
  await chooseOption(page, /Needs review/);
  await captureWithText(page, 'needs-review', 'No clock-in');
  await page.getByRole('searchbox').fill('zoe');
  await captureWithText(page, 'no-search-results', 'Nobody found');
});

test('1,000 employees', async ({ organisation, openStaffApp }) => {
  await seedLargeSite(organisation, 1000);
  const page = await openStaffApp();
  await openTab(page, 'Attendance');
  await pressButton(page, 'Previous day');
  await captureWithText(page, 'large-day', 'No clock-out', true);
  await chooseOption(page, 'Timesheet');
  await pressButton(page, 'Previous period');
  await captureWithText(page, 'large-timesheet', /^\d+ days$/, true);
});

test('punches and corrections', async ({ organisation, openStaffApp }) => {
  await seedAttendance(organisation);
  const page = await openStaffApp();
  await openTab(page, 'Attendance');
  await pressButton(page, 'Previous day');
  await pressButton(page, /Chen Wei/);
  await pressButton(page, /07:45 Clock in/);
  await page.getByLabel('Photo taken with this punch').waitFor();
  await captureState(page, 'attendance/punch-snapshot');
  await closeSheet(page, /Clock in at/);
  await closeSheet(page, 'Chen Wei');

  await pressButton(page, /Divya Rao/);
  await captureWithText(page, 'employee-day', 'Voided');
  await pressButton(page, /12:00 Clock in/);
  await captureWithText(page, 'punch-history', /Edited by/);
  await pressButton(page, 'Void');
  await captureWithText(page, 'void', 'Void this punch?');
  await closeSheet(page, 'Void this punch?');
  await pressButton(page, 'Edit');
  await pickFieldValue(page, 'Date', '2025-10-26');
  await pickFieldValue(page, 'Time', '01:30');
  await pressButton(page, 'Save');
  await captureWithText(page, 'edit-repeated-time', 'Choose which one it was.');
  await closeSheet(page, 'Edit punch');
  await pressButton(page, 'Discard');
  await closeSheet(page, /Clock in at/);
  await closeSheet(page, 'Divya Rao');

  await pressButton(page, 'No clock-out');
  await pickFieldValue(page, 'Time', '06:00');
  await chooseOption(page, 'Forgot to clock');
  await pressButton(page, 'Save');
  await captureWithText(page, 'add-clock-out', /after the clock-in/);
  await pickFieldValue(page, 'Time', '17:30');
  await pressButton(page, 'Save');
  await captureWithText(page, 'saved', 'Punch saved');
  await pressButton(page, 'Add punch');
  await captureWithText(page, 'employee-picker', 'Hana Sato');
});

test('timesheets and export', async ({ organisation, openStaffApp }) => {
  await seedAttendance(organisation);
  const page = await openStaffApp();
  await openTab(page, 'Attendance');
  await chooseOption(page, 'Timesheet');
  await pressButton(page, 'Previous period');
  await captureWithText(page, 'timesheet', /^\d+ days$/, true);
  await pressButton(page, 'Export');
  await captureWithText(page, 'export', 'Export timesheet');
  await closeSheet(page, 'Export timesheet');

  await pressButton(page, /Fernanda/);
  await pressButton(page, 'Choose a period');
  await chooseOption(page, 'Last week');
  await captureState(page, 'attendance/period');
  await pressButton(page, 'Show timesheet');
  await page.getByRole('slider').click();
  await captureWithText(page, 'employee-timesheet', 'Open day');
  await pressButton(page, 'Back');

  await pressButton(page, 'Choose a period');
  await pickFieldValue(page, 'From', addDays(getToday(), -360));
  await pressButton(page, 'Show timesheet');
  await chooseOption(page, 'Departments');
  await captureWithText(page, 'year-by-department', 'No department', true);
  await pressButton(page, /^Design/);
  await captureWithText(page, 'one-department', /^\d+ days$/);
});

test('empty, loading and failed states', async ({ organisation, openStaffApp }) => {
  const page = await openStaffApp();
  await openTab(page, 'Attendance');
  await chooseOption(page, 'Timesheet');
  await captureWithText(page, 'timesheet-empty', 'No hours in this period');
  await chooseOption(page, 'Day');
  await captureWithText(page, 'day-empty', 'No punches on this day');

  await seedAttendance(organisation);
  await runQuery(
    process.env.TEST_DATABASE_URL!,
    "UPDATE terminals SET last_seen_at = now() - interval '3 hours' WHERE site_id = $1",
    [organisation.site.id],
  );
  await page.reload();
  await openTab(page, 'Attendance');
  await page.getByText('Check time').waitFor();
  await page.route(/\/api\/attendance/, route => route.abort());
  await organisation.createEmployee({ name: 'Ivan Petrov' });
  await captureWithText(page, 'offline-and-terminal-behind', /last loaded/);
  await pressButton(page, 'Previous day');
  await captureWithText(page, 'error', "This couldn't be loaded");

  await page.route(/\/api\/attendance/, () => undefined);
  await pressButton(page, 'Previous day');
  await captureState(page, 'attendance/loading');
});
