import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/app/interactions';
import { renderSettings } from '../../../../test/app/renderSettings';
import type { AuditEntryResponse } from '../../../redux/api/generatedApi';

async function showEntry(fields: Partial<AuditEntryResponse>) {
  const { rows } = await renderSettings();
  rows.auditEntries.push({
    id: 'entry-1',
    at: '2026-07-02T09:00:00Z',
    action: 'punchEdited',
    category: 'punches',
    siteId: 'site-1',
    actorId: 'user-1',
    actorName: 'Maya Lindqvist',
    subjectId: 'employee-1',
    subjectName: 'Ben Larsen',
    changes: [],
    details: {},
    ...fields,
  });
  await pressButton('Audit log');
  await screen.findByText(/^Punch edited/);
}

test('a changed time is shown in the site zone', async () => {
  await showEntry({
    changes: [{ field: 'at', oldValue: '2026-07-01T16:00:00Z', newValue: '2026-07-01T16:30:00Z' }],
  });

  expect(screen.getByText(/^Time: .*17:00 → .*17:30$/)).toBeOnTheScreen();
});

test('a secret field is named without its values', async () => {
  await showEntry({ changes: [{ field: 'pinHash', oldValue: null, newValue: null }] });

  expect(screen.getByText('PIN: changed')).toBeOnTheScreen();
});

test('an erased name reads "Removed employee"', async () => {
  await showEntry({ subjectName: null });

  expect(screen.getByText('Punch edited: Removed employee')).toBeOnTheScreen();
});

test('ids are not shown', async () => {
  await showEntry({ details: { punchId: 'punch-77' } });

  expect(screen.queryByText(/punch-77/)).toBeNull();
});
