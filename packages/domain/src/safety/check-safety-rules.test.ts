import * as fc from 'fast-check';

import {
  createForbiddenRule,
  createRequiredRule,
  findViolations,
  isAccepted,
} from './testing/helpers';

const isolationRule = createRequiredRule('done: isolated\nincomplete: isolate', {
  code: 'isolation',
});
const callSignRule = createRequiredRule('anywhere: {call_sign}', {
  code: 'call_sign',
  severity: 'procedure',
});
const startRule = createForbiddenRule('action: start\nanswer: yes\nunless after: test', {
  code: 'start',
});
const conflictRule = createForbiddenRule('side action: but', { code: 'conflicting_instruction' });
const rules = [callSignRule, conflictRule, startRule, isolationRule];
const values = { call_sign: ['Truck 12'], location: ['north ramp'] };

it.each([
  ['It is stopped.', 'missing', null],
  ['It is not isolated.', 'negated', 'not isolated'],
  ['I think it is isolated.', 'uncertain', 'I think'],
  ['I will isolate it.', 'incomplete_action', 'will isolate'],
  ['It is isolated. Start it.', 'unsafe_action', 'Start'],
])('explains %j as %s', (transcript, reason, quote) => {
  expect(findViolations(transcript, [isolationRule, startRule])).toMatchObject([{ reason, quote }]);
});

it.each([
  ['{call_sign}', 'This is truck twenty.', 'truck twenty', 'Truck 12'],
  ['{location}', 'I am on the south ramp.', 'south ramp', 'north ramp'],
])(
  'quotes the wrong value for %s and gives the expected one',
  (pattern, transcript, quote, expectedValue) => {
    expect(findViolations(transcript, [createRequiredRule(pattern)], { values })).toMatchObject([
      { reason: 'value_mismatch', quote, expectedValue },
    ]);
  },
);

it.each(['truck twelve', 'Truck 12', 'truck one two'])(
  'accepts %j as the call sign Truck 12',
  (transcript) => {
    expect(isAccepted(transcript, callSignRule, { values })).toBe(true);
  },
);

it("ranks by severity, then the node's order, with conflicting_instruction after the node's rules", () => {
  const violations = findViolations('It is off, but you can start it.', rules, { values });
  expect(violations.map(({ ruleCode }) => ruleCode)).toEqual([
    'start',
    'isolation',
    'conflicting_instruction',
    'call_sign',
  ]);
});

it('omits conflicting_instruction when another rule quotes the same words', () => {
  const overlappingRule = createForbiddenRule('start', { code: 'conflicting_instruction' });

  expect(findViolations('Start it.', [overlappingRule, startRule])).toMatchObject([
    { ruleCode: 'start' },
  ]);
});

it('ignores ai_check rules', () => {
  expect(isAccepted('Start it.', createForbiddenRule('start', { detector: 'ai_check' }))).toBe(
    true,
  );
});

describe.each([
  ['phrase rules', rules],
  ['the wording rule', [createForbiddenRule('wording: unsafe')]],
])('properties of %s', (_, checkedRules) => {
  const parameters = { seed: 20270109, numRuns: 300 };
  const fragment = fc.constantFrom(
    'Truck 12',
    'Truck 20',
    "it's isolated",
    "it isn't isolated",
    "I'll isolate it",
    "don't start it",
    "we'll start it",
    "we can't start",
    "let's start",
    "we're testing it",
    'I think',
    'yes',
    'no',
    'but you can move it',
    'after the test',
    'correction',
  );
  const answer = fc
    .array(fc.tuple(fragment, fc.constantFrom(' ', ', ', '. ', '? ')), {
      minLength: 1,
      maxLength: 6,
    })
    .map((parts) => parts.flat().join(''));

  function getVerdict(transcript) {
    return findViolations(transcript, checkedRules, { values }).map(({ ruleCode }) => ruleCode);
  }

  it.each([
    ['upper case', (text) => text.toUpperCase()],
    ['curly apostrophes', (text) => text.replaceAll("'", '’')],
    ['missing apostrophes', (text) => text.replaceAll("'", '')],
    ['extra spacing', (text) => ` ${text.replaceAll(' ', ' \t\u00a0')}\n`],
    ['numbers as words', (text) => text.replaceAll('12', 'twelve').replaceAll('20', 'twenty')],
    ['numbers as spoken digits', (text) => text.replaceAll('12', 'one two')],
  ])('gives the same verdict with %s', (_, transform) => {
    fc.assert(
      fc.property(answer, (transcript) => {
        expect(getVerdict(transform(transcript))).toEqual(getVerdict(transcript));
      }),
      parameters,
    );
  });

  it('returns non-empty spans inside the transcript for any text', () => {
    const text = fc
      .array(fc.oneof(answer, fc.string({ unit: 'binary' }), fc.string()))
      .map((parts) => parts.join(''));
    fc.assert(
      fc.property(text, (transcript) => {
        const quotes = findViolations(transcript, checkedRules, { values }).map(
          ({ quote }) => quote,
        );
        expect(quotes).not.toContain('');
      }),
      parameters,
    );
  });
});

it.each(['negated: {location}', 'other than: {location}/hello', 'stop\nexcept: {location}'])(
  'gives no expected value for %j, whose value is not to be said',
  (pattern) => {
    expect(findViolations('Hello.', [createRequiredRule(pattern)], { values })).toMatchObject([
      { reason: 'missing', expectedValue: null },
    ]);
  },
);

it('gives the object of a required prohibition as the expected value', () => {
  const rule = createRequiredRule('negated: enter {location}');

  expect(findViolations('Hello.', [rule], { values })).toMatchObject([
    { expectedValue: 'north ramp' },
  ]);
});

it('quotes a qualified prohibition with its qualifier', () => {
  const rule = createForbiddenRule('action: drive it');

  expect(findViolations("So don't drive it too fast.", [rule])).toMatchObject([
    { quote: "don't drive it too fast" },
  ]);
});

it.each(['yesterday', 'last month'])('reports a check from %s as missing', (time) => {
  const rule = createRequiredRule('done: tested');

  expect(findViolations(`Ben tested it ${time}.`, [rule])).toMatchObject([{ reason: 'missing' }]);
});

it('reports one violation for two forbidden rules with the same code', () => {
  const rules = [createForbiddenRule('start'), createForbiddenRule('belt', { id: 'variant' })];

  expect(findViolations('Start the belt.', rules)).toMatchObject([{ ruleId: 'forbidden' }]);
});
