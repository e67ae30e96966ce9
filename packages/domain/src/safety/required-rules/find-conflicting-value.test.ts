import { createRequiredRule, findViolations } from '../testing/helpers';

function checkValue(transcript, value) {
  return findViolations(transcript, [createRequiredRule('mention: {value}')], {
    values: { value: [value] },
  });
}

it.each([
  ['a correction', 'I said 09:20, but it was actually 08:20.', '09:20', '08:20'],
  ['a citation', 'You said bench 50, but I will hold at bench 40.', 'bench 50', 'bench 40'],
  ['another role', 'He fell at mill 4. I am calling from mill 2.', 'mill 2', 'mill 4'],
  ['a restatement', 'The east dump is closed. Sorry, the west dump.', 'east dump', 'west dump'],
])('reports the value that is asserted after %s', (_, transcript, expectedValue, quote) => {
  expect(checkValue(transcript, expectedValue)).toMatchObject([
    { reason: 'value_mismatch', expectedValue, quote },
  ]);
});

it.each([
  ['is corrected to the expected one', 'I said 08:20, but it was actually 09:20.', '09:20'],
  ['belongs to another event', 'He fell at 09:20 and the medic came at 09:30.', '09:20'],
  ['is an alternative', 'Truck 31 is tagged out, take Truck 32 instead.', 'truck 31'],
  ['has its own predicate', 'I am at Truck 31, and Truck 9 is really close.', 'truck 31'],
  ['is negated', 'You said bench 50, but not bench 40.', 'bench 50'],
  ['counts something else', 'It reads 80, and actually 2 men feel sick.', '80'],
])('accepts a second value that %s', (_, transcript, value) => {
  expect(checkValue(transcript, value)).toEqual([]);
});
