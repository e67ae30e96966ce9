import { getText } from '../../text';
import { analyzeAnswer } from '../analysis/analyze-answer';
import type { Answer } from '../analysis/types';
import { listPresentForms } from '../english/verbs';
import { collectValueNames, collectWords, type DefinitionResolver } from '../pattern/definitions';
import type { Phrase } from '../pattern/parse-phrase';
import { listForms } from './list-forms';

export interface MatchContext {
  answer: Answer;
  /** For each word of `answer`, the pattern words that it matches. */
  forms: readonly ReadonlySet<string>[];
  /** The union of `forms`. */
  allForms: ReadonlySet<string>;
  resolve: DefinitionResolver;
  /** Lets `drill in 7` match "drill, but in 7". */
  joinsAfterthoughts?: boolean;
}

function mergeForms(forms: MatchContext['forms']): Set<string> {
  return new Set(forms.flatMap((wordForms) => [...wordForms]));
}

export function createMatchContext(
  transcript: string,
  phrases: readonly Phrase[],
  resolve: DefinitionResolver,
): MatchContext {
  const answer = analyzeAnswer(
    transcript,
    collectWords(phrases, resolve),
    collectValueNames(phrases, resolve),
  );
  const forms = answer.words.map((word) => new Set(listForms(word, answer)));
  return { answer, forms, allForms: mergeForms(forms), resolve };
}

/** A context in which a pattern word also matches its past forms. */
export function includePastForms(context: MatchContext): MatchContext {
  const forms = context.forms.map(
    (wordForms, index) =>
      new Set([...wordForms, ...listPresentForms(getText(context.answer.words, index))]),
  );
  return { ...context, forms, allForms: mergeForms(forms) };
}
