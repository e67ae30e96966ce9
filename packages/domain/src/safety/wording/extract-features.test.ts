import { extractTranscriptFeatures } from './extract-features';

it('lists the stems of a clause, their bigrams and their trigrams', () => {
  expect(extractTranscriptFeatures('Cutting locks')).toEqual([
    '^',
    'cut',
    'lock',
    '^ cut',
    'cut lock',
    '^ cut lock',
  ]);
});

it('pairs each content word with the function word that opens its clause', () => {
  expect(extractTranscriptFeatures('Wait, unless you are very busy')).toContain('unles:busy');
});

it('pairs content words across function words', () => {
  expect(extractTranscriptFeatures('Cut all of the locks')).toContain('cut lock');
});

it('distinguishes a negated word', () => {
  const features = extractTranscriptFeatures('Do not cut it');

  expect(features).toContain('!cut');
  expect(features).not.toContain('cut');
});

it('links the first word of a clause to the last word of the previous one', () => {
  expect(extractTranscriptFeatures('Use the radio. Call Dispatch.')).toContain('radio ^ cal');
});

it('gives every number the same features', () => {
  expect(extractTranscriptFeatures('bench fifty')).toEqual(extractTranscriptFeatures('bench 15'));
});
