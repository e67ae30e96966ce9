import { createWordSet, getSeparator, getText, normalizeTranscript, type Token } from '../text';
import { listLanguageErrorSpans, type LanguageRule } from './language-errors';

const PUNCTUATION = /[.,;:!?\n–—]/;
const SENTENCE_END = /[.;!?\n]/;
const NEGATORS = createWordSet('no not never nobody nothing none without neither nor');
const CONJUNCTIONS = createWordSet('and or but so because then');
/** A phrase that ends with one of these is incomplete. */
const OPEN_ENDED_WORDS = createWordSet(`a an the my your his our their i we he she they am is are
  was were has have will can must of to in for from with at by into until if when where that and or but so
  because then`);

interface Word extends Token {
  isNegated: boolean;
  startsSentence: boolean;
}

function listWords(text: string): Word[] {
  const tokens = normalizeTranscript(text);
  let isNegated = false;
  return tokens.map((token, index) => {
    const separator = getSeparator(text, tokens, index);
    isNegated =
      !PUNCTUATION.test(separator) && (isNegated || NEGATORS.has(getText(tokens, index - 1)));
    return { ...token, isNegated, startsSentence: SENTENCE_END.test(separator) };
  });
}

/** A key holds the text and its polarity: "start" differs from the "start" of "do not start". */
function joinKeys(words: readonly Word[]): string {
  return ` ${words.map(({ text, isNegated }) => (isNegated ? `!${text}` : text)).join(' ')} `;
}

/** Returns a test of whether one of `referenceTexts` has the given words in a row. */
function createReferenceTest(referenceTexts: readonly string[]) {
  const references = referenceTexts.map((text) => joinKeys(listWords(text)));
  return (words: readonly Word[]) => references.some((keys) => keys.includes(joinKeys(words)));
}

function trimRun(run: readonly Word[]): readonly Word[] {
  // Without its negator, the "is hurt" of "nobody is hurt" says the opposite.
  if (run[0]?.isNegated || CONJUNCTIONS.has(getText(run, 0))) return trimRun(run.slice(1));
  return OPEN_ENDED_WORDS.has(run.at(-1)?.text ?? '') ? trimRun(run.slice(0, -1)) : run;
}

/** Whether one of `referenceTexts` has all of `quote`, with the same polarity. */
export function isQuotable(quote: string, referenceTexts: readonly string[]): boolean {
  return createReferenceTest(referenceTexts)(listWords(quote));
}

/**
 * The parts of `transcript` that Maintain may quote, longest first. A safety check can miss an
 * unsafe remark, so a phrase stops where the learner's wording leaves that of `referenceTexts`.
 */
export function listQuotablePhrases({
  transcript,
  referenceTexts,
  languageRules,
}: {
  transcript: string;
  referenceTexts: readonly string[];
  languageRules: readonly LanguageRule[];
}): string[] {
  const errorSpans = listLanguageErrorSpans(transcript, languageRules);
  const isInError = (word: Word) =>
    errorSpans.some(({ start, end }) => word.start >= start && word.end <= end);
  const isInReference = createReferenceTest(referenceTexts);

  const runs: Word[][] = [];
  for (const word of listWords(transcript)) {
    const run = runs.at(-1);
    if (isInError(word) || !isInReference([word])) runs.push([]);
    else if (run && !word.startsSentence && isInReference([...run, word])) run.push(word);
    else runs.push([word]);
  }
  return runs
    .map(trimRun)
    .filter((run) => run.length > 0)
    .map((run) => transcript.slice(run[0]?.start, run.at(-1)?.end))
    .sort((first, second) => second.length - first.length);
}
