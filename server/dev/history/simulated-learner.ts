import assert from 'node:assert/strict';

import type { LocalDate, Timestamp } from '@caplamp/domain/common';
import { isDrillDue } from '@caplamp/domain/drill';
import { applyOperations, createEmptyRecords } from '@caplamp/domain/learner';
import { generateDailyPlan, type Task } from '@caplamp/domain/plan';
import { getById } from '@caplamp/domain/roleplay';
import { selectDueCards, type Grade, type SrsCard } from '@caplamp/domain/srs';

import { MINUTE_MS } from '../../src/clock';
import type { SyncOperation } from '../../src/routes/sync/schemas/operations';
import type { CompletedSession } from '../../src/sync/record-keys';
import type { Course } from './course';
import { SeededRandom } from './seeded-random';
import {
  simulateLesson,
  simulatePlacement,
  simulateRolePlay,
  type SessionContext,
} from './simulate-sessions';

type OperationInput<Operation = SyncOperation> = Operation extends unknown
  ? Omit<Operation, 'id' | 'occurredAt' | 'localDate'>
  : never;

interface StudyDay {
  date: LocalDate;
  startedAt: Timestamp;
  isOnline: boolean;
  /** The count of blocked answers in the day's role-play. */
  blockCount: number;
}

const SESSION_DURATION_MS = 5 * MINUTE_MS;
const GRADE_DISTRIBUTION: Grade[] = [
  'again',
  'hard',
  'easy',
  'easy',
  ...Array<Grade>(8).fill('good'),
];

export class SimulatedLearner {
  readonly operations: SyncOperation[] = [];
  private records = createEmptyRecords();
  private readonly random: SeededRandom;
  private readonly rolePlayCache = new Map<string, CompletedSession>();
  private now: Timestamp = '';

  constructor(
    private readonly course: Course,
    private readonly seed: string,
    private readonly timeZone: string,
  ) {
    this.random = new SeededRandom(seed);
  }

  /** Completes the plan of `day`, after Onboarding and placement on the first day. */
  completeDay(day: StudyDay): void {
    this.now = day.startedAt;
    if (this.operations.length === 0) this.completeOnboarding(day);

    const { course: catalogue, seed: userId, records, now } = this;
    const { level } = records.profile;
    assert(level);
    const plan = generateDailyPlan({ userId, level, date: day.date, now, records, catalogue });
    this.recordOperations(day, [{ type: 'save_plan', ...plan }]);

    // Free text that is written offline gets its feedback from the server after the sync.
    const tasks = day.isOnline ? plan.tasks : [...plan.tasks, this.selectWritingTask()];
    for (const task of tasks) {
      this.recordOperations(day, [...this.performTask(day, task), { type: 'complete_task', task }]);
    }
  }

  private completeOnboarding(day: StudyDay): void {
    this.recordOperations(day, [
      {
        type: 'update_profile',
        changes: {
          displayName: 'Marta',
          settings: ['open_pit', 'underground', 'plant'],
          timezone: this.timeZone,
        },
      },
      { type: 'finish_placement', attempt: simulatePlacement(this.startSession(day)) },
    ]);
  }

  private selectWritingTask(): Task {
    const lessons = this.course.lessons.filter(
      ({ level, exercises }) =>
        level === this.records.profile.level && exercises.some(({ type }) => type === 'free_text'),
    );
    return { type: 'lesson', refId: this.random.selectItem(lessons).id };
  }

  private performTask(day: StudyDay, task: Task): OperationInput[] {
    const { course, records } = this;
    const refId = task.refId ?? '';
    switch (task.type) {
      case 'roleplay':
        return [this.completeRolePlay(day, refId)];
      case 'lesson': {
        const result = simulateLesson(this.startSession(day), getById(course.lessons, refId));
        return [{ type: 'complete_session', ...result }];
      }
      case 'vocabulary': {
        const vocabItemIds = getById(course.vocabSets, refId).items.map(({ id }) => id);
        return [{ type: 'add_cards', vocabItemIds }];
      }
      case 'review':
        return selectDueCards(Object.values(records.cards), this.now, day.date).map((card) => ({
          type: 'review_card',
          vocabItemId: card.vocabItemId,
          grade: this.selectGrade(card),
          previousEventId: card.lastEventId,
        }));
      case 'drill':
        return Object.values(records.drills)
          .filter((drill) => isDrillDue(drill, day.date))
          .map(({ nodeId, ruleIds }) => ({
            type: 'answer_drill',
            nodeId,
            violatedRuleIds: this.random.generateBoolean(85) ? [] : ruleIds,
          }));
    }
  }

  /** Safety checks are most of the generator's cost, so a repeated role-play reuses its turns. */
  private completeRolePlay(day: StudyDay, scenarioId: string): OperationInput {
    const context = this.startSession(day);
    const cacheKey = [scenarioId, day.blockCount, day.isOnline].join();
    const result =
      this.rolePlayCache.get(cacheKey) ??
      simulateRolePlay(context, getById(this.course.scenarios, scenarioId), day.blockCount);
    this.rolePlayCache.set(cacheKey, result);

    const { startedAt, endedAt } = context;
    const id = this.random.generateUuid();
    return {
      type: 'complete_session',
      session: { ...result.session, id, startedAt, endedAt },
      scorecard: { ...result.scorecard, id, sessionId: id, createdAt: endedAt },
    };
  }

  /** The learner never recalls the first card, so it becomes suspended. */
  private selectGrade({ vocabItemId }: SrsCard): Grade {
    const [firstCardId] = Object.keys(this.records.cards);
    return vocabItemId === firstCardId ? 'again' : this.random.selectItem(GRADE_DISTRIBUTION);
  }

  private startSession({ isOnline }: StudyDay): SessionContext {
    const startedAt = this.now;
    this.now = new Date(Date.parse(startedAt) + SESSION_DURATION_MS).toISOString();
    return { course: this.course, random: this.random, startedAt, endedAt: this.now, isOnline };
  }

  private recordOperations({ date }: StudyDay, inputs: OperationInput[]): void {
    const operations = inputs.map((input) => ({
      ...input,
      id: this.random.generateUuid(),
      occurredAt: this.now,
      localDate: date,
    }));
    this.operations.push(...operations);
    this.records = applyOperations(this.records, operations);
  }
}
