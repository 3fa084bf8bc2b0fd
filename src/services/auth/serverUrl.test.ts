import { createServerUrlSchema } from './serverUrl';

const releaseSchema = createServerUrlSchema(false);

test.each([
  ['lintel.example.com', 'https://lintel.example.com'],
  [' HTTPS://Lintel.Example.com/ ', 'https://lintel.example.com'],
  ['example.com:8443/Lintel/', 'https://example.com:8443/Lintel'],
])('reads %j as %j', (text, expected) => {
  expect(releaseSchema.parse(text)).toBe(expected);
});

test.each(['', 'two words', 'ftp://example.com', 'admin@example.com'])('refuses %j', text => {
  expect(releaseSchema.safeParse(text).error?.issues[0].message).toBe('auth:validation.serverUrl');
});

test('a release build refuses HTTP', () => {
  const { error } = releaseSchema.safeParse('http://example.com');

  expect(error?.issues[0].message).toBe('auth:validation.httpsRequired');
});

test('a debug build accepts HTTP', () => {
  expect(createServerUrlSchema(true).parse('http://localhost:8000')).toBe('http://localhost:8000');
});
