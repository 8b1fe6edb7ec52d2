import { ar } from './ar';
import { en } from './en';
import { i18n, joinParts } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

/** Arabic says "one" and "two" with the noun's form, so {{count}} is not compared. */
function listSignatures(translations) {
  const signatures = flattenEntries(translations).map(([key, text]) => {
    const placeholders = text.match(/{{(?!count)\w+}}/g) ?? [];
    return [key.replace(PLURAL_SUFFIX, '_plural'), ...placeholders.sort()].join(' ');
  });
  return new Set(signatures);
}

afterEach(() => i18n.changeLanguage('en'));

it('has the same keys and placeholders in both languages', () => {
  expect(listSignatures(ar)).toEqual(listSignatures(en));
});

it.each([
  ['en', en],
  ['ar', ar],
])('has every plural form of %s', (language, translations) => {
  const keys = flattenEntries(translations)
    .map(([key]) => key)
    .filter((key) => PLURAL_SUFFIX.test(key));
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;

  const expectedKeys = keys.flatMap((key) =>
    forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
  );

  expect(new Set(keys)).toEqual(new Set(expectedKeys));
});

it('has Arabic in every Arabic text but the name of English', () => {
  const untranslated = flattenEntries(ar).filter(
    ([, text]) => /[a-z]/i.test(text) && !/[\u0600-\u06ff]/.test(text),
  );

  expect(untranslated).toEqual([['settings.languages.en', 'English']]);
});

it('keeps a phone number left-to-right in an Arabic line', async () => {
  await i18n.changeLanguage('ar');

  expect(joinParts(['نورة', '5555 0142'])).toContain('\u20685555 0142\u2069');
});

it.each(['<b>x</b>', '{{name}}', '$t(common.delete)', '$&'])('interpolates %s as text', (name) => {
  expect(i18n.t('common.deleteTitle', { name })).toBe(`Delete ${name}?`);
});
