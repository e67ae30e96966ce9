import { createWordSet, getText, isNumber } from '../../../text';
import { findObject, findSubject } from '../../analysis/clauses/participants';
import type { ScopedWord } from '../../analysis/types';
import { hasWord } from '../../analysis/words';
import { collectReferences, collectWords } from '../../pattern/definitions';
import { listPhrases, selectLines, type Pattern } from '../../pattern/parse-pattern';
import type { MatchContext } from '../match-context';
import { collectMatchedWords, type Match } from '../match-phrase';

/** The speaker, and abstract nouns, which name no other participant. */
const NEUTRAL_WORDS =
  createWordSet(`i we you it moment minute minutes second hour hours quarter time while shift
  day night morning bit lot little muscle inch way same plan action thing procedure rule rules option intention decision
  instruction problem issue reason status situation truth answer priority job best safest idea step rest`);
const OTHER_WORDS = createWordSet('other others wrong next');

/** Returns a test of whether the subject and the object of a match are in the `about` lines. */
export function createTopicTest(
  pattern: Pattern,
  context: MatchContext,
): (match: Match) => boolean {
  const phrases = listPhrases(selectLines(pattern, 'about'));
  if (phrases.length === 0) return () => true;
  const topicWords = collectMatchedWords(phrases, context);
  const values = collectReferences(phrases, context.resolve).filter(({ kind }) => kind === 'value');
  const valueTexts = collectWords([values], context.resolve);
  const isValueNumbered = [...valueTexts].some(isNumber);

  /** "Conveyor 3", where a value is "conveyor 2". */
  function hasOtherNumber(nouns: readonly ScopedWord[]): boolean {
    return nouns.some(
      ({ text }, index) =>
        isNumber(text) && !valueTexts.has(text) && valueTexts.has(getText(nouns, index - 1)),
    );
  }

  function isTopic(nouns: readonly ScopedWord[], heads: readonly ScopedWord[]): boolean {
    if (nouns.length === 0) return true;
    if (hasWord(nouns, OTHER_WORDS) || (isValueNumbered && hasOtherNumber(nouns))) return false;
    return heads.some(
      (word) => topicWords.has(word) || NEUTRAL_WORDS.has(word.text) || isNumber(word.text),
    );
  }

  return (match) => {
    const subject = match.slice(0, 1).flatMap(findSubject);
    // Without punctuation the end of an object is unknown, so any of its words may be the head.
    const object = match.slice(-1).flatMap(findObject);
    return isTopic(subject, subject.slice(-1)) && isTopic(object, object);
  };
}
