import { splitExample } from './split-example';

it.each([
  ['Lock out the conveyor.', 'lock out', 'Lock out'],
  ['There are two misfires here.', 'misfire', 'misfires'],
  ['Check the cover, over.', 'over', 'over'],
  ['Do the pre start check.', 'pre-start', 'pre start'],
  ['The truck ran away.', 'run away', ''],
])('in %j, matches the term %j as %j', (example, term, expected) => {
  expect(splitExample(example, term).match).toBe(expected);
});

it.each(['tag', 'gas (CO)'])('keeps the whole example for the term %j', (term) => {
  const { prefix, match, suffix } = splitExample('Read the tag first.', term);
  expect(prefix + match + suffix).toBe('Read the tag first.');
});
