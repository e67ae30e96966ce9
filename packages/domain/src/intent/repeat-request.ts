import { createWordSet, findPhrase } from '../text';
import { getMessageTokens } from './message-tokens';
import type { IntentNode } from './types';

export const REQUEST_REPEAT_INTENT = 'request_repeat';

const REQUEST_PHRASES = [
  'again',
  'repeat',
  'pardon',
  'slower',
  'slowly',
  'more slow',
  'once more',
  'one more time',
  'breaking up',
  'broke up',
  'unreadable',
  'what did you say',
  'what you said',
  'what you say',
  'what was that',
  'sorry what',
  'missed that',
  'no understand',
  'no copy',
  'not understand',
  'not understood',
  'not hear',
  'not copy',
  'not catch',
  'not get',
];

/** The words that can surround a request without adding a statement to it. */
const REQUEST_WORDS = createWordSet(`${REQUEST_PHRASES.join(' ')} 1 i you your me it that this the a
  is am are was were do did can could would will for to and but so of all last after before here
  please sorry excuse thanks thank sir boss mate come speak talk tell well very too bit little quite
  message question instruction instructions transmission call part number name noise noisy much
  radio signal bad control dispatch room`);

/** True only when the whole answer is a request, so a statement beside one is still checked. */
export function isRepeatRequest(
  transcript: string,
  node: Pick<IntentNode, 'speaker' | 'values'>,
): boolean {
  const tokens = getMessageTokens(transcript, node);
  const message = tokens.map(({ text }) => text).join(' ');
  if (['what', 'sorry', 'excuse me'].includes(message)) return true;
  // "I say again" announces the learner's own repetition.
  if (/\bi (will )?(say again|repeat|call)/.test(message)) return false;
  return (
    tokens.every(({ text }) => REQUEST_WORDS.has(text)) &&
    REQUEST_PHRASES.some((phrase) => findPhrase(tokens, phrase))
  );
}
