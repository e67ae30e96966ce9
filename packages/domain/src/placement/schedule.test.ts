import { getRetakeDate, isPlacementExpired } from './schedule';

it.each([
  ['2027-01-13T14:59:59.999Z', false],
  ['2027-01-13T15:00:00.000Z', true],
])('expires a test 24 hours after its start: %s', (now, expected) => {
  expect(isPlacementExpired('2027-01-12T15:00:00.000Z', now)).toBe(expected);
});

it('counts the 30 days to a retake from the local date', () => {
  expect(getRetakeDate('2027-01-12T01:00:00.000Z', 'America/Santiago')).toBe('2027-02-10');
});
