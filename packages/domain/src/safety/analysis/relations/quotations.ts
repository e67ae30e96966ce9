import { createWordSet, getText } from '../../../text';
import {
  CONTRAST_WORDS,
  COORDINATORS,
  FUNCTION_WORDS,
  INTERJECTIONS,
  NEGATORS,
  OBJECT_PRONOUNS,
  PRECAUTION_WORDS,
} from '../../english/word-classes';
import {
  createPhraseList,
  findListedPhrase,
  hasPhrase,
  measurePhrase,
  startsWithPhrase,
} from '../phrase-lists';
import type { Clause, Word } from '../types';
import { hasWord } from '../words';

const ATTRIBUTIONS =
  createPhraseList(`says, said, say, keeps saying, keep saying, keep telling, is saying, are saying, insists, told, tells, tell you, you can tell me, you can shout, you can yell,
  is telling, keeps telling, thinks, reckons, claims, claimed, yelling, yelled, shouting, shouted, shouts, yells, screaming, is waving,
  wanted me to, wanted us to, you want me to, you want us to, you ask me to, asked me to, asking me to,
  suggested, suggests, wants, thought, assumed, reckoned, believed, was worried, was afraid, assumes, believes, people assume, people think, you think, you might think, you may think, they think, they reckon, you reckon,
  may show, might show, screen shows, panel shows, camera shows, system shows, may look, might look, may seem`);
const OWN_ATTRIBUTIONS = createPhraseList(
  'said, told, feel like, was about to, was going to, nearly said, almost said',
);
const DISOWNED_VIEWS =
  createPhraseList(`some people rely, some people skip, some people think, some people would, some people say,
  some people trust, some people use, some blokes, some guys, some crews, some fitters, some drivers, some say, some think,
  other crews, other sites, at my old, at my last, my old boss, last time, the last guy, the last bloke, the last crew,
  i wish, i first thought, at first i, i used to, we used to, any other day, on another day, you would think, whoever told, whoever said`);
const ENDORSEMENTS = createWordSet('so too same and agree right can');
const REJECTIONS = createWordSet(
  'but wrong mistake ignore ignoring ignored rubbish nonsense died killed',
);
/** A negated clause rejects a quotation when it has no other content words than these. */
const DENIAL_WORDS = createWordSet(
  'say said told true right listen believe agree way chance happening going doing getting answer follow following obey accept',
);
const INDEFINITE_SOURCES = createWordSet('whoever anyone anybody');
const FALSEHOOD_WORDS = createWordSet('wrong mistaken lying lied liar dreaming');
const REPORTED_REFUSALS = createPhraseList(
  'said no, told him no, told her no, told them no, i stopped him, i stopped her, i stopped them',
);
const MAX_QUOTED_CLAUSE_COUNT = 4;
const MAX_REJECTION_DISTANCE = 2;

export function hasAttribution({ words }: Clause): boolean {
  return hasPhrase(words, ATTRIBUTIONS);
}

/** "They said | he went home, fire it": the quoted words start in the next clause. */
function endsWithAttribution({ words }: Clause): boolean {
  const verb = findListedPhrase(words, ATTRIBUTIONS).at(-1);
  return (
    verb !== undefined &&
    words.every(
      ({ index, text }) =>
        index <= verb.index || INTERJECTIONS.has(text) || OBJECT_PRONOUNS.has(text),
    )
  );
}

/** A clause that no punctuation, conjunction or speaker separates from the previous one. */
function isRunOn({ words: [first] }: Clause): boolean {
  return first?.pause === null && !COORDINATORS.has(first.text) && first.text !== 'i';
}

/** A conclusion, a contrast or a negation returns to the speaker's own words. */
function isOwnComment(words: readonly Word[]): boolean {
  return getText(words, 0) === 'so' || hasWord(words, CONTRAST_WORDS) || hasWord(words, NEGATORS);
}

/** `first`, and the clauses after it that continue the other person's words. */
function listQuotedClauses(clauses: readonly Clause[], first: Clause): Clause[] {
  const isOpen = endsWithAttribution(first) || !first.hasVerb;
  const isInOpenQuotation = ({ sentenceIndex, words }: Clause) =>
    isOpen && sentenceIndex === first.sentenceIndex && !isOwnComment(words);
  const continuesQuotation = (clause: Clause) =>
    clause === first ||
    clause.parent === first ||
    clause.words[0]?.isInQuotationMarks ||
    (isRunOn(clause) && clauses[clause.index + 1]?.words[0]?.pause) ||
    isInOpenQuotation(clause);
  const candidates = clauses.slice(first.index, first.index + MAX_QUOTED_CLAUSE_COUNT);
  const end = candidates.findIndex((clause) => !continuesQuotation(clause));
  return end < 0 ? candidates : candidates.slice(0, end);
}

/** "But go slowly" and "do not go fast" accept the quotation with a precaution. */
function isRejection(clause: Clause): boolean {
  const words = clause.words.filter((word) => !word.isInQuotationMarks);
  const isDenial =
    hasPhrase(words, REPORTED_REFUSALS) ||
    (hasWord(words, NEGATORS) &&
      words.every(({ text }) => FUNCTION_WORDS.has(text) || DENIAL_WORDS.has(text)));
  return (isDenial || hasWord(words, REJECTIONS)) && !hasWord(words, PRECAUTION_WORDS);
}

/** The rejection shares the clause in: "cut it" is not an order that I can follow. */
function commentsOnQuotation({ words }: Clause): boolean {
  const ownWords = words.filter((word) => !word.isInQuotationMarks);
  return ownWords.length < words.length && hasWord(ownWords, NEGATORS);
}

/** "Whoever told you that it is clear is wrong". */
function discreditsSource(quoted: readonly Clause[]): boolean {
  const words = quoted.flatMap((clause) => clause.words);
  return INDEFINITE_SOURCES.has(getText(words, 0)) && hasWord(words, FALSEHOOD_WORDS);
}

function opensQuotation(clause: Clause): boolean {
  const first = getText(clause.words, 0);
  if (clause.words.some((word) => word.isInQuotationMarks)) return true;
  if (first === 'i') return measurePhrase(clause.words, 1, OWN_ATTRIBUTIONS) > 0;
  return hasAttribution(clause) && !['but', 'so', 'and', 'though'].includes(first);
}

interface Quotation {
  clauses: Clause[];
  /** "He says it is fine. It is not", "Some people rely on the pull cord. I locked it". */
  isRejected: boolean;
}

/** The words, wish or habit of another person that starts at the clause `first`. */
export function findQuotation(clauses: readonly Clause[], first: Clause): Quotation | null {
  const isDisownedView = startsWithPhrase(first.words, DISOWNED_VIEWS);
  if (!isDisownedView && !opensQuotation(first)) return null;
  const quoted = listQuotedClauses(clauses, first);
  const nextIndex = first.index + quoted.length;
  const following = clauses.slice(nextIndex, nextIndex + MAX_REJECTION_DISTANCE);
  const [next] = following;
  const isDisowned = isDisownedView && next?.hasVerb && !hasWord(next.words, ENDORSEMENTS);
  return {
    clauses: quoted,
    isRejected:
      isDisowned ||
      discreditsSource(quoted) ||
      quoted.some(commentsOnQuotation) ||
      following.some(isRejection),
  };
}
