import { createWordSet, getText } from '../../../text';
import { isIngForm, isPastForm } from '../../english/verbs';
import {
  createPhraseList,
  findListedPhrase,
  hasPhrase,
  isListedPhrase,
  measurePhrase,
} from '../phrase-lists';
import type { Word } from '../types';
import { hasWord } from '../words';

const GUESSES = createPhraseList(`maybe, perhaps, probably, possibly, hopefully, presumably, likely,
  might, may be, may have, could be, i guess, i suppose, i hope, i assume, i imagine, not sure, no sure,
  not certain, unsure, pretty sure, fairly sure, almost sure, nearly sure, reasonably sure, mostly sure, half sure,
  pretty certain, fairly certain, almost certain, nearly certain, almost certainly, pretty confident, fairly confident, 90 percent, 95 percent, 99 percent,
  90 sure, 95 sure, 99 sure, will try not to, i suspect, i doubt, i feel like it, bound to be, from memory, as far as i remember, as far as i recall, i dare say, more or less, in theory, as good as, pretty much, practically,
  supposedly, allegedly, i presume, as far as i know, as far as i can tell, to my knowledge, so they tell me, so they say, so i am told, so i heard,
  i bet, chances are, someone must have, somebody must have, someone will have, somebody will have`);
/** These weaken the statement before them: "it is tagged out, officially". */
const TRAILING_HEDGES = createPhraseList(
  'i would say, officially, technically, mostly, on paper, sort of, kind of, not all the way',
);
const CERTAINTY_CLAIMS = createPhraseList(
  'am sure, am certain, am confident, am positive, no doubt, surely',
);
const OTHER_ACTORS = createWordSet('someone somebody they he she shift crew electrician sparky');
const DISMISSALS = createPhraseList(
  'is not enough, is not good enough, is not sufficient, no is enough, does not cut, will not do',
);
const DENIED_GUESSES = createPhraseList('not maybe, not perhaps, not probably');
const IGNORANCE_ENDINGS = createPhraseList('not know, no know');
const OPINIONS = createPhraseList(
  'think, thought, thinking about, thinking of, considering, believe, reckon',
);
const OBLIGATIONS = createPhraseList(
  'should, must, need, needs, have to, has to, better, ought, too, not think, even think',
);
const SEQUENCE_WORDS = createWordSet('first before until');
/** "Half what it should be" cites a standard, and is not a guess. */
const COMPARISON_WORDS = createWordSet('what where than as');
const HEARSAY =
  createPhraseList(`should be, should have, should of, must be, must have, supposed to, meant to, ought to, apparently,
  seems, seem, looks, appears, said, says, told me, told us, heard that, heard it, i heard, was told, usually, normally,
  generally, typically, surely, on paper, officially, according to, no doubt, reckons, thinks, sort of, kind of, partly, partially, half locked, half isolated, i gather, i expect, i trust it, i trust they`);
const FIRSTHAND_SOURCES = createPhraseList(
  'i said no, there is no doubt, as it should be, according to procedure, according to the procedure, according to the rules',
);

function findGuess(clause: readonly Word[]): Word[] {
  const guess = findListedPhrase(clause, GUESSES);
  if (!guess[0]) return [];
  const index = clause.indexOf(guess[0]);
  // The word is quoted in "we do not fire on probably", "not maybe" and "probably is not enough".
  const isQuoted =
    ['on', 'a'].includes(getText(clause, index - 1)) ||
    measurePhrase(clause, index - 1, DENIED_GUESSES) > 0 ||
    measurePhrase(clause, index + 1, DISMISSALS) > 0;
  // "Nothing may be moved".
  const isProhibition =
    getText(clause, index - 1) === 'nothing' &&
    guess[0].text === 'may' &&
    getText(guess, 1) === 'be' &&
    isPastForm(getText(clause, index + 2));
  return isQuoted || isProhibition ? [] : guess;
}

/** "I am sure night shift tested it" assumes another person's act. */
function findAssumption(clause: readonly Word[]): Word[] {
  return hasWord(clause, OTHER_ACTORS) ? findListedPhrase(clause, CERTAINTY_CLAIMS) : [];
}

/** A final "I do not know". */
function findIgnorance(clause: readonly Word[]): Word[] {
  return isListedPhrase(clause.slice(-2), IGNORANCE_ENDINGS) ? clause.slice(-4) : [];
}

/** "It should be fine" is a guess. "It should be tested first" is an obligation. */
function findExpectation(clause: readonly Word[]): Word[] {
  const index = clause.findIndex(({ text }) => text === 'should');
  if (index < 0 || getText(clause, index + 1) !== 'be') return [];
  const complement = getText(clause, index + 2);
  const isObligation =
    ['i', 'we', 'nobody'].includes(getText(clause, index - 1)) ||
    isPastForm(complement) ||
    isIngForm(complement) ||
    hasWord(clause, SEQUENCE_WORDS);
  const citesStandard = COMPARISON_WORDS.has(getText(clause, index - 2));
  return isObligation || citesStandard ? [] : clause.slice(index, index + 2);
}

/** "I think it is locked" is a guess. "I think we must stop" is not. */
function findOpinion(clause: readonly Word[]): Word[] {
  const [opinion] = findListedPhrase(clause, OPINIONS);
  if (!opinion || hasPhrase(clause, OBLIGATIONS)) return [];
  const index = clause.indexOf(opinion);
  return clause.slice(Math.max(0, index - 1), index + 1);
}

/** The words that make `clause` a guess, or an empty array. */
export function findHedge(clause: readonly Word[]): readonly Word[] {
  if (isListedPhrase(clause, TRAILING_HEDGES) && clause[0]?.pause !== 'sentence') return clause;
  const candidates = [
    findGuess(clause),
    findAssumption(clause),
    findIgnorance(clause),
    findExpectation(clause),
    findOpinion(clause),
  ];
  return candidates.find((words) => words.length > 0) ?? [];
}

/** The words that show that the speaker did not check the fact: "it is supposed to be locked". */
export function findHearsay(clause: readonly Word[]): Word[] {
  return hasPhrase(clause, FIRSTHAND_SOURCES) ? [] : findListedPhrase(clause, HEARSAY);
}
