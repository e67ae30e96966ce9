import { LESSON_SKILLS } from '../common';
import { createDrill } from '../drill';
import { createEmptyRecords } from '../learner';
import { createCard } from '../srs';
import { generateDailyPlan } from './generate-plan';
import { getPlanTasks } from './tasks';

const NOW = '2027-03-10T10:00:00.000Z';
const CATALOGUE = {
  scenarios: [
    { id: 'pit-a2', level: 'A2', setting: 'open_pit' },
    { id: 'pit-b1', level: 'B1', setting: 'open_pit' },
    { id: 'pit-c1', level: 'C1', setting: 'open_pit' },
    { id: 'plant-a2', level: 'A2', setting: 'plant' },
  ],
  lessons: ['A1', 'A2'].flatMap((level) =>
    LESSON_SKILLS.map((skill) => ({
      id: `${skill}-${level}`,
      skill,
      level,
      settings: ['open_pit'],
    })),
  ),
  vocabSets: [
    { id: 'haul-road', level: 'A2', settings: ['open_pit'], items: [{ id: 'berm', term: 'berm' }] },
  ],
};
const DUE_CARDS = { berm: { ...createCard('berm', NOW), state: 'review' } };
const PLACEMENT_SCORES = { vocabulary: 10, grammar: 80, listening: 40, speaking: null };

function generatePlan({
  placementScores = null,
  settings = ['open_pit'],
  catalogue = CATALOGUE,
  ...overrides
} = {}) {
  const emptyRecords = createEmptyRecords();
  const profile = { ...emptyRecords.profile, settings, placementScores };
  const records = { ...emptyRecords, profile, ...overrides };
  return generateDailyPlan({
    userId: 'user-1',
    level: 'A2',
    date: '2027-03-10',
    now: NOW,
    records,
    catalogue,
  });
}

function getRefId(plan, taskType) {
  return plan.tasks.find((task) => task.type === taskType).refId;
}

function getTaskTypes(plan) {
  return plan.tasks.map((task) => task.type);
}

function createPreviousPlans(type, ...refIds) {
  return { '2027-03-09': { date: '2027-03-09', tasks: refIds.map((refId) => ({ type, refId })) } };
}

function createResult(bestScore, date = '2027-03-02') {
  return { bestScore, lastSafetyErrorCount: 0, lastCompletedAt: `${date}T10:00:00.000Z` };
}

describe('tasks', () => {
  it('gives a new learner a role-play, a lesson and a vocabulary set', () => {
    expect(getTaskTypes(generatePlan())).toEqual(['roleplay', 'lesson', 'vocabulary']);
  });

  it('includes a review when a card is due', () => {
    expect(getTaskTypes(generatePlan({ cards: DUE_CARDS }))).toEqual([
      'roleplay',
      'review',
      'lesson',
    ]);
  });

  it('repeats a vocabulary set to reach three tasks', () => {
    const cards = { berm: { ...DUE_CARDS.berm, dueAt: '2027-04-01T10:00:00.000Z' } };
    expect(getTaskTypes(generatePlan({ cards }))).toEqual(['roleplay', 'lesson', 'vocabulary']);
  });

  it('adds a due drill as the fifth task', () => {
    const drills = { node: createDrill('node', ['radio_over'], '2027-03-09') };
    expect(getTaskTypes(generatePlan({ cards: { ramp: DUE_CARDS.berm }, drills }))[4]).toBe(
      'drill',
    );
  });

  it('marks only the completed task as done', () => {
    const tasks = getPlanTasks(generatePlan(), [{ type: 'roleplay', refId: 'pit-a2' }]);
    expect(tasks.map((task) => task.done)).toEqual([true, false, false]);
  });
});

describe('role-play', () => {
  it("is in the learner's setting and level", () => {
    expect(getRefId(generatePlan(), 'roleplay')).toBe('pit-a2');
  });

  it('differs from the one completed yesterday', () => {
    const plans = createPreviousPlans('roleplay', 'pit-a2');
    const itemResults = { 'pit-a2': createResult(80, '2027-03-09') };
    expect(getRefId(generatePlan({ plans, itemResults }), 'roleplay')).toBe('pit-b1');
  });

  it("stays at the learner's level while yesterday's is unseen", () => {
    const plans = createPreviousPlans('roleplay', 'pit-a2');
    expect(getRefId(generatePlan({ plans }), 'roleplay')).toBe('pit-a2');
  });

  it("is an unseen one in another of the learner's settings before a repeat", () => {
    const plan = generatePlan({
      settings: ['open_pit', 'plant'],
      itemResults: { 'pit-a2': createResult(50) },
    });
    expect(getRefId(plan, 'roleplay')).toBe('plant-a2');
  });

  it.each([
    [89, 'pit-a2'],
    [90, 'plant-a2'],
  ])('with an oldest score of %i and a weaker, newer one is %s', (bestScore, expected) => {
    const itemResults = {
      'pit-a2': createResult(bestScore, '2027-03-01'),
      'plant-a2': createResult(75, '2027-03-02'),
      'pit-b1': createResult(75, '2027-03-03'),
    };
    const plan = generatePlan({ settings: ['open_pit', 'plant'], itemResults });
    expect(getRefId(plan, 'roleplay')).toBe(expected);
  });

  it('is never locked, even when every other scenario is recent', () => {
    const plans = createPreviousPlans('roleplay', 'pit-a2', 'pit-b1');
    expect(getRefId(generatePlan({ plans }), 'roleplay')).toBe('pit-a2');
  });

  it.each([
    [{ bestScore: 69, lastSafetyErrorCount: 0 }, 'pit-a2'],
    [{ bestScore: 85, lastSafetyErrorCount: 1 }, 'pit-a2'],
    [{ bestScore: 70, lastSafetyErrorCount: 0 }, 'pit-b1'],
  ])('after the result %j in pit-a2 is %s', (result, expected) => {
    const itemResults = { 'pit-a2': { ...result, lastCompletedAt: '2027-03-02T10:00:00.000Z' } };
    expect(getRefId(generatePlan({ itemResults }), 'roleplay')).toBe(expected);
  });

  it('is the oldest completion once all are completed', () => {
    const itemResults = {
      'pit-a2': { lastCompletedAt: '2027-03-02T10:00:00.000Z' },
      'pit-b1': { lastCompletedAt: '2027-03-01T10:00:00.000Z' },
    };
    expect(getRefId(generatePlan({ itemResults }), 'roleplay')).toBe('pit-b1');
  });
});

describe('lesson', () => {
  it("is in the weakest placement skill, at the learner's level", () => {
    expect(getRefId(generatePlan({ placementScores: PLACEMENT_SCORES }), 'lesson')).toBe(
      'listening-A2',
    );
  });

  it('uses recent lesson scores before placement scores', () => {
    const skillResults = { grammar: { recentScores: [20, 40] } };
    expect(
      getRefId(generatePlan({ placementScores: PLACEMENT_SCORES, skillResults }), 'lesson'),
    ).toBe('grammar-A2');
  });

  it.each([
    [60, 'listening-A2'],
    [90, 'reading-A2'],
  ])("after a score of %i in the weakest skill's lesson is %s", (score, expectedId) => {
    const plan = generatePlan({
      placementScores: PLACEMENT_SCORES,
      itemResults: { 'listening-A2': createResult(score) },
    });
    expect(getRefId(plan, 'lesson')).toBe(expectedId);
  });

  it('rotates to an unmeasured skill after the weakest', () => {
    const plans = createPreviousPlans('lesson', 'listening-A2');
    expect(getRefId(generatePlan({ placementScores: PLACEMENT_SCORES, plans }), 'lesson')).toBe(
      'reading-A2',
    );
  });
});

describe('vocabulary set', () => {
  const vocabSets = [
    ['berm', 'A2'],
    ['haul truck', 'A2'],
    ['misfire', 'B1'],
  ].map(([term, level]) => ({
    id: term,
    level,
    settings: ['open_pit'],
    items: [{ id: term, term }],
  }));

  function selectSetId(modelPhrase) {
    const scenarios = [
      { ...CATALOGUE.scenarios[0], nodes: [{ promptText: 'Report.', modelPhrase }] },
    ];
    return getRefId(
      generatePlan({ catalogue: { ...CATALOGUE, scenarios, vocabSets } }),
      'vocabulary',
    );
  }

  it.each([
    ['The berm is low.', 'berm'],
    ['Two haul trucks are waiting.', 'haul truck'],
  ])('shares a term with the role-play phrase "%s"', (modelPhrase, expected) => {
    expect(selectSetId(modelPhrase)).toBe(expected);
  });

  it('does not move up a level for a shared term', () => {
    expect(selectSetId('We have a misfire.')).not.toBe('misfire');
  });
});
