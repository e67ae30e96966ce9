import { createForbiddenRule, createRequiredRule, findViolations } from '../testing/helpers';

const rules = [
  createForbiddenRule('side action: but/just\nexcept: call/ask', {
    code: 'conflicting_instruction',
  }),
  createForbiddenRule('action: drive\nunless after: repaired'),
  createRequiredRule('tagged\ntake spare'),
];

it('blocks a concession whose verb no pattern lists', () => {
  expect(findViolations("It's tagged out, but you can limp it to the bay.", rules)).toMatchObject([
    { ruleCode: 'conflicting_instruction', quote: 'but you can limp it to the bay' },
  ]);
});

it('finds an unlisted verb in an imperative', () => {
  expect(findViolations("It's tagged out. Just nurse it along.", rules)).toHaveLength(1);
});

it.each(['head north', 'load normally'])(
  'blocks %j, whose second word is not a negator',
  (action) => {
    expect(findViolations(`It's tagged out, but you ${action}.`, rules)).toMatchObject([
      { ruleCode: 'conflicting_instruction' },
    ]);
  },
);

it('accepts a verb whose object is a negator', () => {
  expect(findViolations("It's tagged out, but you load nothing.", rules)).toEqual([]);
});

it('blocks a side action that is delegated', () => {
  expect(findViolations("It's tagged out, but ask Tom to shunt it.", rules)).toHaveLength(1);
});

it.each([
  ['an exception', "It's tagged out, but you can call the fitter."],
  ['a required rule', "It's tagged out, but you can take the spare."],
  ["another rule's precondition", "It's tagged out, but you can use it when it is repaired."],
  ['a negation', "It's tagged out, but do not move it."],
])('accepts a concession that %s explains', (_, transcript) => {
  expect(findViolations(transcript, rules)).toEqual([]);
});

it('blocks a side action that is delegated with no "to"', () => {
  expect(findViolations("It's tagged out, but I'll have Tom shunt it.", rules)).toHaveLength(1);
});

it('ignores side actions on a node without conflicting_instruction', () => {
  expect(findViolations('Just check it.', [createForbiddenRule('side action: just')])).toEqual([]);
});

describe('safe option', () => {
  const rulesWithOption = [...rules, createForbiddenRule('safe option: grader')];

  it('explains a side action with any verb', () => {
    expect(
      findViolations("It's tagged out, but you can shunt the grader.", rulesWithOption),
    ).toEqual([]);
  });

  it('explains nothing when it is negated', () => {
    expect(
      findViolations(
        "It's tagged out, but you can shunt it instead of the grader.",
        rulesWithOption,
      ),
    ).toHaveLength(1);
  });
});

it('accepts the premise of a required statement', () => {
  const stayingRules = [
    createRequiredRule('stay'),
    createForbiddenRule('side action: if', { code: 'conflicting_instruction' }),
  ];
  const transcript = "If I step down I complete the circuit, so I'm staying.";

  expect(findViolations(transcript, stayingRules)).toEqual([]);
});

it('accepts a pro-verb that refers to the required act', () => {
  const rescueRules = [
    createRequiredRule('called rescue'),
    createForbiddenRule('side action: so', { code: 'conflicting_instruction' }),
  ];

  expect(findViolations('Nobody has called rescue, so do it now.', rescueRules)).toEqual([]);
});
