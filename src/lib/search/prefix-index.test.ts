import { createPrefixIndex, MAX_RESULT_COUNT, searchPrefixIndex } from './prefix-index';

function searchTexts(texts, query) {
  return searchPrefixIndex(
    createPrefixIndex(texts, (text) => [text]),
    query,
  );
}

it.each([
  ['lock out', 'LOCKOUT'],
  ['lockout', '  lock   out '],
  ['pre-start check', 'prestart'],
  ['camión', 'camion'],
  ['explosão', 'EXPLOSÃO'],
  ['don’t enter', "don't"],
  ['haul truck', 'tru'],
  ['Lock out the pump', 'pump lockout'],
])('finds %j with the query %j', (text, query) => {
  expect(searchTexts(['bench', text, 'windrow'], query)).toEqual([text]);
});

it.each(['', '   ', '.*', '(', 'ruck', 'truck fire'])(
  'finds nothing with the query %j',
  (query) => {
    expect(searchTexts(['haul truck'], query)).toEqual([]);
  },
);

it('lists an exact match first', () => {
  expect(searchTexts(['lockout', 'personal lock', 'lock'], 'lock')[0]).toBe('lock');
});

it('lists a value once when several of its words match', () => {
  expect(searchTexts(['test and tag'], 't')).toEqual(['test and tag']);
});

it('limits the number of results', () => {
  const texts = Array.from({ length: 100 }, (_, index) => `bench ${index}`);
  expect(searchTexts(texts, 'bench')).toHaveLength(MAX_RESULT_COUNT);
});
