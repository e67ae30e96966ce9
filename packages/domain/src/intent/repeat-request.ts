import { createWordSet } from '../text';
import { getMessageTokens } from './message-tokens';
import type { IntentNode } from './types';

export const REQUEST_REPEAT_INTENT = 'request_repeat';

const REQUEST_PATTERNS = [
  /^(what|sorry|sorry what|excuse me|(please )?(again|slower|more slowly)( please)?)$/,
  /\b(say|tell|speak|talk)\b.* (again|slow|slower|slowly)\b/,
  /\b(repeat|come again|pardon|unreadable|once more|1 more time|missed that|(breaking|broke) up)\b/,
  /\bwhat (did you say|you say|you said|was that)\b/,
  /\b(no|not) (understand|understood|hear|copy|catch|get that|(speak )?english)\b/,
  /^what (does |do )?(it |that |this |you )?means?$/,
  // A beginner asks in Spanish or Portuguese.
  /\b(no|nao) (te |le )?(entiend|entend|compre+nd|escuch|escut|copi|ouvi|hablo ingles|falo ingles)/,
  /\b(repit[ae]|repete|repetir|otra vez|de nuevo|de novo)\b/,
  /^(por favor )?(habl[ae] |fal[ae] )?((mas|mais) )?(despacio|lento|devagar)( por favor)?$/,
  /^(que|como|perdon|o que)$/,
];

/** "I say again" announces the learner's own repetition. */
const OWN_REPETITION = /\bi (will )?(say|repeat|tell|come|speak|talk)\b/;

/** The words of a request, and those that can surround one without adding a statement. */
const REQUEST_WORDS = createWordSet(`what sorry excuse please again slow slower slowly say said tell
  come speak talk repeat pardon unreadable once 1 more time missed breaking broke up no not
  understand understood hear copy catch get i you your me it that this the a is am are was were do
  did can could would will for to and but so of all last after before here thanks thank sir boss
  mate well very too bit little quite message question instruction instructions transmission part
  number name noise noisy much radio signal bad control dispatch room pls plz plis nao te le entiendo
  entendi entendo comprendo escuche copie ouvi repita repite repete repetir otra vez de nuevo novo
  que como perdon o por favor puede puedes pode nada cambio disculpa desculpa disculpe desculpe
  english mean means does yo eu lo siento bien bem entiende entender comprende comprendi compreendo
  compreendi escucho escutei hablo falo ingles habla hable fala fale mas mais despacio lento devagar`);

/** True only when the whole answer is a request, so a statement beside one is still checked. */
export function isRepeatRequest(
  transcript: string,
  node: Pick<IntentNode, 'speaker' | 'values'>,
): boolean {
  const words = getMessageTokens(transcript, node).map(({ text }) => text);
  const message = words.join(' ');
  return (
    words.every((word) => REQUEST_WORDS.has(word)) &&
    REQUEST_PATTERNS.some((pattern) => pattern.test(message)) &&
    !OWN_REPETITION.test(message)
  );
}
