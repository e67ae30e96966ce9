import { findTextLengthError, MAX_FREE_TEXT_LENGTH, type TextLengthError } from '../common';
import type { Question } from './question';

const MAX_GAP_ANSWER_LENGTH = 80;

export function getMaxAnswerLength({ type }: Question): number {
  return type === 'gap' ? MAX_GAP_ANSWER_LENGTH : MAX_FREE_TEXT_LENGTH;
}

export function findAnswerLengthError(question: Question, answer: string): TextLengthError | null {
  return findTextLengthError(answer, getMaxAnswerLength(question));
}
