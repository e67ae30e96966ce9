import { hashText, type UiLanguage } from '../common';
import { areAnswersEquivalent, normalizeTranscript } from '../text';

/** What a lesson exercise and a placement item have in common. */
export interface Question {
  id: string;
  type: 'choice' | 'gap' | 'audio_choice' | 'free_text';
  prompt: string;
  options: string[] | null;
  answerKey: string | null;
  acceptedAnswers: string[];
  audioText: string | null;
  audioUrl: string | null;
  modelAnswer: string | null;
  expectedFacts: string[][];
  translations?: Record<Exclude<UiLanguage, 'en'>, { prompt?: string }>;
}

const GAP_MARKER = '___';
const TRAILING_HINT_PATTERN = /\s*\(([^()]+)\)$/;
const MIN_COPIED_BIGRAM_RATIO = 0.85;

export function hasTranslatedPrompt({ translations }: Question): boolean {
  return translations?.es.prompt !== undefined && translations.pt.prompt !== undefined;
}

/** Falls back to the English prompt. */
export function getTranslatedPrompt(
  { prompt, translations }: Question,
  language: UiLanguage,
): string {
  return language === 'en' ? prompt : (translations?.[language].prompt ?? prompt);
}

/** A choice prompt can have a gap too. */
export function hasSingleGap(prompt: string): boolean {
  return prompt.split(GAP_MARKER).length === 2;
}

/** "I ___ Marta. (be)" has the prefix "I ", the suffix " Marta." and the hint "be". */
export function parseGapPrompt(prompt: string) {
  const hint = TRAILING_HINT_PATTERN.exec(prompt)?.[1] ?? null;
  const [prefix = '', suffix = ''] = prompt.replace(TRAILING_HINT_PATTERN, '').split(GAP_MARKER);
  return { prefix, suffix, hint };
}

/** Returns only the sentence of `prompt` that has the gap, without quotation marks. */
export function fillGapSentence(prompt: string, answer: string): string {
  const { prefix, suffix } = parseGapPrompt(prompt.replace(/[“”"]/g, ''));
  // A gap at the very end can be the bare reply to the question before it.
  const sentenceStart = suffix === '' ? prefix : prefix.replace(/^.*[.?!]\s+/s, '');
  const sentenceEnd = suffix.replace(/([.?!])\s.*$/s, '$1');
  return sentenceStart + answer.replace(/[.?!]+$/, '') + sentenceEnd;
}

export function listCorrectAnswers({ answerKey, acceptedAnswers }: Question): string[] {
  return answerKey === null ? [] : [answerKey, ...acceptedAnswers];
}

export function isAnswerCorrect(question: Question, answer: string): boolean {
  // Two options can differ in nothing but punctuation or the spelling of a number.
  if (question.type !== 'gap') return answer === question.answerKey;
  return listCorrectAnswers(question).some((key) => areAnswersEquivalent(answer, key));
}

/** The order is stable for one `seed`. */
export function shuffleOptions({ id, options }: Question, seed: string): string[] {
  const getSortKey = (option: string) => hashText(`${option}:${id}:${seed}`);
  return [...(options ?? [])].sort((first, second) => getSortKey(first) - getSortKey(second));
}

function listBigrams(text: string): string[] {
  const words = normalizeTranscript(text).map((token) => token.text);
  return words.slice(1).map((word, index) => `${words[index]} ${word}`);
}

/** A free-text prompt states the expected facts, so a copy of it would pass the answer key. */
export function isPromptCopy(prompt: string, answer: string): boolean {
  const promptBigrams = new Set(listBigrams(prompt));
  const answerBigrams = listBigrams(answer);
  const copiedCount = answerBigrams.filter((bigram) => promptBigrams.has(bigram)).length;
  return copiedCount > 0 && copiedCount / answerBigrams.length >= MIN_COPIED_BIGRAM_RATIO;
}
