import { createForbiddenRule, createRequiredRule, isAccepted } from '../testing/helpers';

const definitions = {
  synonymGroups: [
    { id: 'machine', phrases: ['crusher', '[conveyor]'] },
    { id: 'conveyor', phrases: ['belt'] },
  ],
  values: { time: ['14:30'], location: ['mill 2', 'north ramp'] },
};

function matchesPhrase(phrase, transcript) {
  return isAccepted(transcript, createRequiredRule(`anywhere: ${phrase}`), definitions);
}

it.each([
  ['stop belt', 'stop the belt'],
  ['stop belt', 'stopping both belts'],
  ['not work', 'the brake no work'],
  ['remove/take-off hose', 'take off the hose'],
  ['put it (back) on', 'put it on'],
  ['brake ... bad', 'the brakes on this truck are bad'],
  ['stop [machine]', 'stop the belt'],
  ['{time}', 'at half past two'],
  ['{time}', 'at 1430'],
  ['{location}', 'at number two mill'],
  ['{location}', 'on the ramp north'],
  ['gas + 80', 'It reads eighty. That is the gas.'],
])('%j matches %j', (phrase, transcript) => {
  expect(matchesPhrase(phrase, transcript)).toBe(true);
});

it.each([
  ['stop', 'stopped'],
  ['isolated', 'isolator'],
  ['stop belt', 'Stop. The belt is fine.'],
  ['brake ... bad', 'the brakes work but the road is bad'],
  ['{time}', 'at 14:13'],
  ['{absent?}', 'absent'],
  ['gas + 80', 'gas at 18'],
])('%j does not match %j', (phrase, transcript) => {
  expect(matchesPhrase(phrase, transcript)).toBe(false);
});

it('does not join a word to a number that is the next subject', () => {
  expect(isAccepted('4 has a misfire, 7 is ready.', createForbiddenRule('misfire 7'))).toBe(true);
});

it('keeps a digit apart from the hour that follows it', () => {
  expect(isAccepted('mill 2 2:30', createRequiredRule('mill 2 + 14:30'))).toBe(true);
});

it('does not join a word to the hour after a comma', () => {
  expect(isAccepted('At the mill, 2:30.', createRequiredRule('mill 2'))).toBe(false);
});

it('does not join a headcount to the name before a comma', () => {
  const rule = createRequiredRule('anywhere: guard 2');

  expect(isAccepted('This is the guard, 2 people inside.', rule)).toBe(false);
});
