import { buildRolePlayResult } from './build-result';
import {
  HELP_ANSWER,
  INCIDENT_SCENARIO,
  ISOLATION_ANSWER,
  LOCKOUT_SCENARIO,
  RADIO_SCENARIO,
  READ_BACK_ANSWER,
  START_ANSWER,
} from './testing';
import {
  createAnswer,
  createSubmission,
  FOUR_UNSAFE_ANSWERS,
  OFF_TOPIC_ANSWER,
  playScenario,
  UNSAFE_ANSWER,
} from './testing/play-scenario';

const languageRules = [
  { id: 'be-agree', replacements: [{ phrase: 'I am agree', correction: 'I agree' }] },
];
const CONTINUE = { type: 'continue_after_error' };

function buildResult(steps, scenario = LOCKOUT_SCENARIO) {
  const now = '2027-03-01T10:05:00.000Z';
  return buildRolePlayResult({ ...playScenario(scenario, steps), languageRules, now });
}

describe('score', () => {
  it('is 100 for the model phrases', () => {
    const { scorecard } = buildResult([ISOLATION_ANSWER, START_ANSWER]);

    expect(scorecard).toMatchObject({ score: 100, passedTurnCount: 2, correct: [] });
  });

  it('acceptance check 6: lists a recorded error with its corrected phrase and subtracts 15', () => {
    const { scorecard } = buildResult([...FOUR_UNSAFE_ANSWERS, CONTINUE, START_ANSWER]);

    expect(scorecard.safetyErrors).toMatchObject([
      { ruleId: 'isolation', said: UNSAFE_ANSWER, corrected: ISOLATION_ANSWER },
    ]);
    expect(scorecard.score).toBe(scorecard.languageScore - 15);
  });

  it('records only the most severe of several violations', () => {
    const { scorecard } = buildResult([...Array(4).fill('Bench 15'), CONTINUE], RADIO_SCENARIO);

    expect(scorecard.safetyErrors).toMatchObject([{ ruleId: 'read_back' }]);
  });

  it('has no penalty for a violation corrected on a retry', () => {
    const { scorecard } = buildResult([UNSAFE_ANSWER, ISOLATION_ANSWER, START_ANSWER]);

    expect(scorecard).toMatchObject({ score: 100, safetyErrors: [], passedTurnCount: 1 });
  });

  it('does not score "Say it correctly"', () => {
    const practice = { type: 'practice_model_phrase', answer: createAnswer(ISOLATION_ANSWER) };

    expect(buildResult([...FOUR_UNSAFE_ANSWERS, practice])).toEqual(
      buildResult([...FOUR_UNSAFE_ANSWERS, CONTINUE]),
    );
  });

  it("scores the learner's own answer and not the suggested text", () => {
    const steps = [
      ISOLATION_ANSWER,
      OFF_TOPIC_ANSWER,
      OFF_TOPIC_ANSWER,
      { type: 'accept_suggestion' },
    ];

    expect(buildResult(steps).session.turns[1]).toMatchObject({
      transcript: OFF_TOPIC_ANSWER,
      score: 0,
    });
  });

  it('gives at least 60 for an understood answer that the answer key does not list', () => {
    const { session } = buildResult([ISOLATION_ANSWER, 'I am ready to start the job']);

    expect(session.turns[1].score).toBe(60);
  });

  it("prefers the model's turn score, also when it arrives after the next turn", () => {
    const feedback = { score: 70, maintain: [], correct: [] };
    const steps = [
      ISOLATION_ANSWER,
      START_ANSWER,
      { type: 'receive_feedback', turnIndex: 0, feedback },
    ];

    expect(buildResult(steps).scorecard.score).toBe(85);
  });
});

describe('session', () => {
  it('stores the violations and the retry count of a turn', () => {
    const { session } = buildResult([UNSAFE_ANSWER, UNSAFE_ANSWER, ISOLATION_ANSWER]);

    expect(session.turns[0]).toMatchObject({ safetyViolations: ['isolation'], retryCount: 2 });
  });

  it('marks an ai_check that did not run as unchecked', () => {
    expect(buildResult([ISOLATION_ANSWER]).session.turns[0]).toMatchObject({
      checkedRuleIds: ['isolation', 'no_lock'],
      uncheckedRuleIds: ['shortcut'],
    });
  });

  it('has no unchecked turn when the ai_check ran', () => {
    const submission = createSubmission(ISOLATION_ANSWER, { safetyCheck: { violatedRuleIds: [] } });

    expect(buildResult([submission]).scorecard.uncheckedTurnCount).toBe(0);
  });

  it('is abandoned before an ending', () => {
    expect(buildResult([ISOLATION_ANSWER]).session.state).toBe('abandoned');
  });
});

describe('Maintain', () => {
  it.each([
    { kind: 'safe_first_attempt', ruleId: 'isolation', quote: 'Conveyor 2 is isolated' },
    { kind: 'repeat_requested', quote: 'Say again' },
    { kind: 'key_terms_used', terms: ['isolator'] },
  ])('lists $kind', (item) => {
    expect(buildResult(['Say again', ISOLATION_ANSWER]).scorecard.maintain).toContainEqual(item);
  });

  it('does not quote a remark that no rule verified', () => {
    const { scorecard } = buildResult(["Conveyor 2 is isolated with Ben's lock"]);

    expect(scorecard.maintain).toEqual([
      { kind: 'safe_first_attempt', ruleId: 'isolation', quote: 'Conveyor 2 is isolated' },
    ]);
  });

  it('does not quote a request for a repeat that holds another remark', () => {
    const request = createSubmission('It is isolated so I reach in, what was that?', {
      intentMatch: { intent: 'request_repeat' },
    });
    const { maintain } = buildResult([request, ISOLATION_ANSWER]).scorecard;

    expect(maintain.map(({ kind }) => kind)).toEqual(['safe_first_attempt', 'key_terms_used']);
  });

  it('credits radio procedure that was kept in every call', () => {
    const { scorecard } = buildResult(
      ['Truck 14, bench 15, over', READ_BACK_ANSWER],
      RADIO_SCENARIO,
    );

    expect(scorecard.maintain).toEqual([{ kind: 'radio_procedure', callCount: 2 }]);
  });

  it('does not credit radio procedure after a call without "over"', () => {
    const { scorecard } = buildResult(['Truck 14, bench 50', READ_BACK_ANSWER], RADIO_SCENARIO);

    expect(scorecard.maintain).toEqual([]);
  });
});

describe('Correct', () => {
  const retry = 'I am agree. It is locked out.';

  it.each([
    {
      kind: 'corrected_on_retry',
      ruleId: 'isolation',
      quote: UNSAFE_ANSWER,
      correction: ISOLATION_ANSWER,
    },
    {
      kind: 'language_error',
      languageRuleId: 'be-agree',
      quote: 'I am agree',
      correction: 'I agree',
    },
    { kind: 'key_terms_missed', terms: ['isolator'] },
  ])('lists $kind', (item) => {
    expect(buildResult([UNSAFE_ANSWER, retry]).scorecard.correct).toContainEqual(item);
  });

  it('lists a missed fact', () => {
    expect(buildResult(['It is isolated']).scorecard.correct).toContainEqual({
      kind: 'facts_missed',
      quote: 'It is isolated',
      facts: ['my lock'],
    });
  });

  it('lists "over and out", which passes', () => {
    const { scorecard } = buildResult(
      ['Truck 14 holding at bench 50. Over and out.'],
      RADIO_SCENARIO,
    );

    expect(scorecard.correct).toEqual([{ kind: 'over_and_out', quote: 'Over and out' }]);
  });
});

describe('a decision', () => {
  const answerKey = { facts: [['roller', 'helper']], keyTerms: ['roller', 'conveyor'] };
  const scenario = {
    ...LOCKOUT_SCENARIO,
    nodes: LOCKOUT_SCENARIO.nodes.map((node) =>
      node.id === 'lockout.plan' ? { ...node, answerKey } : node,
    ),
  };

  it('does not expect the key terms of the other branch', () => {
    const { scorecard } = buildResult([ISOLATION_ANSWER, HELP_ANSWER], scenario);

    expect(scorecard).toMatchObject({ score: 100, missedTerms: [] });
  });

  it('names a missed fact in the words of the chosen branch', () => {
    const { scorecard } = buildResult(
      [ISOLATION_ANSWER, 'Please send help, it is heavy.'],
      scenario,
    );

    expect(scorecard.correct).toMatchObject([{ kind: 'facts_missed', facts: ['helper'] }]);
  });

  it('does not list a key term that the learner used in another turn', () => {
    const { scorecard } = buildResult([ISOLATION_ANSWER, START_ANSWER], scenario);

    expect(scorecard.missedTerms).toEqual([]);
  });
});

it('puts the report beside the model report', () => {
  const { scorecard } = buildResult(['He cut his hand', 'Here', 'Here'], INCIDENT_SCENARIO);

  expect(scorecard.report).toMatchObject([
    { fieldId: 'what', value: 'He cut his hand' },
    { fieldId: 'where', value: null, modelValue: 'mill 2' },
  ]);
});
