import type { PatternValues } from '../safety';
import type { AnswerKey } from '../scoring';

/** The fields of a catalogue answer node that the matcher reads. */
export interface IntentNode {
  speaker: string;
  promptText: string;
  situation: string;
  task: string;
  hint: string;
  modelPhrase: string;
  values: PatternValues;
  answerKey: AnswerKey;
  /** The first branch is the default, and the one that `modelPhrase` takes. */
  branches: readonly { intent: string; examples: readonly string[] }[];
}
