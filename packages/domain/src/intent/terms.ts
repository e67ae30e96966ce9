import {
  createWordSet,
  getSeparator,
  getStem,
  getText,
  normalizeTranscript,
  type Token,
} from '../text';

/** A content word, reduced to its stem. */
export interface Term {
  stem: string;
  /** True for the first content word after a negator. */
  isNegated: boolean;
  /** Also true for the words after it: "bus" in "I do not want the bus". */
  isInNegationScope: boolean;
}

const NEGATORS = createWordSet('no not never nobody nothing none without neither nor');

const MAX_NEGATION_SCOPE_LENGTH = 3;
const CLAUSE_STARTERS = createWordSet('i we he she they and but so because until before please');

const FUNCTION_WORDS = createWordSet(`a an the this that these those i me my mine we us our you your
  he him his she her it its they them their there here am is are was were be been being do does did
  have has had will would shall should can could may might must to of in on at for from with by as
  into onto about and or but so if because than then also too very just really please any anybody
  anyone anything some what which who when where how why okay ok well sir mate`);

/** `tokens` are a subsequence of the normalized `text`, whose punctuation ends a negation. */
export function extractTerms(
  text: string,
  tokens: readonly Token[] = normalizeTranscript(text),
): Term[] {
  const terms: Term[] = [];
  // The count of further content words that the last negator covers.
  let scopeLength = 0;
  let followsNegator = false;
  tokens.forEach(({ text: word }, index) => {
    if (/[.,;:!?]/.test(getSeparator(text, tokens, index)) || CLAUSE_STARTERS.has(word)) {
      scopeLength = 0;
      followsNegator = false;
    }
    // Normalization writes the pronoun "no one" as "no 1".
    if (FUNCTION_WORDS.has(word) || (followsNegator && word === '1')) return;
    if (NEGATORS.has(word)) {
      // Without punctuation, "no" is often a reply and not a negator, so its scope is short.
      scopeLength =
        word === 'no' && getText(tokens, index + 1) !== 'need' ? 1 : MAX_NEGATION_SCOPE_LENGTH;
      followsNegator = true;
    } else {
      terms.push({
        stem: getStem(word),
        isNegated: followsNegator,
        isInNegationScope: scopeLength > 0,
      });
      scopeLength -= 1;
      followsNegator = false;
    }
  });
  return terms;
}
