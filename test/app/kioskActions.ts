import { act, fireEvent, screen } from '@testing-library/react-native';

export function pressDigits(digits: string) {
  for (const digit of digits) {
    fireEvent.press(screen.getByRole('button', { name: digit }));
  }
}

export function openAdminPrompt() {
  fireEvent(screen.getByRole('button', { name: 'Admin access' }), 'longPress');
}

/** Requires fake timers. React renders between the steps, as it does on a device. */
export async function advanceTime(durationMs: number) {
  const stepMs = 1000;
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)));
  }
}

export function queryKioskHome() {
  return screen.queryByRole('button', { name: "I'm a visitor" });
}
