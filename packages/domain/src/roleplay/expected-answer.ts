import { scoreAgainstAnswerKey, type AnswerKey } from '../scoring';
import { findPhrase, normalizeTranscript, type Token } from '../text';
import { getBranch, type AnswerNode } from './content';

type ExpectedAnswer = Pick<AnswerNode, 'modelPhrase' | 'answerKey'>;

/** Where an example says "has not tagged out", the negation also states the fact `tagged`. */
function includeNegatedPhrases(answerKey: AnswerKey, exampleTokens: readonly Token[]): AnswerKey {
  const facts = answerKey.facts.map((phrases) => [
    ...phrases,
    ...phrases
      .map((phrase) => `not ${phrase}`)
      .filter((phrase) => findPhrase(exampleTokens, phrase)),
  ]);
  return { ...answerKey, facts };
}

/**
 * A node's model phrase and key terms describe its default branch. A learner who chose another
 * branch is compared with that branch's examples.
 */
export function getExpectedAnswer(node: AnswerNode, intent: string | null): ExpectedAnswer {
  const branch = getBranch(node, intent);
  const transcript = branch.examples.join('\n');
  const tokens = normalizeTranscript(transcript);
  const answerKey = includeNegatedPhrases(node.answerKey, tokens);
  if (branch === getBranch(node, null)) return { modelPhrase: node.modelPhrase, answerKey };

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
