import { joinTexts } from '../../testing/helpers';
import { mergeAnsweredQuestions } from './merge-answered-questions';
import { readWords } from './read-words';

it.each([
  ['Where must I hold? Bench 50.', 'i must hold at bench 50'],
  ["Where can't I go? The north ramp.", 'i can not go to the north ramp'],
  ["Who's missing? The driller.", 'the driller is missing'],
])('turns %j into a statement', (transcript, expected) => {
  expect(joinTexts(mergeAnsweredQuestions(readWords(transcript)))).toBe(expected);
});

it.each(['Where do I hold? Bench 50?', 'Where do I hold? Over.', 'Where do I hold? No idea.'])(
  'leaves the unanswered question %j',
  (transcript) => {
    const words = readWords(transcript);

    expect(mergeAnsweredQuestions(words)).toEqual(words);
  },
);
