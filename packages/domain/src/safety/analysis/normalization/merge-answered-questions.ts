import { createWordSet, getText } from '../../../text';
import { isBaseVerb } from '../../english/verbs';
import {
  DETERMINERS,
  INTERJECTIONS,
  NEGATORS,
  PARTICIPANT_PRONOUNS,
  SPEAKER_PRONOUNS,
} from '../../english/word-classes';
import { hasVerb } from '../clauses/predicates';
import type { Word } from '../types';
import { getLastText, hasWord } from '../words';
import { replaceSegment, rewriteSegments, type SegmentRewrite } from './segments';

const LOCATIVE_PREPOSITIONS = createWordSet('at in on to into inside outside');
const MOTION_VERBS = createWordSet('go drive head move');
const NON_ANSWERS = new Set([...NEGATORS, ...INTERJECTIONS]);
const MAX_REPLY_LENGTH = 4;

function isNounReply(reply: readonly Word[]): boolean {
  return (
    reply.length <= MAX_REPLY_LENGTH &&
    getText(reply, 0) !== 'over' &&
    !reply.at(-1)?.isBeforeQuestionMark &&
    !hasVerb(reply) &&
    !hasWord(reply, NON_ANSWERS)
  );
}

/** "Where do I hold? Bench 50" becomes "I do hold at bench 50". */
function stateLocation([where, ...question]: readonly Word[], reply: readonly Word[]): Word[] {
  const subject = question.find(({ text }) => SPEAKER_PRONOUNS.has(text));
  const verb = getLastText(question);
  if (where?.text !== 'where' || !subject || !isBaseVerb(verb)) return [];
  const preposition = LOCATIVE_PREPOSITIONS.has(getText(reply, 0))
    ? []
    : [{ ...where, text: MOTION_VERBS.has(verb) ? 'to' : 'at' }];
  return [subject, ...question.filter((word) => word !== subject), ...preposition, ...reply];
}

/** "Who is missing? The driller" becomes "the driller is missing". */
function stateSubject([who, ...predicate]: readonly Word[], reply: readonly Word[]): Word[] {
  const asksForSubject = who?.text === 'who' && !hasWord(predicate, PARTICIPANT_PRONOUNS);
  return asksForSubject && DETERMINERS.has(getText(reply, 0)) ? [...reply, ...predicate] : [];
}

function mergeReply([question, reply]: readonly Word[][]): SegmentRewrite | null {
  if (!question?.at(-1)?.isBeforeQuestionMark || !reply || !isNounReply(reply)) return null;
  const statement = [...stateLocation(question, reply), ...stateSubject(question, reply)].map(
    (word) => ({ ...word, isBeforeQuestionMark: false }),
  );
  return statement.length > 0
    ? { words: replaceSegment(question, statement), segmentCount: 2 }
    : null;
}

/** Turns a "who" or "where" question that the speaker answers with a noun phrase into a statement. */
export function mergeAnsweredQuestions(words: readonly Word[]): Word[] {
  return rewriteSegments(words, mergeReply);
}
