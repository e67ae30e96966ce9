import { buildPlacementAttempt } from './result';

/** `countsByLevel` maps a level to its counts of correct and wrong answers. */
function buildAttempt(countsByLevel, { skill = 'grammar', speechScore = null } = {}) {
  const responses = Object.entries(countsByLevel).flatMap(([level, [correctCount, wrongCount]]) =>
    Array.from({ length: correctCount + wrongCount }, (_, index) => ({
      level,
      skill,
      correct: index < correctCount,
    })),
  );
  return buildPlacementAttempt({ responses, speechScore });
}

describe('level', () => {
  it.each([
    ['exactly 60% qualifies', { B1: [5, 0], B2: [3, 2] }, 'B2'],
    ['less than 60% does not qualify', { B1: [5, 0], B2: [4, 3] }, 'B1'],
    ['a failed lower band is ignored', { B1: [1, 3], B2: [4, 0] }, 'B2'],
    ['no qualifying band gives A1', { B1: [0, 1], A1: [1, 9] }, 'A1'],
  ])('%s', (_description, countsByLevel, expected) => {
    expect(buildAttempt(countsByLevel).resultLevel).toBe(expected);
  });
});

describe('skill scores', () => {
  it.each([
    [{ A1: [5, 0], A2: [0, 5] }, 20],
    [{ B2: [5, 0], C1: [0, 5] }, 80],
  ])('weights 50%% accuracy in %j as %i', (countsByLevel, expected) => {
    expect(buildAttempt(countsByLevel).skillScores.grammar).toBe(expected);
  });

  it('gives no points for wrong answers in a high band', () => {
    expect(buildAttempt({ C1: [0, 5] }).skillScores.grammar).toBe(0);
  });

  it('does not assess a skill without items', () => {
    expect(buildAttempt({ B1: [1, 0] }).skillScores.listening).toBeNull();
  });

  it('weights the speech score by the band of its item', () => {
    const attempt = buildAttempt({ B1: [1, 0] }, { skill: 'speaking', speechScore: 90 });
    expect(attempt.skillScores.speaking).toBe(54);
  });
});
