import { memoizeByObject } from '../common';
import { findUndecidedSpan } from '../safety';
import { getStem, normalizeTranscript, type TextSpan } from '../text';
import { getNodeRules, type AnswerNode, type RuleContent } from './content';
import type { Attempt } from './state';

type AttemptText = Pick<Attempt, 'transcript' | 'outcome'>;

/** A screen asks for every attempt of the conversation on each render. */
const getSpanCache = memoizeByObject(() => new WeakMap<AttemptText, TextSpan | null>());

function listStems(text: string): string[] {
  return normalizeTranscript(text).map((token) => getStem(token.text));
}

function hasOnlyAuthoredWords({ modelPhrase, branches }: AnswerNode, text: string): boolean {
  const authoredAnswers = [modelPhrase, ...branches.flatMap(({ examples }) => examples)];
  const authoredStems = new Set(authoredAnswers.flatMap(listStems));
  return listStems(text).every((stem) => authoredStems.has(stem));
}

/** The words of an accepted answer that the wording check can call neither safe nor unsafe. */
export function findUndecidedWording(
  content: RuleContent,
  node: AnswerNode,
  attempt: AttemptText,
): TextSpan | null {
  if (attempt.outcome !== 'accepted') return null;
  const cache = getSpanCache(content);
  if (!cache.has(attempt)) {
    const span = findUndecidedSpan(attempt.transcript, getNodeRules(content, node));
    cache.set(attempt, span && !hasOnlyAuthoredWords(node, attempt.transcript) ? span : null);
  }
  return cache.get(attempt) ?? null;
}
