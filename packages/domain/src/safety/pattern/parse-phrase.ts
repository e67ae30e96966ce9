import { normalizeTranscript } from '../../text';
import { memoizeParser } from './memoize-parser';

export type Reference =
  { kind: 'group'; name: string } | { kind: 'value'; name: string; isOptional: boolean };

export type PhraseElement =
  | Reference
  | { kind: 'word'; text: string }
  | { kind: 'gap' }
  | { kind: 'choice'; options: Phrase[] };

export type Phrase = readonly PhraseElement[];

const GAP = '...';
const CLOCK_TIME = /^(\d\d?):(\d\d)$/;
const GROUP_REFERENCE = /^\[([\w.-]+)\]$/;
const VALUE_REFERENCE = /^\{([\w.-]+)(\??)\}$/;

const parseWords = memoizeParser((text): Phrase =>
  normalizeTranscript(text).map((token) => ({ kind: 'word', text: token.text })),
);

function listTimeSpellings(hour: number, minutes: string): string[] {
  const clockHour = hour % 12 || 12;
  const spellings = [hour, clockHour].flatMap((value) => [
    `${value}:${minutes}`,
    `${value}${minutes}`,
  ]);
  return minutes === '00'
    ? [
        ...spellings,
        `${clockHour} ${hour < 12 ? 'am' : 'pm'}`,
        `${hour} hours`,
        ...['at', 'until', 'by'].map((word) => `${word} ${clockHour}`),
      ]
    : [
        ...spellings,
        `${60 - Number(minutes)} to ${(clockHour % 12) + 1}`,
        `${clockHour} and ${minutes}`,
        `${hour} and ${minutes}`,
        `${hour} hours ${minutes}`,
        ...(minutes === '30' ? [`half ${clockHour}`, `${clockHour} and half`] : []),
      ];
}

function splitOptions(item: string): string[] {
  const optional = /^\((.+)\)$/.exec(item)?.[1];
  return optional ? [...optional.split('/'), ''] : item.split('/');
}

const parseItem = memoizeParser((item): Phrase => {
  if (item === GAP) return [{ kind: 'gap' }];
  const options = splitOptions(item);
  if (options.length > 1) return [{ kind: 'choice', options: options.map(parseItem) }];
  const [, groupName] = GROUP_REFERENCE.exec(item) ?? [];
  if (groupName) return [{ kind: 'group', name: groupName }];
  const [, valueName, questionMark] = VALUE_REFERENCE.exec(item) ?? [];
  if (valueName) return [{ kind: 'value', name: valueName, isOptional: questionMark === '?' }];
  const [, hour, minutes] = CLOCK_TIME.exec(item) ?? [];
  if (!minutes) return parseWords(item);
  return [{ kind: 'choice', options: listTimeSpellings(Number(hour), minutes).map(parseWords) }];
});

export function parsePhrase(source: string): Phrase {
  // Consecutive plain words are normalized together, because "twenty two" is one token.
  return source
    .split(/(\S*[[{(/:]\S*|\.\.\.)/)
    .flatMap((part, index) => (index % 2 === 0 ? parseWords(part) : parseItem(part)));
}

/** A description of each malformed item of `source`. */
export function findPhraseErrors(source: string): string[] {
  const items = source.trim().split(/\s+/);
  const errors = items
    .filter(
      (item) =>
        splitOptions(item).some(
          (option) =>
            /[[\]{}()|*\\^$]/.test(option) &&
            !GROUP_REFERENCE.test(option) &&
            !VALUE_REFERENCE.test(option),
        ) || /^\/|\/\/|\/$/.test(item),
    )
    .map((item) => `Malformed item "${item}" in "${source}"`);
  if (items[0] === GAP || items.at(-1) === GAP)
    errors.push(`"${GAP}" must be between two items in "${source}"`);
  if (parsePhrase(source).length === 0) errors.push(`Phrase "${source}" has no words`);
  return errors;
}
