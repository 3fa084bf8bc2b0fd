import { type Language, LANGUAGES } from './languages';
import { type MessageTree, RESOURCES } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}|<.*?>/g;

function flattenMessages(tree: MessageTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function expandPluralKey(key: string, language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`));
}

function getPlaceholderSignature(text = '') {
  return text.match(PLACEHOLDER)?.sort().join();
}

const englishMessages = new Map(flattenMessages(RESOURCES.en));

describe.each(LANGUAGES)('%s', language => {
  const messages = flattenMessages(RESOURCES[language]);
  const actualKeys = new Set(messages.map(([key]) => key));
  const expectedKeys = new Set(
    [...englishMessages.keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key) ? expandPluralKey(key, language) : key,
    ),
  );

  test('has every English key, in each of its own plural forms', () => {
    expect([...expectedKeys].filter(key => !actualKeys.has(key))).toEqual([]);
  });

  test('has no extra key', () => {
    expect([...actualKeys].filter(key => !expectedKeys.has(key))).toEqual([]);
  });

  test('keeps the placeholders and tags of the English text', () => {
    const mismatches = messages.filter(([key, text]) => {
      const englishText = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
      return getPlaceholderSignature(text) !== getPlaceholderSignature(englishText);
    });

    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('uses only Latin digits', () => {
    expect(messages.filter(([, text]) => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
  });
});
