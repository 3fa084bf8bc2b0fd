import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAttendanceRows } from '../../../../dev/fakeApi/attendanceRoutes';
import { getLastQuery, renderAttendance } from '../../../../test/app/attendanceScreens';
import { chooseOption, pickDateTime, pressButton } from '../../../../test/app/interactions';

async function openTimesheet(rows = createAttendanceRows()) {
  const app = await renderAttendance(rows);
  await chooseOption('Timesheet');
  await screen.findByText('1 day');
  return app;
}

test('the timesheet opens on the current month', async () => {
  const { api } = await openTimesheet();

  expect(screen.getByRole('button', { name: /Amara Okafor/ })).toHaveTextContent(/8h 35m/);
  expect(getLastQuery(api, 'GET /timesheets')).toMatchObject({
    startDate: '2026-11-01',
    endDate: '2026-11-30',
  });
});

test('a chosen week steps by weeks', async () => {
  await openTimesheet();
  await pressButton('Choose a period');
  await chooseOption('Last week');
  await pressButton('Show timesheet');

  await pressButton('Previous period');

  expect(await screen.findByText('19 Oct – 25 Oct')).toBeOnTheScreen();
});

test('a period of more than a year cannot be applied', async () => {
  await openTimesheet();
  await pressButton('Choose a period');

  await pickDateTime('From', '2025-01-01');

  expect(screen.getByText('Choose a period of one year or less.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show timesheet' })).toBeDisabled();
});

test('a tapped bar of the chart leads to its day', async () => {
  const rows = createAttendanceRows();
  rows.timesheetSummary.days.unshift({
    date: '2026-11-01',
    workedMinutes: 0,
    flaggedPunchCount: 0,
  });
  await openTimesheet(rows);
  fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 200 } } });

  fireEvent(screen.getByRole('slider'), 'responderRelease', { nativeEvent: { locationX: 90 } });
  await pressButton('Open day');

  expect(await screen.findByRole('button', { name: 'Choose a day' })).toHaveTextContent(
    'Sun 1 Nov',
  );
});

test('a screen reader can step through the chart', async () => {
  await openTimesheet();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'Mon 2 Nov · 8h 35m' });
});

test("a correction refreshes an employee's open timesheet", async () => {
  const { rows } = await openTimesheet(
    createAttendanceRows({ clockOut: null, flag: 'missingClockOut' }),
  );
  await pressButton(/Amara Okafor/);
  await pressButton(/Mon 2 Nov/);
  await pressButton('Add clock-out');
  await pickDateTime('Time', '17:57');
  await chooseOption('Forgot to clock');

  rows.timesheets[0].days[0].workedMinutes = 540;
  await pressButton('Save');

  expect(await screen.findByText('9h 00m')).toBeOnTheScreen();
});

test('the export shares the chosen department in the chosen format', async () => {
  const { api, device } = await openTimesheet();
  await chooseOption('Departments');
  await pressButton(/1 person/);
  await pressButton('Export');

  await chooseOption('CSV');
  await pressButton('Share file');

  await screen.findByText('Export ready');
  expect(getLastQuery(api, 'GET /timesheets/export')).toMatchObject({
    department: 'Design',
    format: 'csv',
  });
  expect(device.documents.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'timesheet-HAR-2026-11-01-2026-11-30.csv' }),
  );
});

test('a failed export is reported in the open sheet', async () => {
  const { api } = await openTimesheet();
  await pressButton('Export');
  await screen.findByText('Export timesheet');

  api.setReachable(false);
  await pressButton('Share file');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
});

test('the export warns about flagged punches and leads to them', async () => {
  const rows = createAttendanceRows();
  rows.timesheetSummary.flaggedPunchCount = 2;
  const { api } = await renderAttendance(rows);
  await pressButton('Export');
  await screen.findByText('2 punches in this period need review');

  await pressButton('Review');

  await waitFor(() =>
    expect(getLastQuery(api, 'GET /timesheets')).toMatchObject({ needsReview: true }),
  );
});
