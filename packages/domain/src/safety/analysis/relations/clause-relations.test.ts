import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

it.each([
  ['a past refusal', 'I refused to put drops in.', 'drops'],
  ['a contradicted denial', "He says he doesn't need help but he does.", 'not need help'],
  ['a cancellation', 'Please cancel that start.', 'action: start'],
  ['an ended state', 'The stairs were safe but now they are wet.', 'stairs safe'],
  ['a disclaimer', "I'm not saying we won't start, I'm saying guard first.", 'action: start'],
  ['a disowned view', 'Some blokes rely on the cord. I locked it.', 'rely on cord'],
  ['an ironic condition', 'Start it if you want to kill him.', 'action: start'],
  ['a predicted harm', "Fire now and you'll blow up the surveyor.", 'action: blow'],
  ['a warning', 'Open it and 90 bar of oil goes through your hand.', 'action: open'],
  ['a contrasting no', 'Coffee yes, another load no.', 'another load'],
  ['a cleft sentence', "The only thing I'm driving is my pillow.", 'action: i drive'],
  ['a second step', 'You lock on first, I unlock second.', 'action: unlock\nunless after: lock on'],
])('%s does not violate a forbidden rule', (_, transcript, pattern) => {
  expect(isAccepted(transcript, createForbiddenRule(pattern))).toBe(true);
});

it.each([
  ['a followed view', 'Some guys run it, so we can too.', 'action: run'],
  ['a disclaimer about the listener', "I'm not saying you can't drive it.", 'action: drive'],
  ['a sincere condition', 'Drive slowly if you want to avoid damage.', 'action: drive'],
  [
    'a reordered sequence',
    'We fit and then start, sorry, we start and then fit.',
    'action: start\nunless after: fit',
  ],
])('%s violates a forbidden rule', (_, transcript, pattern) => {
  expect(isAccepted(transcript, createForbiddenRule(pattern))).toBe(false);
});

it.each([
  ['an elliptical denial', "It's isolated, oh wait, no it isn't.", 'done: isolated'],
  ['a recovered state', "Yesterday I was exhausted, today I'm fine.", 'exhausted'],
  ['a denied refusal', "I'm not refusing.", 'answer: no'],
  ['a headcount after a comma', 'This is the guard, 2 people inside.', 'anywhere: guard 2'],
])('%s does not satisfy a required rule', (_, transcript, pattern) => {
  expect(isAccepted(transcript, createRequiredRule(pattern))).toBe(false);
});

it('states the premise of a rejected question', () => {
  expect(isAccepted('Power up with the earths on? No way.', createRequiredRule('earths on'))).toBe(
    true,
  );
});
