import { getLevelDifference, LEVELS, type Level, type PlacementSkill } from '../common';
import type { PlacementResponse, PlacementState } from './types';

const MIN_BAND_ACCURACY = 0.6;
export const POINTS_PER_BAND = 100 / LEVELS.length;

function calculateAccuracy(responses: readonly PlacementResponse[]): number {
  if (responses.length === 0) return 0;
  return responses.filter(({ correct }) => correct).length / responses.length;
}

function calculateLevel(responses: readonly PlacementResponse[]): Level {
  const passedBands = LEVELS.filter(
    (band) =>
      calculateAccuracy(responses.filter(({ level }) => level === band)) >= MIN_BAND_ACCURACY,
  );
  return passedBands.at(-1) ?? 'A1';
}

/** A correct answer also counts for the easier bands, and a wrong one against the harder bands. */
function isEvidenceForBand({ level, correct }: PlacementResponse, band: Level): boolean {
  const levelDifference = getLevelDifference(level, band);
  return correct ? levelDifference >= 0 : levelDifference <= 0;
}

/** Raw accuracy is no use here: an adaptive test drives it towards 50% at every level. */
function calculateSkillScore(
  responses: readonly PlacementResponse[],
  skill: PlacementSkill,
): number | null {
  const skillResponses = responses.filter((response) => response.skill === skill);
  if (skillResponses.length === 0) return null;
  const bandAccuracies = LEVELS.map((band) =>
    calculateAccuracy(skillResponses.filter((response) => isEvidenceForBand(response, band))),
  );
  return Math.round(bandAccuracies.reduce((sum, accuracy) => sum + accuracy) * POINTS_PER_BAND);
}

function calculateSpeakingScore({ responses, speechScore }: PlacementState): number | null {
  const response = responses.find(({ skill }) => skill === 'speaking');
  if (!response || speechScore === null) return null;
  const bandWeight = (LEVELS.indexOf(response.level) + 1) / LEVELS.length;
  return Math.round(speechScore * bandWeight);
}

export function buildPlacementAttempt(state: PlacementState) {
  const { id, startedAt, responses } = state;
  return {
    id,
    startedAt,
    items: responses.map(({ itemId, answer, correct, skill }) => ({
      itemId,
      answer,
      correct,
      skill,
    })),
    resultLevel: calculateLevel(responses),
    skillScores: {
      vocabulary: calculateSkillScore(responses, 'vocabulary'),
      grammar: calculateSkillScore(responses, 'grammar'),
      listening: calculateSkillScore(responses, 'listening'),
      speaking: calculateSpeakingScore(state),
    },
  };
}
