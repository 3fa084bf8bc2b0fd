import { parseInvitationCode, parseVisitCode, visitorDetailsSchema } from './visitorInput';

const DETAILS = { name: 'Lena Fischer', company: '', phone: '', purpose: 'Meeting' };

test.each([
  ['har 4827', 'HAR4827'],
  ['4827', 'HAR4827'],
  ['HAR4827-B', 'HAR4827B'],
  ['4827 ab', 'HAR4827AB'],
  ['OLD0001', 'OLD0001'],
  ['', null],
  ['HAR482', null],
  ['K7QM-2XRD', null],
  ['https://example.com/HAR4827', null],
])('parseVisitCode(%j) is %j', (text, expected) => {
  expect(parseVisitCode(text, 'HAR')).toBe(expected);
});

test.each([
  [' k7qm-2xrd ', 'K7QM2XRD'],
  ['K7QM', null],
  ['https://example.com', null],
])('parseInvitationCode(%j) is %j', (text, expected) => {
  expect(parseInvitationCode(text)).toBe(expected);
});

test.each([
  { name: '李' },
  { name: '<b>লেনা</b>' },
  { phone: '+44 (0)20 7946-0958' },
  { phone: '৯৮৭৬৫ ৪৩২১০' },
])('visitor details accept %j', fields => {
  expect(visitorDetailsSchema.parse({ ...DETAILS, ...fields })).toMatchObject(fields);
});

test.each([
  ['name', '   '],
  ['company', 'x'.repeat(121)],
  ['phone', 'none'],
  ['phone', '1'.repeat(33)],
  ['purpose', ''],
])('visitor details refuse an invalid %s', (field, value) => {
  const { error } = visitorDetailsSchema.safeParse({ ...DETAILS, [field]: value });

  expect(error?.issues).toMatchObject([{ path: [field] }]);
});
