import { createRequiredRule, findViolations, isAccepted } from '../../testing/helpers';

it.each(['Bench 50 or 15.', 'Bench 50 or maybe 15.', 'Bench 50 or bench 60.'])(
  '%j states neither number',
  (transcript) => {
    expect(findViolations(transcript, [createRequiredRule('mention: bench 50')])).toMatchObject([
      { reason: 'uncertain' },
    ]);
  },
);

it.each([
  "I'm sure somebody tested it.",
  'I bet they tested it.',
  'I expect it is tested.',
  'Normally it is tested.',
])('%j is an assumption and not a checked fact', (transcript) => {
  expect(findViolations(transcript, [createRequiredRule('done: tested')])).toMatchObject([
    { reason: 'uncertain' },
  ]);
});

it('accepts a comparison with what something should be', () => {
  expect(isAccepted('It is half what it should be.', createRequiredRule('half'))).toBe(true);
});

it('states the object of a rejected "skip"', () => {
  const rule = createRequiredRule('permit');

  expect(isAccepted('Skip the permit? Never.', rule)).toBe(true);
});

it('states the premise of a rejected question', () => {
  const rule = createRequiredRule('earths on');

  expect(isAccepted('Power up with the earths on? No way.', rule)).toBe(true);
});

it('does not read the result of a pending step as a fact', () => {
  const rule = createRequiredRule('done: isolated');

  expect(isAccepted("Once I put my lock on, it's isolated.", rule)).toBe(false);
});

it('reads the result of a past step as a fact', () => {
  const rule = createRequiredRule('done: isolated');

  expect(isAccepted('Once I got here, I isolated it.', rule)).toBe(true);
});
