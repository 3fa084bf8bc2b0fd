import type { Page } from '@playwright/test';

import { runQuery } from '../../dev/stack/database';
import { addDays } from '../../src/services/time/dateRanges';
import { getToday, pickFieldValue } from '../browser/attendanceInteractions';
import { seedAttendance, seedLargeSite } from '../browser/attendanceSeed';
import { test } from '../browser/fixtures';
import { chooseOption, openTab, pressButton } from '../browser/interactions';
import { ALL_SIZES, captureState, createAreaCapture } from '../browser/screenshots';

const captureWhenShown = createAreaCapture('attendance');

function closeSheet(page: Page, title: string | RegExp) {
  return pressButton(page.getByRole('dialog', { name: title }), 'Close');
}

test('day view', async ({ organisation, openStaffApp }) => {
  await seedAttendance(organisation);
  const page = await openStaffApp();
  await openTab(page, 'Attendance');
  await captureWhenShown(page, 'Check time', 'today');
  await pressButton(page, /Ben Larsen/);
  await captureWhenShown(page, /The terminal recorded/, 'clock-skew');
  await closeSheet(page, 'Ben Larsen');

  await pressButton(page, 'Previous day');
  await captureWhenShown(page, 'No clock-out', 'day', ALL_SIZES);
  await chooseOption(page, /Needs review/);
  await captureWhenShown(page, 'No clock-in', 'needs-review');
  await page.getByRole('searchbox').fill('zoe');
  await captureWhenShown(page, 'Nobody found', 'no-search-results');
});

test('1,000 employees', async ({ organisation, openStaffApp }) => {
  await seedLargeSite(organisation, 1000);
  const page = await openStaffApp();
  await openTab(page, 'Attendance');
  await pressButton(page, 'Previous day');
  await captureWhenShown(page, 'No clock-out', 'large-day', ALL_SIZES);
  await chooseOption(page, 'Timesheet');
  await pressButton(page, 'Previous period');
  await captureWhenShown(page, /^\d+ days$/, 'large-timesheet', ALL_SIZES);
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
  await captureWhenShown(page, 'Voided', 'employee-day');
  await pressButton(page, /12:00 Clock in/);
  await captureWhenShown(page, /Edited by/, 'punch-history');
  await pressButton(page, 'Void');
  await captureWhenShown(page, 'Void this punch?', 'void');
  await closeSheet(page, 'Void this punch?');
  await pressButton(page, 'Edit');
  await pickFieldValue(page, 'Date', '2025-10-26');
  await pickFieldValue(page, 'Time', '01:30');
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'Choose which one it was.', 'edit-repeated-time');
  await closeSheet(page, 'Edit punch');
  await pressButton(page, 'Discard');
  await closeSheet(page, /Clock in at/);
  await closeSheet(page, 'Divya Rao');

  await pressButton(page, 'No clock-out');
  await pickFieldValue(page, 'Time', '06:00');
  await chooseOption(page, 'Forgot to clock');
  await pressButton(page, 'Save');
  await captureWhenShown(page, /after the clock-in/, 'add-clock-out');
  await pickFieldValue(page, 'Time', '17:30');
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'Punch saved', 'saved');
  await pressButton(page, 'Add punch');
  await captureWhenShown(page, 'Hana Sato', 'employee-picker');
});

test('timesheets and export', async ({ organisation, openStaffApp }) => {
  await seedAttendance(organisation);
  const page = await openStaffApp();
  await openTab(page, 'Attendance');
  await chooseOption(page, 'Timesheet');
  await pressButton(page, 'Previous period');
  await captureWhenShown(page, /^\d+ days$/, 'timesheet', ALL_SIZES);
  await pressButton(page, 'Export');
  await captureWhenShown(page, 'Export timesheet', 'export');
  await closeSheet(page, 'Export timesheet');

  await pressButton(page, /Fernanda/);
  await pressButton(page, 'Choose a period');
  await chooseOption(page, 'Last week');
  await captureState(page, 'attendance/period');
  await pressButton(page, 'Show timesheet');
  await page.getByRole('slider').click();
  await captureWhenShown(page, 'Open day', 'employee-timesheet');
  await pressButton(page, 'Back');

  await pressButton(page, 'Choose a period');
  await pickFieldValue(page, 'From', addDays(getToday(), -360));
  await pressButton(page, 'Show timesheet');
  await chooseOption(page, 'Departments');
  await captureWhenShown(page, 'No department', 'year-by-department', ALL_SIZES);
  await pressButton(page, /^Design/);
  await captureWhenShown(page, /^\d+ days$/, 'one-department');
});

test('empty, loading and failed states', async ({ organisation, openStaffApp }) => {
  const page = await openStaffApp();
  await openTab(page, 'Attendance');
  await chooseOption(page, 'Timesheet');
  await captureWhenShown(page, 'No hours in this period', 'timesheet-empty');
  await chooseOption(page, 'Day');
  await captureWhenShown(page, 'No punches on this day', 'day-empty');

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
  await captureWhenShown(page, /last loaded/, 'offline-and-terminal-behind');
  await pressButton(page, 'Previous day');
  await captureWhenShown(page, "This couldn't be loaded", 'error');

  await page.route(/\/api\/attendance/, () => undefined);
  await pressButton(page, 'Previous day');
  await captureState(page, 'attendance/loading');
});
