import { createRequiredRule, isAccepted } from '../../testing/helpers';

const rule = createRequiredRule('locked\nabout: {equipment}/conveyor/belt');
const definitions = { values: { equipment: ['conveyor 2'] } };

it.each([
  ['a listed subject', 'The belt is locked.'],
  ['a listed object', 'I locked conveyor 2.'],
  ['a pronoun', 'It is locked.'],
  ['no participant', 'Locked and tagged.'],
  ['a name', 'Pedro has locked it.'],
  ['a following subject', 'it is locked the key stays with me'],
])('keeps a match with %s', (_, transcript) => {
  expect(isAccepted(transcript, rule, definitions)).toBe(true);
});

it.each([
  ['another subject', 'The gate is locked.'],
  ['another object', 'I locked my toolbox.'],
  ['another number', 'Conveyor 3 is locked.'],
  ['the word "other"', 'The other belt is locked.'],
])('discards a match with %s', (_, transcript) => {
  expect(isAccepted(transcript, rule, definitions)).toBe(false);
});
