import { selectDueDrills } from './select-due-drills';

it('puts a recorded safety error before five older corrections', () => {
  const drills = ['a', 'b', 'c', 'd', 'e', 'f'].map((nodeId) => ({
    nodeId,
    dueDate: '2027-01-12',
  }));
  const scorecards = { first: { safetyErrors: [{ nodeId: 'f' }] } };

  const nodeIds = selectDueDrills(drills, scorecards, '2027-01-12').map(({ nodeId }) => nodeId);

  expect(nodeIds).toEqual(['f', 'a', 'b', 'c', 'd']);
});
