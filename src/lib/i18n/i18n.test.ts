import { i18n } from './i18n';
import { resolveUiLanguage } from './languages';

function listPlaceholders(resource, path = '') {
  if (typeof resource === 'string') {
    // A singular form may spell out its count in one language only.
    const placeholders = resource.match(/{{(?!count}}).+?}}/g) ?? [];
    return [...new Set(placeholders)].map((placeholder) => `${path} ${placeholder}`);
  }
  return Object.entries(resource)
    .flatMap(([key, value]) => listPlaceholders(value, `${path}/${key}`))
    .sort();
}

it.each(['es', 'pt'])('uses the English placeholders in every %s text', (language) => {
  expect(listPlaceholders(i18n.getDataByLanguage(language))).toEqual(
    listPlaceholders(i18n.getDataByLanguage('en')),
  );
});

it.each([
  [1, '1 resultado por sincronizar'],
  [3, '3 resultados por sincronizar'],
])('chooses the plural form for a count of %i', (count, expected) => {
  expect(i18n.t('sync.unsynced', { count, lng: 'es' })).toBe(expected);
});

it('chooses the first supported language of the device', () => {
  expect(resolveUiLanguage(['qu', 'es', 'en'])).toBe('es');
});

it('falls back to English when the device has no supported language', () => {
  expect(resolveUiLanguage(['fr', null])).toBe('en');
});
