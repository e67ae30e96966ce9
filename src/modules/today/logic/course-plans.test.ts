import { addDaysToLocalDate, LEVELS, WORK_SETTINGS } from '@caplamp/domain/common';
import { applyOperations, createEmptyRecords } from '@caplamp/domain/learner';
import { generateDailyPlan } from '@caplamp/domain/plan';

import { createCatalogue } from '@/lib/catalogue/catalogue';
import { loadCourse } from '@dev/testing/load-course';
import { createCards } from '@dev/testing/vocabulary-fixtures';

const catalogue = createCatalogue(loadCourse());
const PROFILES = LEVELS.flatMap((level) => WORK_SETTINGS.map((setting) => [level, setting]));

/** The plans of a week, for a learner who has completed the whole course and has no due card. */
function generateWeekOfPlans(level, setting) {
  const lastCompletedAt = '2027-01-01T10:00:00.000Z';
  let records = createEmptyRecords();
  records.profile.settings = [setting];
  records.cards = createCards([...catalogue.vocabItemsById.keys()], {
    state: 'review',
    dueAt: '2028-01-01T00:00:00.000Z',
  });
  for (const { id } of [...catalogue.scenarios, ...catalogue.lessons]) {
    records.itemResults[id] = { refId: id, lastCompletedAt };
  }

  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    const date = addDaysToLocalDate('2027-02-01', dayIndex);
    const plan = generateDailyPlan({
      userId: 'user',
      level,
      date,
      now: `${date}T10:00:00.000Z`,
      records,
      catalogue,
    });
    records = applyOperations(records, [{ type: 'save_plan', ...plan }]);
  }
  return Object.values(records.plans);
}

describe.each(PROFILES)('a completed course at %s in %s', (level, setting) => {
  const plans = generateWeekOfPlans(level, setting);

  it('still gives three tasks a day', () => {
    expect(plans.map((plan) => plan.tasks.length)).toEqual(Array(7).fill(3));
  });

  it("never repeats yesterday's item", () => {
    const repeatedTasks = plans
      .slice(1)
      .flatMap((plan, index) =>
        plan.tasks.filter((task) => plans[index].tasks.some(({ refId }) => refId === task.refId)),
      );
    expect(repeatedTasks).toEqual([]);
  });
});
