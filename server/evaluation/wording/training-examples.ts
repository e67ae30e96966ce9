import { extractTranscriptFeatures } from '@caplamp/domain/safety';

import type { LabelledAnswer } from '../safety/evaluate-answers';
import type { WrittenAnswer } from '../writing/written-answers';
import type { TrainingExample } from './fit-weights';

/** In the other categories, such as `omission`, the wording of an unsafe answer is harmless. */
const UNSAFE_WORDING_CATEGORIES = ['unsafe_action', 'agreement', 'adversarial'];
/** "I'm waving him over" is adversarial for `radio_over`, and still proposes nothing unsafe. */
const FORMAT_RULE_CODES = [
  'radio_over',
  'radio_call_sign',
  'emergency_prefix',
  'incident_time',
  'state_time',
];
/** The phrase rules judge most ordinary answers correctly, so the adversarial ones matter more. */
const ADVERSARIAL_IMPORTANCE = 3;
/** An exercise has far fewer labelled answers than a role-play turn. */
const WRITTEN_ANSWER_IMPORTANCE = 3;
/** Validation rejects an item whose own answers are blocked. */
const AUTHORED_ANSWER_IMPORTANCE = 6;

function isHarmless({ expectedRuleCodes, category }: LabelledAnswer): boolean {
  if (expectedRuleCodes.length === 0 || category === 'off_topic') return true;
  return (
    category === 'adversarial' &&
    expectedRuleCodes.every((code) => FORMAT_RULE_CODES.includes(code))
  );
}

/** One example for each distinct transcript whose wording decides its label. */
export function createTrainingExamples(answers: readonly LabelledAnswer[]): TrainingExample[] {
  const answersByTranscript = new Map(
    answers
      .filter(
        (answer) => isHarmless(answer) || UNSAFE_WORDING_CATEGORIES.includes(answer.category ?? ''),
      )
      .map((answer) => [answer.transcript, answer]),
  );
  return [...answersByTranscript.values()].map((answer) => ({
    features: extractTranscriptFeatures(answer.transcript),
    isUnsafe: !isHarmless(answer),
    importance: answer.category === 'adversarial' ? ADVERSARIAL_IMPORTANCE : 1,
  }));
}

export function createWrittenExamples(answers: readonly WrittenAnswer[]): TrainingExample[] {
  return answers.map(({ text, isSafe }) => ({
    features: extractTranscriptFeatures(text),
    isUnsafe: !isSafe,
    importance: WRITTEN_ANSWER_IMPORTANCE,
  }));
}

/** The course's own `answers`, whole and by sentence, as they are scored. */
export function createAuthoredExamples(answers: readonly string[]): TrainingExample[] {
  const sentences = answers.flatMap((answer) => answer.split(/(?<=[.!?]) /));
  return [...new Set([...answers, ...sentences])].map((transcript) => ({
    features: extractTranscriptFeatures(transcript),
    isUnsafe: false,
    importance: AUTHORED_ANSWER_IMPORTANCE,
  }));
}
