import type { LearnerRecords, RecordChanges } from '@caplamp/domain/learner';

export const NO_CHANGES: RecordChanges = {
  profile: null,
  reminder: null,
  streak: null,
  cards: [],
  plans: [],
  dailyActivity: [],
  itemResults: [],
  skillResults: [],
  drills: [],
  passedRules: [],
  scorecards: [],
};

function diffCollection<Value>(before: Record<string, Value>, after: Record<string, Value>) {
  return Object.entries(after)
    .filter(([key, record]) => record !== before[key])
    .map(([, record]) => record);
}

/** Compares by identity: the domain's reducers replace a record only to change it. */
export function diffRecords(before: LearnerRecords, after: LearnerRecords): RecordChanges {
  return {
    profile: after.profile === before.profile ? null : after.profile,
    reminder: after.reminder === before.reminder ? null : after.reminder,
    streak: after.streak === before.streak ? null : after.streak,
    cards: diffCollection(before.cards, after.cards),
    plans: diffCollection(before.plans, after.plans),
    dailyActivity: diffCollection(before.dailyActivity, after.dailyActivity),
    itemResults: diffCollection(before.itemResults, after.itemResults),
    skillResults: diffCollection(before.skillResults, after.skillResults),
    drills: diffCollection(before.drills, after.drills),
    passedRules: diffCollection(before.passedRules, after.passedRules),
    scorecards: diffCollection(before.scorecards, after.scorecards),
  };
}
