import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApiError } from '../../../../dev/fakeApi/fakeRouter';
import { createScriptedTemplates } from '../../../../dev/standIns/camera/scriptedFaces';
import { fillField, pressButton } from '../../../../test/app/interactions';
import { advanceTime, queryKioskHome } from '../../../../test/app/kioskActions';
import { failQueueWrites } from '../../../../test/app/storageFaults';
import {
  CAPTURE_MS,
  renderVisitorMenu,
  VISITOR_PERSON_NUMBER,
} from '../../../../test/app/visitorScreens';
import type { KioskVisit } from '../../../redux/api/generatedApi';
import { MODEL_ID } from '../../../services/face/faceVector';

const STRANGER_PERSON_NUMBER = 9;
const CONFIRM_BUTTON_NAME = "Yes, I'm LF";
const VISIT: KioskVisit = {
  id: 'visit-1',
  code: 'HAR4827',
  visitorName: 'Lena Fischer',
  checkInAt: '2027-01-12T09:05:00Z',
  expiresAt: '2027-01-12T23:59:00Z',
  faceVector: createScriptedTemplates(VISITOR_PERSON_NUMBER)[0],
  modelId: MODEL_ID,
};

async function renderCheckout(fields: Partial<KioskVisit> = {}) {
  const app = await renderVisitorMenu({ openVisits: [{ ...VISIT, ...fields }] });
  await pressButton('Check out');
  return app;
}

async function submitCode(code: string) {
  await fillField('Visit code', code);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Check out' })));
  await advanceTime(200);
}

async function checkOutByCode(code: string) {
  await submitCode(code);
  await pressButton(CONFIRM_BUTTON_NAME);
  await advanceTime(200);
}

async function runFaceCheckout(buttonName = 'Check out with my face') {
  await pressButton(buttonName);
  await advanceTime(CAPTURE_MS);
}

describe('by code', () => {
  test('a typed and confirmed code closes the visit without showing the name', async () => {
    const { kiosk } = await renderCheckout();

    await checkOutByCode('har 4827');

    expect(screen.getByText("You're checked out")).toBeOnTheScreen();
    expect(screen.queryByText(/Lena|Fischer/)).toBeNull();
    expect(kiosk.checkedOutVisitIds).toEqual([VISIT.id]);
  });

  test('a typed code shows only the initials and the arrival time', async () => {
    await renderCheckout();

    await submitCode(VISIT.code);

    expect(screen.getByText('LF')).toBeOnTheScreen();
    expect(screen.getByText('09:05')).toBeOnTheScreen();
    expect(screen.queryByText(/Lena|Fischer/)).toBeNull();
  });

  test.each(["No, that's not me", 'Back'])(
    '"%s" leaves the visit open and keeps the typed code',
    async buttonName => {
      const { kiosk } = await renderCheckout();
      await submitCode(VISIT.code);

      await pressButton(buttonName);
      await advanceTime(200);

      expect(screen.getByLabelText('Visit code')).toHaveDisplayValue(VISIT.code);
      expect(kiosk.checkedOutVisitIds).toEqual([]);
    },
  );

  test('an unconfirmed code leaves the visit open after the idle timeout', async () => {
    const { kiosk } = await renderCheckout();
    await submitCode(VISIT.code);

    await advanceTime(61_000);

    expect(queryKioskHome()).toBeOnTheScreen();
    expect(kiosk.checkedOutVisitIds).toEqual([]);
  });

  test('a double tap on the confirmation sends one checkout', async () => {
    const { api } = await renderCheckout();
    await submitCode(VISIT.code);
    const button = screen.getByRole('button', { name: CONFIRM_BUTTON_NAME });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(200);

    expect(api.listRequests('POST /visits/:id/checkout')).toHaveLength(1);
  });

  test('the result returns home after 5 seconds', async () => {
    await renderCheckout();
    await checkOutByCode(VISIT.code);

    await advanceTime(5000);

    expect(queryKioskHome()).toBeOnTheScreen();
  });

  test('a QR code that stays in view closes the visit once', async () => {
    const { camera, kiosk } = await renderCheckout({ code: 'HAR4827-B' });

    camera.showQrCode('HAR4827-B');
    await advanceTime(2000);

    expect(screen.getByText('Thank you for visiting.')).toBeOnTheScreen();
    expect(kiosk.checkedOutVisitIds).toEqual([VISIT.id]);
  });

  test('an unknown QR code that stays in view counts as one try', async () => {
    const { api, camera } = await renderCheckout();

    camera.showQrCode('HAR0000');
    await advanceTime(8000);

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't find that code/);
    expect(api.listRequests('POST /visits/lookup')).toHaveLength(1);
  });

  test('an incomplete code shows the format', async () => {
    await renderCheckout();

    await submitCode('HAR48');

    expect(screen.getByRole('alert')).toHaveTextContent(/A visit code looks like HAR1234/);
  });

  test('an unknown code while offline names the connection', async () => {
    const { setOnline } = await renderCheckout();
    await act(async () => setOnline(false));

    await submitCode('HAR0000');

    expect(screen.getByRole('alert')).toHaveTextContent(/This tablet is offline/);
  });

  test('a closed visit is explained', async () => {
    const { api } = await renderCheckout();
    api.failRoute('POST /visits/lookup', new FakeApiError(409, 'visitClosed'));

    await submitCode('HAR0001');

    expect(screen.getByRole('alert')).toHaveTextContent(/That visit has already ended/);
  });

  test('five unknown codes block a correct one for a minute', async () => {
    const { kiosk } = await renderCheckout();
    for (const code of ['0001', '0002', '0003', '0004', '0005', VISIT.code]) {
      await submitCode(code);
    }

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Too many wrong tries. Try again in 1 minute.',
    );
    expect(kiosk.checkedOutVisitIds).toEqual([]);
  });

  test('full storage is reported', async () => {
    const { device } = await renderCheckout();
    failQueueWrites(device);

    await checkOutByCode(VISIT.code);

    expect(screen.getByText('Your checkout was not saved')).toBeOnTheScreen();
  });

  test('a denied camera leaves only the typed code', async () => {
    const { camera, kiosk } = await renderVisitorMenu({ openVisits: [VISIT] });
    camera.setPermission('denied');
    await pressButton('Check out');
    expect(screen.getByText('Camera access is turned off')).toBeOnTheScreen();
    expect(screen.queryByText('Check out with my face')).toBeNull();

    await checkOutByCode(VISIT.code);

    expect(kiosk.checkedOutVisitIds).toEqual([VISIT.id]);
  });
});

describe('by face', () => {
  test('a match closes the visit', async () => {
    const { kiosk } = await renderCheckout();

    await runFaceCheckout();

    expect(screen.getByText('Thank you for visiting, Lena Fischer.')).toBeOnTheScreen();
    expect(kiosk.checkedOutVisitIds).toEqual([VISIT.id]);
  });

  test('the QR scanner does not match faces', async () => {
    const { kiosk } = await renderCheckout();

    await advanceTime(2 * CAPTURE_MS);

    expect(kiosk.checkedOutVisitIds).toEqual([]);
  });

  test('a visitor without a face vector is offered the code entry', async () => {
    await renderCheckout({ faceVector: null, modelId: null });

    await runFaceCheckout();
    expect(screen.getByText("We didn't recognise you")).toBeOnTheScreen();
    await pressButton('Use my visit code');

    expect(screen.getByLabelText('Visit code')).toBeOnTheScreen();
  });

  test('a stranger closes nothing, and a retry can match', async () => {
    const { camera, kiosk } = await renderCheckout();
    camera.showPerson(STRANGER_PERSON_NUMBER);
    await runFaceCheckout();
    expect(kiosk.checkedOutVisitIds).toEqual([]);

    camera.showPerson(VISITOR_PERSON_NUMBER);
    await runFaceCheckout('Try again');

    expect(kiosk.checkedOutVisitIds).toEqual([VISIT.id]);
  });

  test('nobody is matched behind the idle prompt', async () => {
    const { camera, kiosk } = await renderCheckout();
    camera.showNobody();
    await pressButton('Check out with my face');
    await advanceTime(22_000);

    camera.showPerson(VISITOR_PERSON_NUMBER);
    await advanceTime(2 * CAPTURE_MS);

    expect(kiosk.checkedOutVisitIds).toEqual([]);
  });

  test('a camera fault offers the code entry', async () => {
    const { camera } = await renderCheckout();
    await pressButton('Check out with my face');

    camera.setBroken(true);
    await advanceTime(500);

    expect(screen.getByText('You can still check out with your visit code.')).toBeOnTheScreen();
  });
});
