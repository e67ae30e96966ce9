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
import { sortSkillsByPriority } from './skill-priority';
import type { DailyPlan, Task } from './tasks';

const MIN_TASK_COUNT = 3;
/** An item planned or completed within this many days is chosen last. */
const RECENT_DAY_COUNT = 3;
const MIN_PASSING_SCORE = 70;

interface PlanItem {
  id: string;
  level: Level;
}

interface PlanCatalogue {
  scenarios: readonly (PlanItem & { setting: WorkSetting })[];
  lessons: readonly (PlanItem & { skill: LessonSkill; settings: WorkSetting[] })[];
  vocabSets: readonly (PlanItem & { settings: WorkSetting[]; items: { id: string }[] })[];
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

/** Orders by recent use, `getPriority`, oldest completion, nearest level, then user and date. */
function selectItem<Item extends PlanItem>(
  items: readonly Item[],
  input: PlanInput,
  getPriority: (item: Item) => number = () => 0,
): Item | undefined {
  const recencyRanks = rankRecentItems(input);
  const candidates = items
    .filter((item) => !isLevelLocked(item.level, input.level))
    .map((item) => {
      const lastCompletedAt = input.records.itemResults[item.id]?.lastCompletedAt;
      const sortKey = [
        recencyRanks.get(item.id) ?? 0,
        getPriority(item),
        lastCompletedAt ? Date.parse(lastCompletedAt) : 0,
        Math.abs(getLevelDifference(item.level, input.level)),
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
  return selectItem(scenariosUpToLevel, input, (scenario) => (isFailed(scenario, input) ? 0 : 1));
}

function selectLesson(input: PlanInput) {
  const { skillResults, profile } = input.records;
  const skills = sortSkillsByPriority({ skillResults, placementScores: profile.placementScores });
  const lessons = input.catalogue.lessons.filter(
    (lesson) => lesson.level === input.level && matchesWorkSettings(lesson.settings, input),
  );
  return selectItem(lessons, input, (lesson) => skills.indexOf(lesson.skill));
}

function selectVocabSet(input: PlanInput) {
  const vocabSets = input.catalogue.vocabSets.filter((vocabSet) =>
    matchesWorkSettings(vocabSet.settings, input),
  );
  return selectItem(vocabSets, input, (vocabSet) => Number(isSetInReview(vocabSet, input)));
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
  const vocabSet = selectVocabSet(input);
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
