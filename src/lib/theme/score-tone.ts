import type { Tone } from './tones';

const MIN_GOOD_SCORE = 70;

/** A low score is amber, never red: red is reserved for safety errors and wrong answers. */
export function getScoreTone(score: number): Tone {
  return score >= MIN_GOOD_SCORE ? 'success' : 'warning';
}
