import { renderHook } from '@testing-library/react-native';

import { ComponentProviders } from '../../test/app/ComponentProviders';
import { useNumberFormat } from './useNumberFormat';

test.each([
  ['en', '267,840'],
  ['es', '267.840'],
  ['bn', '2,67,840'],
] as const)('a number is grouped in %s as %s', (language, expected) => {
  const { result } = renderHook(useNumberFormat, {
    wrapper: ({ children }) => (
      <ComponentProviders language={language}>{children}</ComponentProviders>
    ),
  });

  expect(result.current(267_840)).toBe(expected);
});
