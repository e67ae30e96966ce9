import { joinTexts } from '../../testing/helpers';
import { insertImpliedFirst } from './insert-implied-first';
import { readWords } from './read-words';

it('inserts "first" after a bare noun that precedes "then"', () => {
  const words = insertImpliedFirst(readWords('No. The guard, then start.'));

  expect(joinTexts(words)).toBe('no the guard first then start');
});

it.each(['Okay, then start.', 'Ten minutes, then start.', 'We fit the guard, then start.'])(
  'inserts nothing in %j',
  (transcript) => {
    const words = readWords(transcript);

    expect(insertImpliedFirst(words)).toEqual(words);
  },
);
