import fc from 'fast-check';

import { createOfflineCode, normalizeCode } from './visitCode';

afterEach(() => jest.restoreAllMocks());

test.each(['HAR4827-B', 'har 4827 b', ' Har4827–b\n'])('%j is read as HAR4827B', text => {
  expect(normalizeCode(text)).toBe('HAR4827B');
});

test('terminals never repeat a code, even when they draw the same random numbers', () => {
  const randomValue = fc.constantFrom(0, 0.0001, 0.5, 0.9999);
  const draws = fc.array(fc.tuple(fc.constantFrom('A', 'B', 'AB'), randomValue), {
    size: 'medium',
  });
  const property = fc.property(draws, steps => {
    const codesBySuffix = { A: new Set<string>(), B: new Set<string>(), AB: new Set<string>() };
    const typedCodes = steps.map(([suffix, value]) => {
      jest.spyOn(Math, 'random').mockReturnValueOnce(value);
      const code = createOfflineCode('HAR', suffix, codesBySuffix[suffix]);
      codesBySuffix[suffix].add(code);
      return normalizeCode(code);
    });

    expect(new Set(typedCodes).size).toBe(steps.length);
  });

  fc.assert(property, { seed: 1 });
});
