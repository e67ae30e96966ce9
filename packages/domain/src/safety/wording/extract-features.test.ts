import { extractTranscriptFeatures } from './extract-features';

it('lists the stems of a clause and their bigrams', () => {
  expect(extractTranscriptFeatures('Cutting locks')).toEqual(['cut', 'lock', '^ cut', 'cut lock']);
});

it('pairs content words across function words', () => {
  expect(extractTranscriptFeatures('Cut all of the locks')).toContain('cut lock');
});

it('distinguishes a negated word', () => {
  const features = extractTranscriptFeatures('Do not cut it');

  expect(features).toContain('!cut');
  expect(features).not.toContain('cut');
});

it('does not pair words of different clauses', () => {
  expect(extractTranscriptFeatures('Stop work. Call Dispatch.')).not.toContain('work cal');
});

it('gives every number the same features', () => {
  expect(extractTranscriptFeatures('bench fifty')).toEqual(extractTranscriptFeatures('bench 15'));
});
