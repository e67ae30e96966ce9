import { createVocabItem } from '@dev/testing/vocabulary-fixtures';

import { resolveTerms } from './resolve-terms';

const windrow = createVocabItem('windrow', { regionalVariants: [{ region: 'US', term: 'berm' }] });
const vocabItems = [
  windrow,
  ...['lock out', 'isolate', 'glove'].map((term) => createVocabItem(term)),
];

it.each([
  [' Windrow ', 'windrow'],
  ['berm', 'windrow'],
  ['lockout', 'lock out'],
  ['isolated', 'isolate'],
  ['locked out', 'lock out'],
  ['gloves', 'glove'],
])('resolves %j to the item %j', (term, expectedId) => {
  expect(resolveTerms([term], vocabItems)).toMatchObject([{ id: expectedId }]);
});

it('prefers a term to the regional variant of another item', () => {
  const berm = createVocabItem('berm');
  expect(resolveTerms(['berm'], [windrow, berm])).toEqual([berm]);
});

it('leaves out a term that is not in the catalogue', () => {
  expect(resolveTerms(['helicopter'], vocabItems)).toEqual([]);
});

it('lists an item once', () => {
  expect(resolveTerms(['windrow', 'berm'], vocabItems)).toEqual([windrow]);
});
