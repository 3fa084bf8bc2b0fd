import {
  FAKE_ADMIN_PIN,
  FAKE_EMPLOYEE_PIN,
  FAKE_KIOSK_EMPLOYEE,
} from '../../../dev/fakeApi/kioskRoutes';
import { createScriptedTemplates } from '../../../dev/standIns/camera/scriptedFaces';
import { skipTime, startTerminal } from '../../../test/terminal/terminalHarness';
import { MODEL_ID } from '../face/faceVector';
import { MINUTE_MS } from '../time/durations';

const ENTRY = { employeeNumber: '0042', pin: FAKE_EMPLOYEE_PIN, isForPinOnlyEmployees: false };
const ACCEPTED = { status: 'accepted', employeeId: FAKE_KIOSK_EMPLOYEE.id };

async function repeatAttempt<Result>(count: number, runAttempt: () => Promise<Result>) {
  const results = [];
  while (results.length < count) {
    results.push(await runAttempt());
  }
  return results;
}

async function startLockedTerminal() {
  const terminal = await startTerminal();
  await repeatAttempt(5, () => terminal.service.verifyAdminPin('000000'));
  return terminal;
}

describe('employee PIN', () => {
  test('the number ignores case and surrounding spaces', async () => {
    const { service } = await startTerminal({
      employees: [{ ...FAKE_KIOSK_EMPLOYEE, number: 'E-7' }],
    });

    expect(await service.verifyEmployeePin({ ...ENTRY, employeeNumber: ' e-7 ' })).toEqual(
      ACCEPTED,
    );
  });

  test('an unknown number gives the same results as a wrong PIN', async () => {
    const { service } = await startTerminal();

    const unknownResults = await repeatAttempt(6, () =>
      service.verifyEmployeePin({ ...ENTRY, employeeNumber: '42' }),
    );
    const wrongResults = await repeatAttempt(6, () =>
      service.verifyEmployeePin({ ...ENTRY, pin: '0000' }),
    );

    expect(unknownResults).toEqual(wrongResults);
  });

  test('five wrong attempts lock the number for 5 minutes', async () => {
    const { service } = await startTerminal();
    await repeatAttempt(5, () => service.verifyEmployeePin({ ...ENTRY, pin: '0000' }));

    skipTime(5 * MINUTE_MS - 1);
    expect(await service.verifyEmployeePin(ENTRY)).toEqual({ status: 'locked', remainingMs: 1 });
    skipTime(1);
    expect(await service.verifyEmployeePin(ENTRY)).toEqual(ACCEPTED);
  });

  test('the right PIN on the fifth try is accepted and clears the count', async () => {
    const { service } = await startTerminal();
    await repeatAttempt(4, () => service.verifyEmployeePin({ ...ENTRY, pin: '0000' }));

    expect(await repeatAttempt(2, () => service.verifyEmployeePin(ENTRY))).toEqual([
      ACCEPTED,
      ACCEPTED,
    ]);
  });

  test('an imported employee without a PIN cannot clock', async () => {
    const { service } = await startTerminal({
      employees: [{ ...FAKE_KIOSK_EMPLOYEE, pinHash: null }],
    });

    expect(await service.verifyEmployeePin({ ...ENTRY, pin: '' })).toMatchObject({
      status: 'wrongPin',
    });
  });

  test.each([
    [MODEL_ID, 'faceRequired'],
    ['another-model', 'accepted'],
  ])('with templates of %s, the PIN-only entry gives %s', async (modelId, status) => {
    const { service } = await startTerminal({
      templates: [
        { employeeId: FAKE_KIOSK_EMPLOYEE.id, modelId, templates: createScriptedTemplates(1) },
      ],
    });

    expect(
      await service.verifyEmployeePin({ ...ENTRY, isForPinOnlyEmployees: true }),
    ).toMatchObject({ status });
  });
});

describe('admin PIN', () => {
  test('the lockout survives a restart and a change of the device clock', async () => {
    const terminal = await startLockedTerminal();

    terminal.setDeviceTime('2030-01-01T00:00:00Z');
    await terminal.restartApp();

    expect(await terminal.service.verifyAdminPin(FAKE_ADMIN_PIN)).toMatchObject({
      status: 'locked',
    });
  });

  test('a lockout that has ended does not return after a restart', async () => {
    const terminal = await startLockedTerminal();
    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

    await terminal.restartApp();

    expect(terminal.service.getAdminPinLock()).toBeNull();
  });

  test('its lockout does not affect employees', async () => {
    const { service } = await startLockedTerminal();

    expect(await service.verifyEmployeePin(ENTRY)).toEqual(ACCEPTED);
  });

  test('it is accepted offline and with full storage', async () => {
    const { service, setOnline, fillStorage } = await startTerminal();
    await setOnline(false);
    fillStorage();

    expect(await service.verifyAdminPin(FAKE_ADMIN_PIN)).toEqual({ status: 'accepted' });
  });
});
