import {
  addDaysToLocalDate,
  getLevelDifference,
  hashText,
  isLevelLocked,
  type LessonSkill,
  type Level,
  type LocalDate,
  type Timestamp,
  type WorkSetting,
} from '../common';
import { isDrillDue } from '../drill';
import type { LearnerRecords } from '../learner/records';
import { selectDueCards } from '../srs';
import { createSharedTermCounter, type ScenarioTexts } from './shared-terms';
import { sortSkillsByPriority } from './skill-priority';
import type { DailyPlan, Task } from './tasks';

const MIN_TASK_COUNT = 3;
/** An item planned or completed within this many days is chosen last. */
const RECENT_DAY_COUNT = 3;
const MIN_PASSING_SCORE = 70;
const MIN_MASTERED_SCORE = 90;

interface PlanItem {
  id: string;
  level: Level;
}

interface PlanCatalogue {
  scenarios: readonly (PlanItem & ScenarioTexts & { setting: WorkSetting })[];
  lessons: readonly (PlanItem & { skill: LessonSkill; settings: WorkSetting[] })[];
  vocabSets: readonly (PlanItem & {
    settings: WorkSetting[];
    items: { id: string; term: string }[];
  })[];
}

interface PlanInput {
  userId: string;
  level: Level;
  date: LocalDate;
  now: Timestamp;
  records: LearnerRecords;
  catalogue: PlanCatalogue;
}

/** Compared element by element. The item with the lowest key is chosen. */
type SortKey = number[];

function compareSortKeys(first: SortKey, second: SortKey): number {
  return first.map((value, index) => value - (second[index] ?? 0)).find(Boolean) ?? 0;
}

/** Ranks the items of the recent days from 1 (the oldest day) to `RECENT_DAY_COUNT` (yesterday). */
function rankRecentItems({ records, date }: PlanInput): Map<string | null, number> {
  const ranksByRefId = new Map<string | null, number>();
  for (let rank = 1; rank <= RECENT_DAY_COUNT; rank += 1) {
    const recentDate = addDaysToLocalDate(date, rank - RECENT_DAY_COUNT - 1);
    const plannedTasks = records.plans[recentDate]?.tasks ?? [];
    const completedTasks = records.dailyActivity[recentDate]?.completedTasks ?? [];
    for (const { refId } of [...plannedTasks, ...completedTasks]) ranksByRefId.set(refId, rank);
  }
  return ranksByRefId;
}

function getLevelDistance(item: PlanItem, { level }: PlanInput): number {
  return Math.abs(getLevelDifference(item.level, level));
}

function isMastered(item: PlanItem, input: PlanInput): boolean {
  const bestScore = input.records.itemResults[item.id]?.bestScore ?? 0;
  return bestScore >= MIN_MASTERED_SCORE && !isFailed(item, input);
}

interface SelectionOptions<Item> {
  /** Whether the item has lost its precedence as new material. By default, once it is completed. */
  isCovered?: (item: Item) => boolean;
  getPriority?: (item: Item) => SortKey;
}

/**
 * An uncovered item at the learner's level is first. A mastered item is last while its level or the
 * learner's has one that is not. Then: recent use, `getPriority`, oldest completion, nearest level,
 * and a hash of user and date.
 */
function selectItem<Item extends PlanItem>(
  items: readonly Item[],
  input: PlanInput,
  {
    isCovered = (item) => item.id in input.records.itemResults,
    getPriority = () => [],
  }: SelectionOptions<Item> = {},
): Item | undefined {
  const recencyRanks = rankRecentItems(input);
  const unlockedItems = items.filter((item) => !isLevelLocked(item.level, input.level));
  const unmasteredLevels = new Set(
    unlockedItems.filter((item) => !isMastered(item, input)).map(({ level }) => level),
  );
  const candidates = unlockedItems.map((item) => {
    const lastCompletedAt = input.records.itemResults[item.id]?.lastCompletedAt;
    const hasWeakerAlternative =
      unmasteredLevels.has(item.level) || unmasteredLevels.has(input.level);
    const sortKey = [
      item.level === input.level && !isCovered(item) ? 0 : 1,
      isMastered(item, input) && hasWeakerAlternative ? 1 : 0,
      recencyRanks.get(item.id) ?? 0,
      ...getPriority(item),
      lastCompletedAt ? Date.parse(lastCompletedAt) : 0,
      getLevelDistance(item, input),
      hashText(`${input.userId}:${input.date}:${item.id}`),
    ];
    return { item, sortKey };
  });
  return candidates.sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))[0]
    ?.item;
}

function matchesWorkSettings(settings: WorkSetting[], { records }: PlanInput): boolean {
  return settings.some((setting) => records.profile.settings.includes(setting));
}

function isFailed(item: PlanItem, { records }: PlanInput): boolean {
  const result = records.itemResults[item.id];
  if (!result) return false;
  const { bestScore, lastSafetyErrorCount } = result;
  return lastSafetyErrorCount > 0 || (bestScore !== null && bestScore < MIN_PASSING_SCORE);
}

/** A failed scenario up to the learner's level is repeated, and excludes the next level. */
function selectScenario(input: PlanInput) {
  const scenarios = input.catalogue.scenarios.filter((scenario) =>
    matchesWorkSettings([scenario.setting], input),
  );
  const scenariosUpToLevel = scenarios.filter(
    ({ level }) => getLevelDifference(level, input.level) <= 0,
  );
  if (!scenariosUpToLevel.some((scenario) => isFailed(scenario, input)))
    return selectItem(scenarios, input);
  return selectItem(scenariosUpToLevel, input, {
    getPriority: (scenario) => [isFailed(scenario, input) ? 0 : 1],
  });
}

function selectLesson(input: PlanInput) {
  const { skillResults, profile } = input.records;
  const skills = sortSkillsByPriority({ skillResults, placementScores: profile.placementScores });
  const lessons = input.catalogue.lessons.filter(
    (lesson) => lesson.level === input.level && matchesWorkSettings(lesson.settings, input),
  );
  return selectItem(lessons, input, {
    // The weakest skill outranks a new lesson in another skill until its own lessons are mastered.
    isCovered: (lesson) => isMastered(lesson, input),
    getPriority: (lesson) => [skills.indexOf(lesson.skill)],
  });
}

function selectVocabSet(input: PlanInput, scenario: ScenarioTexts | undefined) {
  const vocabSets = input.catalogue.vocabSets.filter((vocabSet) =>
    matchesWorkSettings(vocabSet.settings, input),
  );
  const countSharedTerms = createSharedTermCounter(scenario?.nodes ?? []);
  return selectItem(vocabSets, input, {
    isCovered: (vocabSet) => isSetInReview(vocabSet, input),
    getPriority: (vocabSet) => [
      Number(isSetInReview(vocabSet, input)),
      getLevelDistance(vocabSet, input),
      -countSharedTerms(vocabSet.items),
    ],
  });
}

function isSetInReview(vocabSet: { items: { id: string }[] }, { records }: PlanInput): boolean {
  return vocabSet.items.every((item) => item.id in records.cards);
}

/** Deterministic for one `input`, so two offline phones with the same records agree. */
export function generateDailyPlan(input: PlanInput): DailyPlan {
  const { records, date, now } = input;
  const cards = Object.values(records.cards);
  const scenario = selectScenario(input);
  const lesson = selectLesson(input);
  const vocabSet = selectVocabSet(input, scenario);
  const tasks: Task[] = [];

  if (scenario) tasks.push({ type: 'roleplay', refId: scenario.id });
  if (selectDueCards(cards, now, date).length > 0) tasks.push({ type: 'review', refId: null });
  if (lesson) tasks.push({ type: 'lesson', refId: lesson.id });
  if (vocabSet) {
    const needsNewCards =
      !isSetInReview(vocabSet, input) && cards.every((card) => card.state !== 'new');
    if (needsNewCards || tasks.length < MIN_TASK_COUNT) {
      tasks.push({ type: 'vocabulary', refId: vocabSet.id });
    }
  }
  if (Object.values(records.drills).some((drill) => isDrillDue(drill, date))) {
    tasks.push({ type: 'drill', refId: null });
  }
  return { date, tasks };
}
