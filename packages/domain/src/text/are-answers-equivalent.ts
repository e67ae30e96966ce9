import { expandContractions } from './contractions';
import { normalizeNumbers } from './numbers';
import { splitTokens } from './tokens';

/** "'s" expands to "is" and "'d" to "would", but each has a second reading. */
const SECOND_READINGS = new Map([
  ['is', 'has'],
  ['would', 'had'],
]);

function listReadings(text: string): string[][] {
  const tokens = normalizeNumbers(text, expandContractions(splitTokens(text)));
  return tokens.map((token, index) => {
    const isContracted = tokens[index - 1]?.start === token.start;
    const secondReading = isContracted ? SECOND_READINGS.get(token.text) : undefined;
    return secondReading ? [token.text, secondReading] : [token.text];
  });
}

/**
 * Compares an answer with a lesson key, ignoring case, spacing, punctuation, contractions and
 * number spelling. Typos are wrong, and "its" and "were" differ from "it's" and "we're".
 */
export function areAnswersEquivalent(answer: string, key: string): boolean {
  const answerReadings = listReadings(answer);
  const keyReadings = listReadings(key);
  return (
    answerReadings.length > 0 &&
    answerReadings.length === keyReadings.length &&
    answerReadings.every((readings, index) =>
      readings.some((reading) => keyReadings[index]?.includes(reading)),
    )
  );
}
