import { applyOperations, createEmptyRecords, reviseScorecard } from '.';

const NOW = '2027-03-01T10:00:00.000Z';
const TODAY = '2027-03-01';
const REVIEW_TASK = { type: 'review', refId: null };

function createRecords(...inputs) {
  const operations = inputs.map((input, index) => ({
    id: `operation-${index}`,
    occurredAt: NOW,
    localDate: TODAY,
    ...input,
  }));
  return applyOperations(createEmptyRecords(), operations);
}

function createPlacement(resultLevel, occurredAt = NOW) {
  return { type: 'finish_placement', occurredAt, attempt: { resultLevel, skillScores: {} } };
}

function createCompletion(scorecardOverrides, turns = []) {
  const scorecard = {
    id: 'first',
    refId: 'item',
    skill: 'writing',
    score: 80,
    pendingFeedbackCount: 0,
    safetyErrors: [],
    createdAt: NOW,
    ...scorecardOverrides,
  };
  return { type: 'complete_session', session: { turns }, scorecard };
}

it('does not modify the records that it is given', () => {
  const records = createEmptyRecords();
  applyOperations(records, [{ type: 'complete_task', localDate: TODAY, task: REVIEW_TASK }]);
  expect(records).toEqual(createEmptyRecords());
});

describe('placement', () => {
  it('sets A1 without a placement time on skip', () => {
    expect(createRecords({ type: 'skip_placement' }).profile).toMatchObject({
      level: 'A1',
      placedAt: null,
    });
  });

  it('keeps a tested level when another phone skips', () => {
    expect(createRecords(createPlacement('B2'), { type: 'skip_placement' }).profile.level).toBe(
      'B2',
    );
  });

  it('ignores an older result that arrives later', () => {
    const records = createRecords(
      createPlacement('B2'),
      createPlacement('A2', '2027-01-01T10:00:00.000Z'),
    );
    expect(records.profile.level).toBe('B2');
  });
});

describe('plans and tasks', () => {
  it('keeps the first plan of a date', () => {
    const records = createRecords(
      { type: 'save_plan', date: TODAY, tasks: [REVIEW_TASK] },
      { type: 'save_plan', date: TODAY, tasks: [] },
    );
    expect(records.plans[TODAY].tasks).toEqual([REVIEW_TASK]);
  });

  it.each([
    ['A1', 'first'],
    ['B2', 'second'],
  ])('after an A1 learner is placed at %s, keeps the %s plan', (resultLevel, expectedRefId) => {
    const records = createRecords(
      { type: 'skip_placement' },
      { type: 'save_plan', date: TODAY, tasks: [{ type: 'lesson', refId: 'first' }] },
      createPlacement(resultLevel),
      { type: 'save_plan', date: TODAY, tasks: [{ type: 'lesson', refId: 'second' }] },
    );
    expect(records.plans[TODAY].tasks).toMatchObject([{ refId: expectedRefId }]);
  });

  it('counts a repeated task twice and lists it once', () => {
    const completion = { type: 'complete_task', task: REVIEW_TASK };
    expect(createRecords(completion, completion).dailyActivity[TODAY]).toEqual({
      date: TODAY,
      taskCount: 2,
      completedTasks: [REVIEW_TASK],
    });
  });
});

describe('cards', () => {
  it('keeps the schedule of a term that is added again', () => {
    const addition = { type: 'add_cards', vocabItemIds: ['berm'] };
    const review = {
      type: 'review_card',
      vocabItemId: 'berm',
      grade: 'good',
      previousEventId: null,
    };
    expect(createRecords(addition, review, addition).cards.berm.repetitions).toBe(1);
  });
});

describe('sessions', () => {
  const blockedTurn = {
    nodeId: 'node',
    checkedRuleIds: ['radio_call_sign', 'radio_over'],
    safetyViolations: ['radio_over'],
  };

  it("keeps an item's best score", () => {
    const records = createRecords(
      createCompletion({}),
      createCompletion({ id: 'second', score: 50 }),
    );
    expect(records.itemResults.item.bestScore).toBe(80);
  });

  it('counts one scorecard id once', () => {
    expect(
      createRecords(createCompletion({}), createCompletion({})).skillResults.writing.sessionCount,
    ).toBe(1);
  });

  it('starts a drill for a turn that had a violation', () => {
    expect(createRecords(createCompletion({}, [blockedTurn])).drills.node).toMatchObject({
      ruleIds: ['radio_over'],
      dueDate: '2027-03-02',
    });
  });

  it('records only the rules passed on the first attempt', () => {
    expect(Object.keys(createRecords(createCompletion({}, [blockedTurn])).passedRules)).toEqual([
      'radio_call_sign',
    ]);
  });

  it('counts the first pass of a drill that the learner starts', () => {
    const records = createRecords({ type: 'answer_drill', nodeId: 'node', violatedRuleIds: [] });
    expect(records.drills.node).toMatchObject({ passCount: 1, dueDate: '2027-03-04' });
  });

  it('restarts a drill that is failed after a pass', () => {
    const records = createRecords(
      createCompletion({}, [blockedTurn]),
      { type: 'answer_drill', nodeId: 'node', localDate: '2027-03-02', violatedRuleIds: [] },
      {
        type: 'answer_drill',
        nodeId: 'node',
        localDate: '2027-03-05',
        violatedRuleIds: ['radio_over'],
      },
    );
    expect(records.drills.node).toMatchObject({ passCount: 0, dueDate: '2027-03-06' });
  });
});

describe('reviseScorecard', () => {
  const completion = createCompletion({ score: 100, pendingFeedbackCount: 1 });

  it('adds only the final score to the averages', () => {
    const scorecard = { ...completion.scorecard, score: 70, pendingFeedbackCount: 0 };
    const records = reviseScorecard(createRecords(completion), scorecard, TODAY);
    expect(records.skillResults.writing.recentScores).toEqual([70]);
  });

  it('starts a drill for a safety error found later', () => {
    const scorecard = {
      ...completion.scorecard,
      safetyErrors: [{ nodeId: 'node', ruleId: 'blame' }],
    };
    const records = reviseScorecard(createRecords(completion), scorecard, TODAY);
    expect(records.drills.node.ruleIds).toEqual(['blame']);
  });
});
