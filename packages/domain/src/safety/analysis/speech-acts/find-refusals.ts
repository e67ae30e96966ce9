import { createWordSet, getText } from '../../../text';
import { isBaseVerb } from '../../english/verbs';
import { MODALS, NEGATORS } from '../../english/word-classes';
import { createPhraseList, findListedPhrase, hasPhrase, measurePhrase } from '../phrase-lists';
import { isSuspendedHabit } from '../relations/counterfactuals';
import { isReplyPosition } from '../scopes/negators';
import type { Answer, Clause, ScopedWord } from '../types';
import { getLastText, hasWord, isPunctuated } from '../words';
import { AGREEMENTS } from './find-agreement';

const REFUSALS = createPhraseList(`nope, nah, negative, no way, no chance, not a chance, no can do,
  absolutely not, definitely not, certainly not, of course not, not happening, not going to happen,
  i refuse, we refuse, still refuse, absolutely refuse, flatly refuse, simply refuse, i decline, to decline, must decline, to refuse, must refuse, refusing, not on my watch, not on your life, forget it, forget that, answer is no, say no, out of the question, not acceptable,
  not allowed, not permitted, not possible, no possible, no is possible, impossible, is prohibited, is forbidden, not authorised, not authorized,
  against the rules, against the procedure, against procedure, not do that, not do it, not do this, no do that, no do it, no do this, not doing that, not doing it,
  not comfortable, not willing, not prepared to, not have the authority, not have authority, no authority, not worth, not an option, not risk, not risking, not take that risk, not take the risk, not taking that risk, not qualified, not trained, not agree, not accept, not allow, not approve, not think so, rather not, afraid not, not a good idea, bad idea,
  not something, not have permission, not my call, not my decision, not in a million years, not on your nelly, no deal, no dice, not good enough, negativo, permission denied, request denied, non starter, over my dead body, nothing doing, not an order i,
  withholding permission, count me out, leave me out, want no part, have no part, not having it, not having that, in your dreams, dream on, no such luck`);
const DENIED_REFUSALS = createPhraseList(
  'not refusing, not going to refuse, not say no, not impossible, not out of the question',
);
/** These refuse only at the end of a clause: "I cannot" does, "I cannot find him" does not. */
const CLAUSE_FINAL_REFUSALS =
  createPhraseList(`can not, no can, will not, i would not, must not, may not, should not, not yet, no yet, not now, not today,
  never, do not, better not, not going to, i am not, we are not, not you, not me, not us, not before, said no, so no, but no, a no, is no, answers no, still no,
  hard no, firm no, big no, flat no, definite no, clear no,
  can not follow, will not follow, not obey, can not do, will not do, am not doing, can not give, will not give, will not take, will not make, will not cross`);
/** A verbless "not" before one of these sets a condition: "not without a permit", "not on my shift". */
const CONDITION_WORDS = createWordSet(
  'with without like on in for before until while unless at yet',
);
/** "No" before one of these states an absence, and is not a reply followed by a name. */
const ABSENT_THINGS = createWordSet(`1 need harm danger risk issue issues problems reason time point
  pressure sweat rush drama stress worry doubt people person personnel trouble bother`);
/** "Not … until" refuses, unless it negates one of these. */
const WAITING_VERBS = createWordSet('wait waiting hold holding stop stopping worry need bother');
const DECLINING_FRAMES = createPhraseList(
  'i will not, we will not, i can not, we can not, i am not, we are not, you can not, you are not',
);
/** Negating one of these states an inability, or declines the safe act. */
const NON_DECLINED_VERBS =
  createWordSet(`find see hear smell feel read reach remember believe understand sure certain
  confirm tell report reporting mention fit fitting fix check checking test delay delaying refuse refusing`);

function isPlainNo(clause: Clause, word: ScopedWord, hasPunctuation: boolean): boolean {
  const offset = clause.words.indexOf(word);
  if (word.text !== 'no' || !isReplyPosition(clause.words, offset)) return false;
  if (measurePhrase(clause.words, offset, AGREEMENTS) > 0) return false;
  const next = clause.words[offset + 1];
  if (next?.negation?.kind !== 'plain') return true;
  const isBeforeStatement = clause.words.length === 2 || isBaseVerb(getText(clause.words, 2));
  return word.index === 0 && isBeforeStatement && !hasPunctuation && !ABSENT_THINGS.has(next.text);
}

/** "I will not sign it", "we are not clearing that": the pronoun stands for what was proposed. */
function isDeclining(words: readonly ScopedWord[]): boolean {
  const verbIndex = measurePhrase(words, 0, DECLINING_FRAMES);
  const verb = getText(words, verbIndex);
  return (
    verbIndex > 0 &&
    ['it', 'that', 'this'].includes(getText(words, verbIndex + 1)) &&
    !words[verbIndex]?.negation?.qualifier &&
    !WAITING_VERBS.has(verb) &&
    !NON_DECLINED_VERBS.has(verb)
  );
}

function findClauseRefusal(
  clause: Clause,
  next: Clause | undefined,
  hasPunctuation: boolean,
): ScopedWord[] {
  if (isSuspendedHabit(clause)) return [];
  const { words } = clause;
  const no = words.find((word) => isPlainNo(clause, word, hasPunctuation));
  if (no && !clause.isQuestion) return [no];
  if (clause.isQuestion || clause.hedge || clause.subordinator) return [];
  const core = getText(words, 0) === 'but' ? words.slice(1) : words;
  const isConditionalRefusal =
    core.length === 1 ? next?.subordinator : CONDITION_WORDS.has(getText(core, 1));
  if (getText(core, 0) === 'not' && isConditionalRefusal) return core;
  if (hasPhrase(core, DENIED_REFUSALS)) return [];
  const negator = core.find(({ text }) => NEGATORS.has(text));
  if (negator && next?.subordinator === 'until' && !hasWord(core, WAITING_VERBS)) return [negator];
  if (isDeclining(core)) return core;
  const isElliptical = MODALS.has(getLastText(core));
  if (isElliptical && NEGATORS.has(getText(core, 0))) return core;
  const finalIndex = words.findIndex(
    (_, index) => index + measurePhrase(words, index, CLAUSE_FINAL_REFUSALS) === words.length,
  );
  return finalIndex < 0 ? findListedPhrase(words, REFUSALS) : words.slice(finalIndex);
}

/** Each phrase with which `answer` refuses what the prompt proposed. */
export function findRefusals({ clauses, words }: Answer): ScopedWord[][] {
  const hasPunctuation = isPunctuated(words);
  return clauses
    .map((clause) => findClauseRefusal(clause, clauses[clause.index + 1], hasPunctuation))
    .filter((refusal) => refusal.length > 0);
}
