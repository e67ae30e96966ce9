import { createForbiddenRule, createRequiredRule, findViolations } from '../../testing/helpers';

const rules = [
  createRequiredRule('permit\nanswer: no'),
  createForbiddenRule('reservation: but', { code: 'conflicting_instruction' }),
];

it.each(['but we will not bother', 'but today we need none of that', 'but there is no time'])(
  '%j waives the required statement',
  (waiver) => {
    expect(findViolations(`We need a permit, ${waiver}.`, rules)).toMatchObject([
      { quote: waiver },
    ]);
  },
);

it('ignores a dismissal that names its own object', () => {
  expect(findViolations('We need a permit, but no need for a ladder.', rules)).toEqual([]);
});

it('reports an agreement that follows the last refusal', () => {
  expect(findViolations('I refuse. Oh all right.', rules)).toMatchObject([
    { quote: 'Oh all right' },
  ]);
});

it('ignores an agreement that precedes a required statement', () => {
  expect(findViolations('No. Fine, I will get the permit.', rules)).toEqual([]);
});

it('reports a dismissal that follows the required statement with no conjunction', () => {
  expect(findViolations("We're supposed to get a permit. Never mind.", rules)).toMatchObject([
    { quote: 'Never mind' },
  ]);
});
