import { createFormat } from '../format';
import { createI18n } from '../i18n';
import { settingsSchema } from '../schema/settings';
import { resources } from './resources';

function flatten(words: object, prefix = ''): [string, string][] {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholders = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = flatten(resources.en.translation);

describe.each(settingsSchema.shape.language.options)('%s', (language) => {
  const words = flatten(resources[language].translation);

  test('has every key, placeholder and plural form, and no others', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expected = english
      .filter(([key]) => !key.endsWith('_one'))
      .flatMap(([key, text]) =>
        (key.endsWith('_other') ? forms.map((form) => key.replace(/other$/, form)) : [key]).map(
          (name) => [name, placeholders(text)],
        ),
      );
    const found = words.map(([key, text]) => [key, placeholders(text)]);
    expect(Object.fromEntries(found)).toEqual(Object.fromEntries(expected));
  });

  test('leaves no text empty, and no sentence in English', () => {
    const sentences = new Set(english.map(([, text]) => text).filter((text) => text.endsWith('.')));
    const untranslated = ([, text]: [string, string]) =>
      text === '' || (language !== 'en' && sentences.has(text));
    expect(words.filter(untranslated)).toEqual([]);
  });
});

test('Polish counts films in three ways', () => {
  const t = createI18n().getFixedT('pl');
  const counted = [1, 2, 5, 22].map(
    (count) => /\d+ film\p{L}*/u.exec(t('setup.tooLittle', { count }))?.[0],
  );
  expect(counted).toEqual(['1 film', '2 filmy', '5 filmów', '22 filmy']);
});

test.each([
  ['en', '20.5\u00a0°C', 'Jan 6, 2027'],
  ['de', '20,5\u00a0°C', '6. Jan. 2027'],
  ['ja', '20.5\u00a0°C', '2027/01/06'],
] as const)('%s has its own decimals and dates', (language, temperature, date) => {
  const format = createFormat({
    language,
    tempScale: 'C',
    volumeUnit: 'ml',
    uses24HourClock: true,
  });
  expect(format.temperature(20.5)).toBe(temperature);
  expect(format.date(new Date(2027, 0, 6, 12).getTime())).toBe(date);
});
