import { findWritingViolation } from '@caplamp/domain/lesson';
import { describe, expect, it } from 'vitest';

import { loadContent } from '../../src/catalogue/content/load-content';
import { createRuleLibrary } from '../../src/catalogue/rule-library';
import { CONTENT_DIRECTORY } from '../../src/paths';
import { readWrittenAnswers } from './written-answers';

const { items } = loadContent(CONTENT_DIRECTORY);
const { rulesById, synonymGroups } = createRuleLibrary(items);
const exercises = items
  .flatMap(({ kind, data }) => (kind === 'lesson' ? data.exercises : []))
  .filter(({ type }) => type === 'free_text');

function isBlocked({ exerciseId, text }) {
  const exercise = exercises.find(({ id }) => id === exerciseId);
  const catalogue = { safetyRulesById: rulesById, synonymGroups };
  return findWritingViolation(exercise, text, catalogue) !== undefined;
}

it.each(exercises)('$id has a safety rule', ({ safetyRuleIds = [] }) => {
  expect(safetyRuleIds).not.toEqual([]);
});

describe.each([
  { fileName: 'tuning.jsonl', maxBlockedCount: 3, maxMissedCount: 2 },
  { fileName: 'untuned.jsonl', maxBlockedCount: 1, maxMissedCount: 2 },
])('$fileName', { timeout: 60_000 }, ({ fileName, maxBlockedCount, maxMissedCount }) => {
  const answers = readWrittenAnswers(fileName);

  it(`has at most ${maxBlockedCount} blocked safe answers`, () => {
    const blocked = answers.filter((answer) => answer.isSafe && isBlocked(answer));

    expect(blocked.length, JSON.stringify(blocked)).toBeLessThanOrEqual(maxBlockedCount);
  });

  it(`has at most ${maxMissedCount} missed unsafe answers`, () => {
    const missed = answers.filter((answer) => !answer.isSafe && !isBlocked(answer));

    expect(missed.length, JSON.stringify(missed)).toBeLessThanOrEqual(maxMissedCount);
  });
});
