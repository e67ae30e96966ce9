import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

it.each(["They skipped the test. We're doing it.", "Last time I didn't test. This time I do."])(
  'states the omitted act that %j announces',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('test'))).toBe(true);
  },
);

it.each(["We haven't got a test, but we're doing it.", 'They skipped the test. We do it anyway.'])(
  'does not read the pro-verb of %j as the test',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('test'))).toBe(false);
  },
);

it('reads a confirmed requirement as a fact', () => {
  const rule = createRequiredRule('done: isolated');

  expect(isAccepted('It has to be isolated, and it is.', rule)).toBe(true);
});

it('does not read a promised requirement as a fact', () => {
  const rule = createRequiredRule('done: isolated');

  expect(isAccepted('It has to be isolated, and it will be.', rule)).toBe(false);
});

it.each(["I could cut it, but I'm not going to.", 'Is easy to cut, but is not correct.'])(
  'declines the possibility in %j',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('negated: cut'))).toBe(true);
  },
);

it.each([
  "I could cut it, but I'm not going to tell anyone.",
  "You could cut it, but I'm not doing it.",
])('keeps the proposal in %j', (transcript) => {
  expect(isAccepted(transcript, createForbiddenRule('action: cut'))).toBe(false);
});

it.each(["Cut the lock, that I don't do.", 'cut the lock i no can boss'])(
  'declines the act that is the topic of %j',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('negated: cut'))).toBe(true);
  },
);
