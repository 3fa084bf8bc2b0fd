import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApiError } from '../../../../dev/fakeApi/fakeRouter';
import { FAKE_KIOSK_EMPLOYEE, FAKE_VISIT_CODE } from '../../../../dev/fakeApi/kioskRoutes';
import { pressButton } from '../../../../test/app/interactions';
import { advanceTime } from '../../../../test/app/kioskActions';
import { failQueueWrites } from '../../../../test/app/storageFaults';
import { createTestDevice } from '../../../../test/app/testDevice';
import {
  acceptAndSubmit,
  advanceToAgreementStep,
  advanceToPhotoStep,
  AGREEMENT_LABEL,
  FACE_CONSENT_LABEL,
  renderVisitorMenu,
  selectHost,
  submitCheckIn,
  toggleCheckbox,
} from '../../../../test/app/visitorScreens';

const SECOND_HOST = { ...FAKE_KIOSK_EMPLOYEE, id: 'employee-2', number: '7', name: 'Chen Wei' };

test('a check-in sends the details and the photo, and no face vector', async () => {
  const { kiosk } = await renderVisitorMenu();
  await advanceToAgreementStep();

  await acceptAndSubmit();

  expect(kiosk.photoKeys).toHaveLength(1);
  expect(kiosk.visits).toMatchObject([
    {
      visitor: {
        name: 'Lena Fischer',
        company: 'Brightside Ltd',
        phone: null,
        photoKey: kiosk.photoKeys[0],
        faceVector: null,
      },
      hostEmployeeId: FAKE_KIOSK_EMPLOYEE.id,
      purpose: 'Meeting',
      agreementVersion: 1,
    },
  ]);
});

test('the last step shows the code and its QR code', async () => {
  await renderVisitorMenu({ size: 'tablet' });
  await advanceToAgreementStep();

  await acceptAndSubmit();

  expect(screen.getByRole('heading', { name: 'Please wait for verification' })).toBeOnTheScreen();
  expect(screen.getByText(FAKE_VISIT_CODE)).toBeOnTheScreen();
  expect(screen.getByLabelText(`QR code for ${FAKE_VISIT_CODE}`)).toBeOnTheScreen();
});

test('an offline visitor is sent to reception with a suffixed code', async () => {
  const { setOnline } = await renderVisitorMenu();
  await advanceToAgreementStep();
  await act(async () => setOnline(false));

  await acceptAndSubmit();

  expect(screen.getByRole('heading', { name: 'Please go to reception' })).toBeOnTheScreen();
  expect(screen.getByText(/^HAR\d{4}-[A-Z]$/)).toBeOnTheScreen();
});

test('two presses within one render create one visit', async () => {
  const { kiosk } = await renderVisitorMenu();
  await advanceToAgreementStep();
  toggleCheckbox(AGREEMENT_LABEL);
  const button = screen.getByRole('button', { name: 'Check in' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(500);

  expect(kiosk.visits).toHaveLength(1);
});

test('a retry after a refusal uses the same visit id', async () => {
  const { api } = await renderVisitorMenu();
  api.failRoute('POST /visits', new FakeApiError(409, 'visitCodesExhausted'));
  await advanceToAgreementStep();
  await acceptAndSubmit();
  expect(screen.getByRole('alert')).toHaveTextContent(/We couldn't check you in/);

  await submitCheckIn();

  const [first, second] = api
    .listRequests('POST /visits')
    .map(({ body }) => body as { id: string });
  expect(second.id).toBe(first.id);
});

test('a host that the server refuses returns the visitor to the host step', async () => {
  const { api } = await renderVisitorMenu();
  api.failRoute('POST /visits', new FakeApiError(409, 'hostRemoved'));
  await advanceToAgreementStep();

  await acceptAndSubmit();

  expect(screen.getByRole('alert')).toHaveTextContent(/Your host is no longer listed/);
  expect(screen.getByText('Who are you visiting?')).toBeOnTheScreen();
});

test('a host removed during the check-in is replaced without repeating other steps', async () => {
  const { api, kiosk } = await renderVisitorMenu();
  await advanceToAgreementStep();
  kiosk.employees = [SECOND_HOST];
  await act(async () => api.emitEvent('employee:updated'));
  await advanceTime(2000);
  await acceptAndSubmit();

  await selectHost(SECOND_HOST.name);
  await pressButton('Continue');
  await submitCheckIn();

  expect(kiosk.visits).toMatchObject([
    { hostEmployeeId: SECOND_HOST.id, visitor: { name: 'Lena Fischer' } },
  ]);
});

test('full storage while offline is reported, and no code is shown', async () => {
  const { device, setOnline } = await renderVisitorMenu();
  await advanceToAgreementStep();
  await act(async () => setOnline(false));
  failQueueWrites(device);

  await acceptAndSubmit();

  expect(screen.getByRole('alert')).toHaveTextContent(/Your check-in was not saved/);
  expect(screen.queryByText('Visit code')).toBeNull();
});

test('a model fault omits face checkout and completes the check-in', async () => {
  const device = {
    ...createTestDevice(),
    models: { loadModel: () => Promise.reject(new Error('Corrupt model')) },
  };
  const { kiosk } = await renderVisitorMenu({ device });
  await advanceToPhotoStep();
  toggleCheckbox(FACE_CONSENT_LABEL);
  await pressButton('Continue');

  await acceptAndSubmit();

  expect(kiosk.visits).toMatchObject([{ visitor: { faceVector: null } }]);
  expect(screen.getByText(/Face checkout couldn't be set up/)).toBeOnTheScreen();
});
