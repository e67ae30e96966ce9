import { readWords } from '../normalization/read-words';
import { hasVerb, startsWithImperative } from './predicates';

it('reads "lock" as a verb before an object', () => {
  expect(hasVerb(readWords('lock the gate'))).toBe(true);
});

it('reads "lock" as a noun after an article', () => {
  expect(hasVerb(readWords('the lock'))).toBe(false);
});

it('finds an imperative after a complete clause', () => {
  expect(startsWithImperative(readWords('call the medic'), readWords('do not move him'))).toBe(
    true,
  );
});

it('finds no imperative after a modal', () => {
  expect(startsWithImperative(readWords('call the medic'), readWords('you must'))).toBe(false);
});
