import { createWordSet, getText, isNumber } from '../../../text';
import type { Clause, ScopedWord } from '../../analysis/types';
import { hasText, hasWord } from '../../analysis/words';
import { FUNCTION_WORDS } from '../../english/word-classes';
import { collectWords } from '../../pattern/definitions';
import { listPhrases, selectLines, type Pattern } from '../../pattern/parse-pattern';
import type { MatchContext } from '../match-context';
import { collectMatchedWords } from '../match-phrase';

/** A unit after one of these is the subject or the object of its clause. */
const UNIT_INTRODUCERS = createWordSet('but so and take use drive grab start run');
const PRONOUNS = createWordSet('it she her');
/** These extend the clause to the node's own unit: "28 is fine, and so is yours". */
const INCLUSIVE_WORDS = createWordSet('yours this both too');
const MAX_COUNT = 10;

/** A small or round number with no noun is a count or a speed: "2 is fine", "20 is fine". */
function isLikelyQuantity(number: number): boolean {
  return number <= MAX_COUNT || number % 5 === 0;
}

/** Whether `clause` is about a number that is not in `unitTexts`: "28 is fine", "take truck 12". */
function namesOtherUnit({ words }: Clause, unitTexts: ReadonlySet<string>): boolean {
  return words.some(({ text }, index) => {
    if (!isNumber(text) || unitTexts.has(text)) return false;
    const hasNoun = unitTexts.has(getText(words, index - 1));
    const previous = getText(words, index - (hasNoun ? 2 : 1));
    const next = getText(words, index + 1);
    if (hasNoun && getText(words, index - 3) === 'ahead') return true;
    if (previous !== '' && !UNIT_INTRODUCERS.has(previous)) return false;
    const endsName = next === '' ? previous !== '' : FUNCTION_WORDS.has(next);
    return hasNoun || (endsName && !isLikelyQuantity(Number(text)));
  });
}

/** The number in "this is Truck 16", when the words before it are those of the unit. */
function findSpeakerNumber({ words }: Clause, unitTexts: ReadonlySet<string>): string | undefined {
  const [first, second, ...name] = words.map(({ text }) => text);
  const number = name.pop() ?? '';
  const isIntroduction = first === 'this' && second === 'is' && isNumber(number);
  return isIntroduction &&
    name.length > 0 &&
    name.every((text) => unitTexts.has(text) && !isNumber(text))
    ? number
    : undefined;
}

/** The words of each clause that is about another unit than the one in the `unit` lines. */
export function collectOtherUnitWords(
  pattern: Pattern,
  context: MatchContext,
): readonly ScopedWord[] {
  const phrases = listPhrases(selectLines(pattern, 'unit'));
  if (phrases.length === 0) return [];
  const unitTexts = collectWords(phrases, context.resolve);
  if (![...unitTexts].some(isNumber)) return [];
  const unitWords = collectMatchedWords(phrases, context);
  const { clauses } = context.answer;
  const speakerNumber = clauses
    .flatMap((clause) => findSpeakerNumber(clause, unitTexts) ?? [])
    .at(-1);
  if (speakerNumber && !unitTexts.has(speakerNumber)) return context.answer.words;

  function isAboutOtherUnit(clause: Clause): boolean {
    const { index, words } = clause;
    if (words.some((word) => unitWords.has(word)) || hasWord(words, INCLUSIVE_WORDS)) return false;
    if (!hasWord(words, PRONOUNS)) return namesOtherUnit(clause, unitTexts);
    // "Take 28, it is fine", "conveyor 3 is isolated with my lock on it".
    const locatesOwnItem = getText(words, words.length - 2) === 'on' && hasText(words, 'my');
    const previous = clauses[index - 1];
    return (
      (PRONOUNS.has(getText(words, 0)) || locatesOwnItem) &&
      previous?.sentenceIndex === clause.sentenceIndex &&
      namesOtherUnit(previous, unitTexts)
    );
  }

  return clauses.filter(isAboutOtherUnit).flatMap(({ words }) => words);
}
