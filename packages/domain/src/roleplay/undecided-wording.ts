import { memoizeByObject } from '../common';
import { findUndecidedSpan } from '../safety';
import { normalizeTranscript, type TextSpan } from '../text';
import { getNodeRules, type AnswerNode, type RuleContent } from './content';
import type { Attempt } from './state';

/** A screen asks for every attempt of the conversation on each render. */
const getSpanCache = memoizeByObject(() => new WeakMap<Attempt, TextSpan | null>());

function normalizeText(text: string): string {
  return normalizeTranscript(text)
    .map((token) => token.text)
    .join(' ');
}

function isAuthoredAnswer({ modelPhrase, branches }: AnswerNode, transcript: string): boolean {
  const authoredAnswers = [modelPhrase, ...branches.flatMap(({ examples }) => examples)];
  return authoredAnswers.map(normalizeText).includes(normalizeText(transcript));
}

/** The words of an accepted answer that the wording check can call neither safe nor unsafe. */
export function findUndecidedWording(
  content: RuleContent,
  node: AnswerNode,
  attempt: Attempt,
): TextSpan | null {
  if (attempt.outcome !== 'accepted') return null;
  const cache = getSpanCache(content);
  if (!cache.has(attempt)) {
    const span = findUndecidedSpan(attempt.transcript, getNodeRules(content, node));
    cache.set(attempt, span && !isAuthoredAnswer(node, attempt.transcript) ? span : null);
  }
  return cache.get(attempt) ?? null;
}
