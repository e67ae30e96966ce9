import { memoizeParser } from './memoize-parser';
import { parsePhrase, type Phrase } from './parse-phrase';

/** The label before a line's colon. A line without a label is `stated`. */
const LINE_KINDS = [
  'stated',
  'done',
  'negated',
  'action',
  'delegated',
  'alone',
  'any order',
  'asked',
  'mention',
  'anywhere',
  'ending',
  'other than',
  'answer',
  'side action',
  'reservation',
  'safe option',
  'about',
  'unit',
  'incomplete',
  'except',
  'unless',
  'unless after',
  'unless by',
  'wording',
] as const;
export type LineKind = (typeof LINE_KINDS)[number];

/** A line of one of these kinds changes how other lines match, and is not a match itself. */
export const MODIFIER_KINDS: readonly LineKind[] = [
  'except',
  'unless',
  'unless after',
  'unless by',
  'incomplete',
  'side action',
  'reservation',
  'safe option',
  'about',
  'unit',
  'wording',
];

export interface SourceLine {
  label: string;
  /** The parts of the line between "+" signs. */
  parts: string[];
}

export interface PatternLine {
  kind: LineKind;
  source: string;
  /** Each phrase must occur, in any order. */
  phrases: Phrase[];
}

export type Pattern = readonly PatternLine[];

export function splitLines(source: string): SourceLine[] {
  return source
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => {
      const [, label = 'stated', body = line] = /^([a-z ]+):(.*)$/.exec(line) ?? [];
      return { label, parts: body.split(' + ').map((part) => part.trim()) };
    });
}

export function findLineKind(label: string): LineKind | undefined {
  return LINE_KINDS.find((kind) => kind === label);
}

/** Lines with an unknown label are dropped here and reported by `validatePattern`. */
export const parsePattern = memoizeParser((source): Pattern =>
  splitLines(source).flatMap(({ label, parts }) => {
    const kind = findLineKind(label);
    return kind ? [{ kind, source: parts.join(' + '), phrases: parts.map(parsePhrase) }] : [];
  }),
);

export function listPhrases(pattern: Pattern): Phrase[] {
  return pattern.flatMap((line) => line.phrases);
}

export function selectLines(pattern: Pattern, kind: LineKind): Pattern {
  return pattern.filter((line) => line.kind === kind);
}
