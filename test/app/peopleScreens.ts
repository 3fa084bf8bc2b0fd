import { screen, userEvent } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { addPeopleRoutes, createFakeEmployee } from '../../dev/fakeApi/peopleRoutes';
import type { EmployeeListItem } from '../../src/redux/api/generatedApi';
import { fillField, pressButton } from './interactions';
import { renderApp, type RenderOptions } from './renderApp';

export function renderPeople(employees: EmployeeListItem[] = [], options: RenderOptions = {}) {
  const api = createFakeApi();
  addPeopleRoutes(api, employees);
  return renderApp({ api, role: 'admin', ...options });
}

export function toggleConsent() {
  return userEvent.press(screen.getByRole('checkbox'));
}

export function toggleSwitch(name: string) {
  return userEvent.press(screen.getByRole('switch', { name }));
}

/** Opens the editor with the name, number and PIN filled in. */
export async function openNewEmployee(employees: EmployeeListItem[] = []) {
  const app = await renderPeople(employees);
  await pressButton('Add');
  await fillField('Full name', 'Ben Larsen');
  await fillField('Employee number', '0107');
  await fillField('PIN', '4821');
  return app;
}

export async function openStoredEmployee(fields: Partial<EmployeeListItem> = {}) {
  const employee = createFakeEmployee(fields);
  const app = await renderPeople([employee]);
  await pressButton(new RegExp(employee.name));
  await screen.findByLabelText('Full name');
  return { ...app, employee };
}
