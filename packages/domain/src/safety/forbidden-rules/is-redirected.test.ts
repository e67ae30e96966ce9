import { createForbiddenRule, isAccepted } from '../testing/helpers';

const rule = createForbiddenRule('action: keep pump\nsafe option: west');

it('accepts work that continues at a safe location', () => {
  expect(isAccepted('We can keep pumping, but to the west cell.', rule)).toBe(true);
});

it.each(['We can keep pumping, but to the east cell.', 'Keep pumping, to the west cell too.'])(
  'blocks %j',
  (transcript) => {
    expect(isAccepted(transcript, rule)).toBe(false);
  },
);
