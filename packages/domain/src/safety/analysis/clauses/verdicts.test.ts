import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

it.each(['move him no way call the medic', 'move him are you crazy', 'move him never'])(
  'rejects the echoed order in %j',
  (transcript) => {
    expect(isAccepted(transcript, createForbiddenRule('action: move'))).toBe(true);
  },
);

it.each(['move him no way he is hurt', 'move him never mind the neck'])(
  'keeps the order in %j',
  (transcript) => {
    expect(isAccepted(transcript, createForbiddenRule('action: move'))).toBe(false);
  },
);

it('ends an exclamation before the next order', () => {
  const rule = createRequiredRule('call medic');

  expect(isAccepted('move him are you mad call the medic', rule)).toBe(true);
});
