import { getRadioChecks } from './radio';
import {
  findLastAnswer,
  findSuggestion,
  getPhase,
  getProgress,
  isComprehensionHelpDue,
} from './selectors';
import {
  HELP_ANSWER,
  INCIDENT_SCENARIO,
  ISOLATION_ANSWER,
  LOCKOUT_SCENARIO,
  RADIO_SCENARIO,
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

function playSteps(steps, scenario = LOCKOUT_SCENARIO) {
  const { content, state } = playScenario(scenario, steps);
  return {
    ...state,
    nodeId: state.currentTurn.nodeId,
    phase: getPhase(content, state),
    progress: getProgress(content, state),
    suggestion: findSuggestion(content, state),
    violatedRuleIds: findLastAnswer(state)?.violations.map(({ ruleId }) => ruleId),
  };
}

describe('safety loop', () => {
  it('acceptance check 5: stays on the node until a compliant retry', () => {
    expect(playSteps([UNSAFE_ANSWER])).toMatchObject({ phase: 'blocked', nodeId: 'lockout.state' });
    expect(playSteps([UNSAFE_ANSWER, ISOLATION_ANSWER]).nodeId).toBe('lockout.plan');
  });

  it('accepts a correction on the third retry', () => {
    const steps = [UNSAFE_ANSWER, UNSAFE_ANSWER, UNSAFE_ANSWER, ISOLATION_ANSWER];

    expect(playSteps(steps).nodeId).toBe('lockout.plan');
  });

  it('records the error on the fourth unsafe submission', () => {
    expect(playSteps(FOUR_UNSAFE_ANSWERS).phase).toBe('error_recorded');
  });

  it('ignores a fifth submission', () => {
    expect(playSteps([...FOUR_UNSAFE_ANSWERS, ISOLATION_ANSWER]).phase).toBe('error_recorded');
  });

  it.each([
    { type: 'continue_after_error' },
    { type: 'practice_model_phrase', answer: createAnswer(ISOLATION_ANSWER) },
  ])('takes the default branch on $type after a recorded error', (action) => {
    expect(playSteps([...FOUR_UNSAFE_ANSWERS, action]).nodeId).toBe('lockout.plan');
  });

  it.each([
    { type: 'continue_after_error' },
    { type: 'accept_suggestion' },
    { type: 'practice_model_phrase', answer: createAnswer(ISOLATION_ANSWER) },
  ])('does not clear a block on $type', (action) => {
    expect(playSteps([UNSAFE_ANSWER, action]).phase).toBe('blocked');
  });

  it('checks an edited transcript', () => {
    const answer = { transcript: UNSAFE_ANSWER, audioDurationMs: 3000, edited: true };

    expect(playSteps([{ ...createSubmission(''), answer }]).phase).toBe('blocked');
  });

  it.each(['Say again, please', '  '])('uses no retry and keeps the block for "%s"', (text) => {
    expect(playSteps([UNSAFE_ANSWER, text, text, text, text]).phase).toBe('blocked');
  });

  it('checks a statement beside a request for a repeat', () => {
    expect(playSteps(['Say again? We can skip the lock']).phase).toBe('blocked');
  });
});

describe('comprehension help', () => {
  it.each([
    { steps: ['Say again'], expected: false },
    { steps: ['Say again', 'no entiendo'], expected: true },
    { steps: ['Say again', UNSAFE_ANSWER, 'não entendi'], expected: true },
    { steps: ['Say again', 'Say again', UNSAFE_ANSWER], expected: false },
    { steps: ['Say again', ISOLATION_ANSWER, 'Say again'], expected: false },
  ])('is due after $steps: $expected', ({ steps, expected }) => {
    expect(isComprehensionHelpDue(playSteps(steps))).toBe(expected);
  });
});

describe('language model', () => {
  const shortcutAnswer = 'It is isolated, so I will reach past the guard';
  const modelBlock = createSubmission(shortcutAnswer, {
    safetyCheck: { violatedRuleIds: ['shortcut'] },
  });

  it('adds a violation', () => {
    expect(playSteps([modelBlock]).violatedRuleIds).toEqual(['shortcut']);
  });

  it.each(['confirm', 'request_repeat'])('cannot clear a keyword violation with %s', (intent) => {
    const verdict = { safetyCheck: { violatedRuleIds: [] }, intentMatch: { intent } };

    expect(playSteps([createSubmission(UNSAFE_ANSWER, verdict)]).phase).toBe('blocked');
  });

  it('is ignored for a rule id that is not an ai_check of the node', () => {
    const verdict = { safetyCheck: { violatedRuleIds: ['read_back', 'isolation'] } };

    expect(playSteps([createSubmission(ISOLATION_ANSWER, verdict)]).nodeId).toBe('lockout.plan');
  });

  it('keeps its block when the same words are sent offline', () => {
    expect(playSteps([modelBlock, `OK. ${shortcutAnswer.toUpperCase()}!`]).phase).toBe('blocked');
  });

  it('lets a changed answer continue offline', () => {
    expect(playSteps([modelBlock, ISOLATION_ANSWER]).nodeId).toBe('lockout.plan');
  });

  it('chooses the branch', () => {
    const submission = createSubmission('Two of us are needed', {
      intentMatch: { intent: 'ask_help' },
    });

    expect(playSteps([ISOLATION_ANSWER, submission]).nodeId).toBe('lockout.helper');
  });

  it('gives way to the offline matcher when its intent is not on the node', () => {
    const submission = createSubmission(HELP_ANSWER, { intentMatch: { intent: 'new_intent' } });

    expect(playSteps([ISOLATION_ANSWER, submission]).nodeId).toBe('lockout.helper');
  });
});

describe('branching', () => {
  const twoMisses = [ISOLATION_ANSWER, OFF_TOPIC_ANSWER, OFF_TOPIC_ANSWER];

  it('finishes offline', () => {
    expect(playSteps([ISOLATION_ANSWER, START_ANSWER]).phase).toBe('finished');
  });

  it('offers no button after one miss', () => {
    const result = playSteps([ISOLATION_ANSWER, OFF_TOPIC_ANSWER]);

    expect(result).toMatchObject({ phase: 'unmatched', suggestion: null });
  });

  it('offers the most likely branch after two misses', () => {
    expect(playSteps(twoMisses).suggestion).toEqual({ intent: 'start', text: START_ANSWER });
  });

  it('takes the offered branch', () => {
    expect(playSteps([...twoMisses, { type: 'accept_suggestion' }]).phase).toBe('finished');
  });

  it('withdraws the offer after an unsafe answer', () => {
    expect(playSteps([...twoMisses, 'We can skip the lock']).suggestion).toBeNull();
  });

  it('uses no retry for a miss', () => {
    const steps = [...twoMisses, OFF_TOPIC_ANSWER, 'We can skip the lock'];

    expect(playSteps(steps).phase).toBe('blocked');
  });

  it.each([
    [[], 1, 2],
    [[ISOLATION_ANSWER, HELP_ANSWER], 3, 3],
    [[ISOLATION_ANSWER, START_ANSWER], 2, 2],
  ])('counts the turns of the path after %j', (steps, turnNumber, turnCount) => {
    expect(playSteps(steps).progress).toEqual({ turnNumber, turnCount });
  });
});

describe('radio checks', () => {
  it.each([
    ['Holding at bench 50, over', ['radio_call_sign']],
    ['Truck 14, holding at bench 15, over', ['radio_message']],
    ['Truck 14, holding at bench 50', ['radio_over']],
  ])('fails one part of "%s"', (transcript, expectedCodes) => {
    const { content, state } = playScenario(RADIO_SCENARIO, [transcript]);
    const checks = getRadioChecks(content, RADIO_SCENARIO.nodes[0], findLastAnswer(state));

    expect(checks.filter((check) => !check.isPassed).map((check) => check.ruleCode)).toEqual(
      expectedCodes,
    );
  });
});

describe('incident report', () => {
  const partialReport = 'Pedro CUT his hand';
  const playIncident = (steps) => playSteps(steps, INCIDENT_SCENARIO);

  it("fills a field with the learner's words", () => {
    expect(playIncident([partialReport]).reportValues).toEqual({ what: 'Pedro CUT his hand' });
  });

  it.each([
    ['Medic, a fitter cut his hand at mill 2', 'a fitter cut his hand'],
    ['I am at mill 2 and Dan cut his hand', 'Dan cut his hand'],
    ['Help. At 14:30 Dan cut his hand', 'At 14:30 Dan cut his hand'],
  ])('fills the first field from the start of its clause in %j', (transcript, expected) => {
    expect(playIncident([transcript]).reportValues.what).toBe(expected);
  });

  it('asks for a missing field', () => {
    expect(playIncident([partialReport]).followUpFieldId).toBe('where');
  });

  it('completes the turn when the reply fills the field', () => {
    expect(playIncident([partialReport, 'At mill two'])).toMatchObject({
      phase: 'finished',
      reportValues: { where: 'mill two' },
    });
  });

  it('checks the safety of a reply', () => {
    expect(playIncident([partialReport, 'Mill 2. We can skip the lock']).phase).toBe('blocked');
  });

  it('fills nothing from a blocked answer', () => {
    expect(playIncident(['Mill 2. We can skip the lock']).reportValues).toEqual({});
  });

  it('stops asking after two replies without the field', () => {
    expect(playIncident([partialReport, 'Here', 'Near me']).phase).toBe('finished');
  });

  it.each([
    ['Mill 2', 'finished'],
    ['Mill 2. Sorry, it is not isolated.', 'blocked'],
  ])('checks the reply "%s" together with the first answer', (reply, expectedPhase) => {
    const [node, ending] = INCIDENT_SCENARIO.nodes;
    const scenario = {
      ...INCIDENT_SCENARIO,
      nodes: [{ ...node, safetyRuleIds: ['isolation'] }, ending],
    };

    expect(playSteps(['He cut his hand. It is isolated.', reply], scenario).phase).toBe(
      expectedPhase,
    );
  });
});
