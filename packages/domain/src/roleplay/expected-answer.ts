import { scoreAgainstAnswerKey } from '../scoring';
import { findPhrase, normalizeTranscript } from '../text';
import { getBranch, type AnswerNode } from './content';

type ExpectedAnswer = Pick<AnswerNode, 'modelPhrase' | 'answerKey'>;

/**
 * A node's model phrase and key terms describe its default branch. A learner who chose another
 * branch is compared with that branch's examples.
 */
export function getExpectedAnswer(node: AnswerNode, intent: string | null): ExpectedAnswer {
  const branch = getBranch(node, intent);
  if (branch === getBranch(node, null)) return node;

  const { answerKey } = node;
  const transcript = branch.examples.join('\n');
  const tokens = normalizeTranscript(transcript);
  const { usedTerms } = scoreAgainstAnswerKey({ transcript, answerKey, languageRules: [] });
  // A fact's first phrase is the one that the scorecard shows.
  const facts = answerKey.facts.map((phrases) => [
    ...phrases.filter((phrase) => findPhrase(tokens, phrase)),
    ...phrases,
  ]);
  return {
    modelPhrase: branch.examples[0] ?? node.modelPhrase,
    answerKey: { facts, keyTerms: usedTerms },
  };
}
