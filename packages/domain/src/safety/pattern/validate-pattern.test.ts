import { listPatternGroupIds, validatePattern } from './validate-pattern';

const synonymGroups = [
  { id: 'machine', phrases: ['crusher', '[conveyor]'] },
  { id: 'conveyor', phrases: ['belt'] },
  { id: 'loop', phrases: ['[loop]'] },
];

function listErrors(pattern) {
  return validatePattern({ pattern, synonymGroups, values: { location: ['bench 50'] } });
}

it('accepts a well-formed pattern', () => {
  expect(
    listErrors('# A comment\ndone: stop/halt (it) [machine] ... {location} + {time?}'),
  ).toEqual([]);
});

it.each([
  ['[truck]', 'Unknown synonym group [truck]'],
  ['except: stop + belt', '"except:" does not accept " + "'],
  ['wording: rude', '"wording:" must be followed by "unsafe"'],
  ['wording: unsafe\nstart', '"wording:" must be the only line of its pattern'],
  ['{time}', 'Missing value {time}'],
  ['{constructor}', 'Missing value {constructor}'],
  ['never: stop', 'Unknown line label "never:"'],
  ['answer: maybe', '"answer:" must be followed by "yes" or "no"'],
  ['stop.*', 'Malformed item "stop.*" in "stop.*"'],
  ['[machine', 'Malformed item "[machine" in "[machine"'],
  ['stop ...', '"..." must be between two items in "stop ..."'],
  ['[loop]', '"loop" refers to itself'],
  ['# Only a comment', 'Pattern has no lines'],
])('reports the error in %j', (pattern, expected) => {
  expect(listErrors(pattern)).toEqual([expected]);
});

it('lists the groups that a pattern uses through other groups', () => {
  expect(listPatternGroupIds({ pattern: 'stop [machine]', synonymGroups })).toEqual([
    'machine',
    'conveyor',
  ]);
});
