import { findPhrase } from './find-phrase';
import { normalizeTranscript } from './normalize-transcript';

const tokens = normalizeTranscript('Hold at Bench fifty, unlocked.');

it('returns the span of the phrase in the original text', () => {
  expect(findPhrase(tokens, 'bench 50')).toEqual({ start: 8, end: 19 });
});

it.each(['locked', 'hold bench', 'bench 5', ''])('does not find %j', (phrase) => {
  expect(findPhrase(tokens, phrase)).toBeNull();
});
