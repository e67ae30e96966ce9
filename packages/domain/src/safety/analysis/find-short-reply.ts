import { createWordSet, getText } from '../../text';
import { FUNCTION_WORDS, NEGATORS } from '../english/word-classes';
import type { Clause } from './annotate-scopes';
import { hasWord } from './words';

const REPLY_WORDS = createWordSet('way chance happening going said answer told sure course');
const NEGATIVE_ENDINGS = createWordSet('no not never nope nah negative to way chance happening');
const AFFIRMATIVE_ENDINGS = createWordSet('is are am has have did does yes yeah yep course');
const TRAILING_WORDS = createWordSet('now anymore mate boss sir thanks');
const MAX_CLAUSE_DISTANCE = 3;

/** "Coffee yes, one more load no". */
function endsWithContrastingNo(clauses: readonly Clause[], { index, words }: Clause): boolean {
  const endsWith = (clauseWords: Clause['words'], text: string) =>
    clauseWords.length > 1 && clauseWords.at(-1)?.text === text;
  return (
    endsWith(words, 'no') &&
    [-1, 1].some((step) => endsWith(clauses[index + step]?.words ?? [], 'yes'))
  );
}

/** The elliptical clause that settles `clause`: "Cut it? No way", "It was not, but now it is". */
export function findShortReply(clauses: readonly Clause[], clause: Clause): 'yes' | 'no' | null {
  if (endsWithContrastingNo(clauses, clause)) return 'no';
  const reply = clauses
    .slice(clause.index + 1, clause.index + 1 + MAX_CLAUSE_DISTANCE)
    .find(({ words, subordinator }) => !subordinator && getText(words, 0) !== 'and');
  if (!reply || reply.isQuestion) return null;
  const words = reply.words.filter(({ text }) => !TRAILING_WORDS.has(text));
  if (!words.every(({ text }) => FUNCTION_WORDS.has(text) || REPLY_WORDS.has(text))) return null;
  const lastText = getText(words, words.length - 1);
  if (hasWord(words, NEGATORS) || lastText.startsWith('n'))
    return NEGATIVE_ENDINGS.has(lastText) ? 'no' : null;
  const isUpdate =
    clause.isQuestion || reply.words.some(({ text }) => text === 'now' || text === 'but');
  return isUpdate && AFFIRMATIVE_ENDINGS.has(lastText) ? 'yes' : null;
}
