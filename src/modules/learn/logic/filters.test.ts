import { listVisibleLevels } from './filters';

it.each([
  ['A1', ['A1', 'A2', 'B1']],
  ['A2', ['A2', 'B1', 'A1', 'B2']],
  ['B1', ['B1', 'B2', 'A2', 'A1', 'C1']],
  ['C1', ['C1', 'B2', 'B1', 'A2', 'A1']],
])('orders the default levels of a learner at %s as %j', (learnerLevel, expected) => {
  expect(listVisibleLevels('profile', learnerLevel)).toEqual(expected);
});
