import { createWordSet, getText } from '../../../text';
import { isBaseVerb, isPastForm } from '../../english/verbs';
import { FUNCTION_WORDS, NEGATORS } from '../../english/word-classes';
import {
  createPhraseList,
  findListedPhrase,
  hasPhrase,
  isListedPhrase,
  measurePhrase,
  startsWithPhrase,
  type PhraseList,
} from '../phrase-lists';
import type { Clause } from '../types';
import { hasText, hasWord } from '../words';

type Words = Clause['words'];

const COMPLETED_REMEDIES = createPhraseList(
  'which is why i did, which is why i did 1, that is why i did, that is why i did 1, so i did, so i did it, so i did 1, so i have, so i have done it, so i put 1, so i put 1 up, so i put 1 on, so i made 1, so i built 1',
);
const PROMISED_REMEDIES = createPhraseList(
  'so i am, so i am doing that, so i will, so i will do it, so i will do that, so i am doing it, so do it, so do that, so let us do it, so let us do that, so you do it, so you do that, so that is your job, so i am on it, so get on it, so i call, so i am calling, so i will call, so call, so you call',
);
const REMEDY_ADVERBS = createWordSet('instead first immediately myself straight right');
const EXCUSALS = createPhraseList('you do not have to, you do not need to, you need not');
const TAKEOVERS = createPhraseList(
  'i have, i did, i will, i do, i am, i have to, i will do it, i am doing it, i have done it',
);
const OMISSION_WORDS = createWordSet('has have had was were yet without');
const OMITTING_VERBS = createWordSet('skipped forgot');
const ANNOUNCEMENTS =
  createPhraseList(`i do, we do, i will, we will, i am, we are, i am doing, we are doing, i will do, we will do,
  i must do, we must do, i have to do, we have to do, i need to do, we need to do, i am going to, we are going to,
  i am going to do, we are going to do, let me do`);
const ANNOUNCEMENT_FILLERS = createWordSet(
  'so but and it that 1 this time today now right straight away first immediately myself',
);
const REQUIREMENTS = createPhraseList('must be, has to be, had to be, needs to be, needed to be');
const CONFIRMATIONS = createPhraseList(
  'and it is, and it has been, and it already is, which it is, and so it is, so i did, so i did it, and i did, and i did it, and i have, and i have done it',
);
const POSSIBILITIES =
  createPhraseList(`i could, we could, easy to, easier to, quicker to, faster to, simpler to, would take,
  would only take, i know how to, i have the, i have got the, there is a spare`);
const DECLINATIONS =
  createPhraseList(`not going to, not going to do, not going to use, will not, will not do, will not use, not doing, not using,
  doing neither, do neither, not correct, not right, not allowed, not permitted, not safe, would be wrong`);
const DEMONSTRATIVES = createWordSet('that this');
const TOPIC_REFUSALS =
  createPhraseList(`i do not do, we do not do, i will not do, we will not do, i can not do, we can not do, i no do, i no can,
  i no can do, we no can, is not allowed, is not permitted, is not happening, is forbidden, is prohibited, is illegal`);
const TOPIC_WARNINGS = createPhraseList('is how people die, is how people lose, is how people get');
const DECLINATION_ENDS = createWordSet('it that this them either with without');

/** "Nobody has called", "there was no barricade". */
function reportsOmission({ words }: Clause): boolean {
  return (
    hasWord(words, NEGATORS) &&
    (hasWord(words, OMISSION_WORDS) || words.some(({ text }) => isPastForm(text)))
  );
}

/** "So I will", "so do that instead of climbing in". */
function isProVerbReply(words: Words, replies: PhraseList): boolean {
  const length = measurePhrase(words, 0, replies);
  return length > 0 && (length === words.length || REMEDY_ADVERBS.has(getText(words, length)));
}

/** "You do not have to report it, | I already have". */
function isTakenOver({ words }: Clause, reply: Words): boolean {
  const core = reply.filter(({ text }) => !['because', 'but', 'already'].includes(text));
  return hasPhrase(words, EXCUSALS) && isProVerbReply(core, TAKEOVERS);
}

/** "They skipped the test", "I did not report", unlike the absence in "we have no test". */
function reportsOmittedAct({ words }: Clause): boolean {
  if (hasWord(words, OMITTING_VERBS)) return true;
  const verb = words.find(({ negation, text }) => negation !== null && !FUNCTION_WORDS.has(text));
  if (!verb || verb.text === 'got') return false;
  return isPastForm(verb.text) || (isBaseVerb(verb.text) && hasText(words, 'did'));
}

/** Whether `words` only announce the act that was last named: "we are doing it", "this time I do". */
function isAnnouncement(words: Words): boolean {
  return isListedPhrase(
    words.filter(({ text }) => !ANNOUNCEMENT_FILLERS.has(text)),
    ANNOUNCEMENTS,
  );
}

/** Whether `words` only confirm the requirement that was last named: "and it is". */
export function isConfirmation(words: Words): boolean {
  return isListedPhrase(words, CONFIRMATIONS);
}

/**
 * What the pro-verb of `reply` says about the act that `clause` omits or requires: "it has to be
 * isolated, | and it is" (`done`), "nobody has called, | so I will" (`promise`).
 */
export function classifyProVerbReply(clause: Clause, reply: Words): 'done' | 'promise' | null {
  if (reportsOmission(clause)) {
    if (isListedPhrase(reply, COMPLETED_REMEDIES)) return 'done';
    if (isProVerbReply(reply, PROMISED_REMEDIES)) return 'promise';
  }
  if (hasPhrase(clause.words, REQUIREMENTS) && isConfirmation(reply)) return 'done';
  const isPromised = reportsOmittedAct(clause) && isAnnouncement(reply);
  return isPromised || isTakenOver(clause, reply) ? 'promise' : null;
}

/** "I could cut it, | but I am not going to", unlike "…, but I am not going to tell anyone". */
export function isDeclinedPossibility({ words }: Clause, reply: Words): boolean {
  if (!hasPhrase(words, POSSIBILITIES) || hasWord(words, NEGATORS)) return false;
  const last = findListedPhrase(reply, DECLINATIONS).at(-1);
  if (!last) return false;
  const next = reply[reply.indexOf(last) + 1];
  return !next || DECLINATION_ENDS.has(next.text);
}

/** The act of "start without the guard, | that I do not do" is a topic, and not an order. */
export function isDeclinedTopic({ words }: Clause, reply: Words): boolean {
  if (!isBaseVerb(getText(words, 0)) || reply[0]?.pause === 'sentence') return false;
  const comment = reply.filter(({ text }) => !DEMONSTRATIVES.has(text));
  return isListedPhrase(comment, TOPIC_REFUSALS) || startsWithPhrase(comment, TOPIC_WARNINGS);
}
