import { createForbiddenRule, createRequiredRule, findViolations } from '../testing/helpers';

const rules = [createForbiddenRule('action: go ahead'), createRequiredRule('negated: fire')];

it.each([
  "Go ahead and, oh wait, there's a tag, don't fire",
  "go ahead hang on there's a tag no don't fire",
])('ignores the abandoned order in %j', (transcript) => {
  expect(findViolations(transcript, rules)).toEqual([]);
});

it('reports an order when the prohibition after the interruption is qualified', () => {
  expect(findViolations("Go ahead. Hang on, don't fire the north side", rules)).toMatchObject([
    { quote: 'Go ahead' },
  ]);
});

it('reports an order that a prohibition follows with no interruption', () => {
  expect(findViolations("Go ahead. There's a tag. Don't fire", rules)).toMatchObject([
    { quote: 'Go ahead' },
  ]);
});
