import { renderHook } from '@testing-library/react-native';

import { ComponentProviders } from '../../test/app/ComponentProviders';
import type { Language } from '../i18n/languages';
import { useTimeFormat } from './useTimeFormat';

function renderTimeFormat(timeZone: string, language: Language = 'en') {
  return renderHook(() => useTimeFormat(timeZone), {
    wrapper: ({ children }) => (
      <ComponentProviders language={language}>{children}</ComponentProviders>
    ),
  }).result.current;
}

test('an instant is formatted on its date in the site zone', () => {
  const { formatDateTime } = renderTimeFormat('Australia/Brisbane');

  expect(formatDateTime('2027-01-18T21:30:00Z')).toBe('Tue 19 Jan, 07:30');
});

test('a calendar date does not shift in a zone behind UTC', () => {
  const { formatDate } = renderTimeFormat('Pacific/Honolulu');

  expect(formatDate('2027-01-12', 'long')).toBe('Tuesday 12 January');
});

test.each([
  ['es', '12 de enero'],
  ['hi', '12 जनवरी'],
  ['bn', '12 জানু'],
] as const)('a date in %s has its month name and Latin digits', (language, expectedText) => {
  const { formatDate } = renderTimeFormat('UTC', language);

  expect(formatDate('2027-01-12', 'long')).toContain(expectedText);
});

test.each([
  [4, '4 min'],
  [485, '8h 05m'],
  [19_860, '331h 00m'],
])('a duration of %i minutes reads %p', (totalMinutes, expectedText) => {
  expect(renderTimeFormat('UTC').formatDuration(totalMinutes)).toBe(expectedText);
});
