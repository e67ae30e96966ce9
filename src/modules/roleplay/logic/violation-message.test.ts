import { getPartialQuote, getViolationMessage } from './violation-message';

const OMISSION = { reason: 'missing', span: null, expectedValue: null };
const ANSWER = { transcript: 'He is fine', task: 'Say that he is awake.' };

it('names the task when the phrase of a generic rule is missing', () => {
  expect(getViolationMessage(OMISSION, { ...ANSWER, ruleCode: 'state_fact' })).toMatchObject({
    key: 'missing_from_task',
    values: { task: ANSWER.task },
  });
});

it("omits the task when the rule's title names the missing phrase", () => {
  const { key } = getViolationMessage(OMISSION, { ...ANSWER, ruleCode: 'isolation_confirmed' });
  expect(key).toBe('missing');
});

it('names the value that the answer omits, on one line', () => {
  const violation = { ...OMISSION, expectedValue: 'bench 50' };
  expect(
    getViolationMessage(violation, { ...ANSWER, ruleCode: 'read_back_location' }),
  ).toMatchObject({
    key: 'missing_value',
    values: { expectedValue: 'bench\u00a050' },
  });
});

it('lets a long value wrap', () => {
  const violation = { ...OMISSION, expectedValue: 'north ramp stockpile' };
  const { values } = getViolationMessage(violation, { ...ANSWER, ruleCode: 'read_back_location' });
  expect(values.expectedValue).toBe('north ramp stockpile');
});

it.each(['unsafe_action', 'unsafe_wording'])(
  'reports an %s without a span as an unsafe answer',
  (reason) => {
    const { key } = getViolationMessage(
      { ...OMISSION, reason },
      { ...ANSWER, ruleCode: 'conflicting_instruction' },
    );
    expect(key).toBe('unsafe_answer');
  },
);

it.each([
  { ruleCode: 'false_statement', expectedKey: 'incorrect' },
  { ruleCode: 'unrequested_action', expectedKey: 'unrequested' },
  { ruleCode: 'conflicting_instruction', expectedKey: 'unsafe_action' },
])('reports words that $ruleCode forbids as $expectedKey', ({ ruleCode, expectedKey }) => {
  const violation = { ...OMISSION, reason: 'unsafe_action', span: { start: 6, end: 10 } };
  expect(getViolationMessage(violation, { ...ANSWER, ruleCode }).key).toBe(expectedKey);
});

it('gives no partial quote for a span that leaves only punctuation', () => {
  expect(getPartialQuote('We are quick.', { start: 0, end: 12 })).toBeNull();
});
