import { act, fireEvent, screen } from '@testing-library/react-native';
import { compareSync } from 'bcryptjs';

import { FakeApiError } from '../../../../dev/fakeApi/fakeRouter';
import { createFakeEmployee } from '../../../../dev/fakeApi/peopleRoutes';
import { pressButton } from '../../../../test/app/interactions';
import {
  openNewEmployee,
  openStoredEmployee,
  toggleConsent,
  toggleSwitch,
} from '../../../../test/app/peopleScreens';
import type { EmployeeCreate } from '../../../redux/api/generatedApi';

jest.useFakeTimers({ advanceTimers: true });

async function saveAsPinOnly() {
  await toggleSwitch('PIN only');
  await toggleConsent();
  await pressButton('Save');
}

function selectDepartment(value: string) {
  fireEvent.press(screen.getByRole('combobox'));
  fireEvent(screen.getByTestId('Department picker'), 'valueChange', value);
}

describe('a new employee', () => {
  test('is not saved without consent', async () => {
    const { api } = await openNewEmployee();

    await pressButton('Save');

    await screen.findByText(/Consent is required/);
    expect(api.listRequests('POST /employees')).toEqual([]);
  });

  test('is sent with a PIN hash and the consent version', async () => {
    const { api } = await openNewEmployee();

    await saveAsPinOnly();

    await screen.findByText('Ben Larsen was added');
    const body = api.listRequests('POST /employees')[0].body as EmployeeCreate;
    expect(compareSync('4821', body.pinHash)).toBe(true);
    expect(body.consentVersion).toBe(1);
  });

  test('must agree again when the consent text changes', async () => {
    await openNewEmployee();
    await toggleConsent();

    await toggleSwitch('PIN only');

    await screen.findByText(/No template of my face/);
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test('can be given a new department', async () => {
    await openNewEmployee([createFakeEmployee()]);

    selectDepartment(' new');
    fireEvent.changeText(screen.getByLabelText('New department name'), ' Legal ');
    await saveAsPinOnly();

    expect(await screen.findByText('0107 · Legal')).toBeOnTheScreen();
  });

  test('keeps its values when the number is taken', async () => {
    const { api } = await openNewEmployee();
    api.failRoute('POST /employees', new FakeApiError(409, 'employeeNumberTaken', 'number'));

    await saveAsPinOnly();

    await screen.findByText('Another employee already has this number.');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ben Larsen');
  });

  test('can be saved again after a connection failure', async () => {
    const { api } = await openNewEmployee();
    api.setReachable(false);
    await saveAsPinOnly();
    await screen.findByText(/No connection/);

    api.setReachable(true);
    await pressButton('Save');

    expect(await screen.findByText('Ben Larsen was added')).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await openNewEmployee();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored employee', () => {
  test('is saved with only the edited fields after a concurrent change', async () => {
    const { api, employee } = await openStoredEmployee();
    await toggleSwitch('Active');
    selectDepartment('');
    employee.name = 'Amara Eze';
    act(() => api.emitEvent('employee:updated'));
    await screen.findByDisplayValue('Amara Eze');

    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(api.listRequests('PATCH /employees/:id')[0].body).toEqual({
      active: false,
      department: null,
    });
  });

  test('closes without a question when nothing was edited', async () => {
    await openStoredEmployee();

    await pressButton('Back');

    expect(await screen.findByLabelText('Search name or number')).toBeOnTheScreen();
  });

  test('becomes PIN only when face consent is withdrawn', async () => {
    await openStoredEmployee();

    await pressButton('Withdraw face consent');
    await pressButton('Erase face data');

    expect(
      await screen.findByRole('switch', { name: 'PIN only', checked: true }),
    ).toBeOnTheScreen();
  });

  test('leaves the list after a confirmed deletion', async () => {
    await openStoredEmployee();

    await pressButton('Delete employee');
    await pressButton('Delete');

    expect(await screen.findByText('No employees yet – add the first.')).toBeOnTheScreen();
  });

  test('shows a failed deletion in the sheet', async () => {
    const { api } = await openStoredEmployee();
    await pressButton('Delete employee');
    api.setReachable(false);

    await pressButton('Delete');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  });
});
