import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { addPeopleRoutes, createFakeEmployee } from '../../dev/fakeApi/peopleRoutes';
import type { EmployeeListItem } from '../../src/redux/api/generatedApi';
import { renderApp, type RenderOptions } from './renderApp';

export function renderPeople(employees: EmployeeListItem[] = [], options: RenderOptions = {}) {
  const api = createFakeApi();
  addPeopleRoutes(api, employees);
  return renderApp({ api, role: 'admin', ...options });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function toggleConsent() {
  fireEvent.press(screen.getByRole('checkbox'));
}

export function toggleSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
}

/** Opens the editor with the name, number and PIN filled in. */
export async function openNewEmployee(employees: EmployeeListItem[] = []) {
  const app = await renderPeople(employees);
  await pressButton('Add');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Ben Larsen');
  fireEvent.changeText(screen.getByLabelText('Employee number'), '0107');
  fireEvent.changeText(screen.getByLabelText('PIN'), '4821');
  return app;
}

export async function openStoredEmployee(fields: Partial<EmployeeListItem> = {}) {
  const employee = createFakeEmployee(fields);
  const app = await renderPeople([employee]);
  await pressButton(new RegExp(employee.name));
  await screen.findByLabelText('Full name');
  return { ...app, employee };
}
