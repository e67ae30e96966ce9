import { getText, normalizeTranscript, type Token } from '../text';
import type { IntentNode } from './types';

const CLOSINGS = ['over', 'over out', 'over and out'];

function removePhrase(tokens: readonly Token[], phrase: string): Token[] {
  const words = normalizeTranscript(phrase).map(({ text }) => text);
  let phraseEndIndex = 0;
  return tokens.filter((_, index) => {
    if (words.every((word, offset) => getText(tokens, index + offset) === word)) {
      phraseEndIndex = index + words.length;
    }
    return index >= phraseEndIndex;
  });
}

/** Removes both call signs and the closing "over", which on-topic and off-topic calls share. */
export function getMessageTokens(
  transcript: string,
  node: Pick<IntentNode, 'speaker' | 'values'>,
): Token[] {
  const callSigns = [...(node.values.call_sign ?? []), ...node.speaker.split(',')];
  const tokens = callSigns.reduce(removePhrase, normalizeTranscript(transcript));
  const words = tokens.map(({ text }) => text);
  const overIndex = words.lastIndexOf('over');
  return CLOSINGS.includes(words.slice(overIndex).join(' ')) ? tokens.slice(0, overIndex) : tokens;
}
