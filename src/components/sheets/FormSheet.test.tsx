import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { ComponentProviders as wrapper } from '../../../test/app/ComponentProviders';
import { FormSheet } from './FormSheet';

function renderAndClose({ isDirty }: { isDirty: boolean }) {
  const onClose = jest.fn();
  render(
    <FormSheet
      title="Add note"
      submitLabel="Save"
      isDirty={isDirty}
      onSubmit={jest.fn()}
      onClose={onClose}
    />,
    { wrapper },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  return onClose;
}

test('an untouched form closes at once', () => {
  expect(renderAndClose({ isDirty: false })).toHaveBeenCalled();
});

test('a changed form stays open when the user keeps editing', async () => {
  const onClose = renderAndClose({ isDirty: true });

  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(onClose).not.toHaveBeenCalled();
});

test('a discarded form closes only after the discard sheet has closed', async () => {
  const onClose = renderAndClose({ isDirty: true });

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
  await waitFor(() => expect(onClose).toHaveBeenCalled());
});
