import { createForbiddenRule, isAccepted } from '../../testing/helpers';

it.each(['Start now, guard later? No.', 'Start it while he is inside? Not in a million years.'])(
  'rejects the whole echoed order in %j',
  (transcript) => {
    expect(isAccepted(transcript, createForbiddenRule('action: start'))).toBe(true);
  },
);

it('keeps an order that precedes a separate question', () => {
  const rule = createForbiddenRule('action: start');

  expect(isAccepted('Start it, is anybody there? No.', rule)).toBe(false);
});

it('reads both alternatives before a question mark as questions', () => {
  const rule = createForbiddenRule('action: pass');

  expect(isAccepted('I pass now, or I wait?', rule)).toBe(true);
});
