import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function chooseOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pickDateTime(fieldName: string, value: string) {
  await pressButton(fieldName);
  await fillField('System picker', value);
}
