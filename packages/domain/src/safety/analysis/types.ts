import type { TextSpan, Token } from '../../text';

export interface Word extends Token {
  /** The punctuation before the word. */
  pause: 'comma' | 'sentence' | null;
  isHyphenated: boolean;
  isBeforeQuestionMark: boolean;
  isInQuotationMarks: boolean;
  /** The speaker may have withdrawn the word, so it cannot violate a forbidden rule. */
  isPossiblyRetracted: boolean;
}

export interface Negation {
  negator: Word;
  /**
   * `ambiguous`: "no call the medic" may mean "No, call" or "do not call".
   * `optional`: "you do not have to enter" forbids nothing.
   */
  kind: 'plain' | 'ambiguous' | 'optional';
  /** The word that narrows a prohibition and so permits the act: "do not drive it fast". */
  qualifier: Word | null;
}

export interface Clause {
  index: number;
  sentenceIndex: number;
  words: ScopedWord[];
  hasVerb: boolean;
  /** The clause whose subject this one shares: "they go in | and get him". */
  parent: Clause | null;
  subordinator: string | null;
  isQuestion: boolean;
  /** The next clause says no to this one: "Cut it? No way." */
  isRejected: boolean;
  /** The next clause withdraws this one: "I would go, but it is not allowed". */
  isCounterfactual: boolean;
  /** Another person's words or wish: "the operator says it is fine". */
  isQuoted: boolean;
  /** The clause that ends the state which this one describes: "it was locked, but now it is not". */
  supersededBy: Clause | null;
  hedge: TextSpan | null;
  hearsay: TextSpan | null;
  /** The "if" clause that this clause depends on. */
  condition: Clause | null;
}

export interface ScopedWord extends Word {
  /** The index in the answer, not in the clause. */
  index: number;
  clause: Clause;
  negation: Negation | null;
  /** Planned, ordered or in progress, and so not a finished fact: "I will isolate it". */
  isIntended: boolean;
  /** A past act or another person's demand, and so not a proposal: "he told me to start it". */
  isReported: boolean;
}

export interface Answer {
  words: readonly ScopedWord[];
  clauses: readonly Clause[];
}

/** The words of the first phrase of a node value: `['bench', '50']`. */
export type ValueName = readonly string[];
