import { createWordSet, getText, isNumber } from '../../../text';
import { COORDINATORS, DETERMINERS } from '../../english/word-classes';
import type { Word } from '../types';
import { getLastText } from '../words';

const COPULAS = createWordSet('is are');
const POLARITY_WORDS = createWordSet('not yet still');
const MAX_SUBJECT_LENGTH = 4;

interface CopularClause {
  subject: Word[];
  isNegated: boolean;
  predicate: Word[];
}

function parseCopularClause(clause: readonly Word[]): CopularClause | null {
  const words = clause.filter(({ text }, index) => index > 0 || !COORDINATORS.has(text));
  const copulaIndex = words.findIndex(({ text }) => COPULAS.has(text));
  if (copulaIndex < 1 || copulaIndex > MAX_SUBJECT_LENGTH) return null;
  return {
    subject: words.slice(0, copulaIndex),
    isNegated: getText(words, copulaIndex + 1) === 'not',
    predicate: words.slice(copulaIndex + 1).filter(({ text }) => !POLARITY_WORDS.has(text)),
  };
}

/** A pronoun has the referent of the previous subject, so it contrasts nothing. */
function isNounSubject(subject: readonly Word[]): boolean {
  return (
    (subject.length > 1 && DETERMINERS.has(getText(subject, 0))) || isNumber(getLastText(subject))
  );
}

/** The predicate of `previous` that `clause` omits. Its words get the span of the last word of `clause`. */
function findOmittedPredicate(clause: readonly Word[], previous: readonly Word[]): Word[] {
  const [elliptical, antecedent] = [parseCopularClause(clause), parseCopularClause(previous)];
  const last = clause.at(-1);
  if (!elliptical || !antecedent || !last || last.isBeforeQuestionMark) return [];
  const isContrast =
    elliptical.predicate.length === 0 &&
    elliptical.isNegated !== antecedent.isNegated &&
    isNounSubject(elliptical.subject);
  return isContrast ? antecedent.predicate.map(({ text }) => ({ ...last, text })) : [];
}

/** Repeats the predicate that a contrast omits: "the cab is not on fire, | the engine is". */
export function expandEllipses(clauses: readonly Word[][]): Word[][] {
  return clauses.map((clause, index) => [
    ...clause,
    ...findOmittedPredicate(clause, clauses[index - 1] ?? []),
  ]);
}
