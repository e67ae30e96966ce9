import { listDistinctViolations } from './distinct-violations';

const createViolation = (start, end) => ({ reason: 'unsafe_action', span: { start, end } });

it('keeps the first of two rules that forbid the same words', () => {
  const violations = [createViolation(5, 10), createViolation(0, 20)];
  expect(listDistinctViolations(violations)).toEqual([violations[0]]);
});

it('keeps two rules that forbid different words', () => {
  const violations = [createViolation(0, 10), createViolation(10, 20)];
  expect(listDistinctViolations(violations)).toEqual(violations);
});
