import { listReferenceTexts } from '@caplamp/domain/roleplay';

import type { Rubric } from './language-model';

/** The authored wording that a comment under Maintain may quote. */
export function listRubricTexts({ node, modelAnswer, answerKey }: Rubric): string[] {
  if (node) return listReferenceTexts(node);
  return [modelAnswer ?? '', ...answerKey.facts.flat()];
}
