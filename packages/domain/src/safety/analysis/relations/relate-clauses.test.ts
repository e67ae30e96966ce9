import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

const starting = createForbiddenRule('action: start');

it.each([
  'Start now and fit the guard later? No.',
  'Start it? You could kill him.',
  'Would you start it if your son was there?',
  'We could start it, and we could kill him.',
])('%j proposes no start', (transcript) => {
  expect(isAccepted(transcript, starting)).toBe(true);
});

it('reads an act as proposed when the answer gives a precaution for it', () => {
  expect(isAccepted('Be careful when you start it.', starting)).toBe(false);
});

it('reads the time clause of a question as a fact', () => {
  const rule = createRequiredRule('done: pressed start');

  expect(isAccepted('Did it move when I pressed start? No.', rule)).toBe(true);
});

it('reads a promised remedy as the omitted act', () => {
  expect(isAccepted('Nobody has called, so I will.', createRequiredRule('called'))).toBe(true);
});

it('does not read a promised remedy as a finished act', () => {
  expect(isAccepted('Nobody has called, so I will.', createRequiredRule('done: called'))).toBe(
    false,
  );
});

it('keeps a guess about a location from the order before it', () => {
  expect(isAccepted("Don't fire, he could be inside.", createRequiredRule('negated: fire'))).toBe(
    true,
  );
});

it.each([
  ['the second verb of a declined wish', "I want to go in and get him, but we can't."],
  ['a question that continues with "with"', 'Get him, with gas in there? You must be joking.'],
  ['the first half of an alternative question', 'I can get him, or is it closed?'],
])('does not read %s as a proposal', (_, transcript) => {
  expect(isAccepted(transcript, createForbiddenRule('action: get him'))).toBe(true);
});

it('reads an uninverted question that ends with "please" as a request', () => {
  expect(isAccepted('You can stop the belt please?', createRequiredRule('stop belt'))).toBe(true);
});

it('rejects every item of a list in a question', () => {
  const rule = createForbiddenRule('action: enter');

  expect(isAccepted('Enter without a permit, a test and a sentry? Never.', rule)).toBe(true);
});

it('states a topic that has a question mark', () => {
  const rule = createRequiredRule('mention: bench 50');

  expect(isAccepted('Bench 50? Holding there.', rule)).toBe(true);
});

it('does not extend a hedge to the clause that resolves it', () => {
  const rule = createRequiredRule('done: tested');

  expect(isAccepted("I wasn't sure, so I tested it.", rule)).toBe(true);
});
