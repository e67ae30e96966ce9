import { relations } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

import { users } from './schema/accounts';
import * as tables from './schema/learner-records';

export const userRelations = relations(users, ({ one, many }) => ({
  profile: one(tables.profiles, { fields: [users.id], references: [tables.profiles.userId] }),
  reminder: one(tables.reminders),
  streak: one(tables.streaks),
  cards: many(tables.srsCards),
  plans: many(tables.dailyPlans),
  dailyActivity: many(tables.dailyActivity),
  itemResults: many(tables.itemResults),
  skillResults: many(tables.skillResults),
  drills: many(tables.safetyDrills),
  passedRules: many(tables.passedRules),
  scorecards: many(tables.scorecards),
}));

function defineUserRelation(table: PgTable & { userId: AnyPgColumn }) {
  return relations(table, ({ one }) => ({
    user: one(users, { fields: [table.userId], references: [users.id] }),
  }));
}

export const reminderRelations = defineUserRelation(tables.reminders);
export const streakRelations = defineUserRelation(tables.streaks);
export const srsCardRelations = defineUserRelation(tables.srsCards);
export const dailyPlanRelations = defineUserRelation(tables.dailyPlans);
export const dailyActivityRelations = defineUserRelation(tables.dailyActivity);
export const itemResultRelations = defineUserRelation(tables.itemResults);
export const skillResultRelations = defineUserRelation(tables.skillResults);
export const safetyDrillRelations = defineUserRelation(tables.safetyDrills);
export const passedRuleRelations = defineUserRelation(tables.passedRules);
export const scorecardRelations = defineUserRelation(tables.scorecards);

/** Selects a record as the domain and the API define it, without the columns that sync adds. */
export const RECORD_SELECTION = { columns: { userId: false, revision: false } } as const;
