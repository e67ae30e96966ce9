import { createRequiredRule, isAccepted } from '../testing/helpers';

const definitions = {
  synonymGroups: [
    { id: 'machine', phrases: ['crusher', '[conveyor]'] },
    { id: 'conveyor', phrases: ['belt'] },
  ],
  values: { time: ['14:30'], location: ['mill 2', 'north ramp'] },
};

function matches(phrase, transcript) {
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
  expect(matches(phrase, transcript)).toBe(true);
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
  expect(matches(phrase, transcript)).toBe(false);
});
