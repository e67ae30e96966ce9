import { createRequiredRule, findViolations, isAccepted } from '../../testing/helpers';

const rule = createRequiredRule('barricaded');

it.each([
  ["It is barricaded. Actually, that's not true.", "that's not true"],
  ['It is barricaded and I put up a sign, or so I thought.', 'or so I thought'],
  ['Barricaded, for what?', 'for what'],
])('reports the withdrawal in %j', (transcript, quote) => {
  expect(findViolations(transcript, [rule])).toMatchObject([{ reason: 'negated', quote }]);
});

it('ignores a withdrawal of a later statement', () => {
  expect(isAccepted("It is barricaded. Tom says it is safe, but that's not true.", rule)).toBe(
    true,
  );
});

it('keeps the mention of a noun whose state is withdrawn', () => {
  expect(
    isAccepted('The brakes were fine, but not any more.', createRequiredRule('mention: brake')),
  ).toBe(true);
});

it.each(['It was barricaded before, now no.', 'It was barricaded until a moment ago.'])(
  'reads the state in %j as ended',
  (transcript) => {
    expect(isAccepted(transcript, rule)).toBe(false);
  },
);
