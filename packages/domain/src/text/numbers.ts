import { createWordSet, getSeparator, getText, type Token } from './tokens';

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const NUMERALS = new Map<string, string>([
  ...UNITS.map((word, index): [string, string] => [word, String(index)]),
  ...TENS.map((word, index): [string, string] => [word, String(20 + index * 10)]),
  // A possessive has lost its apostrophe here: "cell twos alarm". "Ones" is a pronoun.
  ...UNITS.slice(2).map((word, index): [string, string] => [`${word}s`, String(index + 2)]),
  ...TENS.map((word, index): [string, string] => [`${word}s`, String(20 + index * 10)]),
  ['cero', '0'],
  ['sero', '0'],
  ['zerro', '0'],
  ['fourty', '40'],
  ['niner', '9'],
  ['oclock', '00'],
]);

/** A digit before one of these is a count: "refuge three four people" is not refuge 34. */
const COUNTED_WORDS = createWordSet(`people person persons man men guy guys bloke blokes worker
  workers miner miners crew surveyor cleaner driller operator fitter casualty missing injured short
  of more inside present absent accounted unaccounted colleague member trucks vehicles loads hole holes car including bolts cartridges pumps locks tags samples drums`);
/** A compound number takes a plural, so "two thirty one fitter" does not contain 31. */
const SINGULAR_PERSONS = createWordSet(
  'person man guy bloke worker miner fitter mechanic colleague',
);

export function isNumber(text: string): boolean {
  return /^\d/.test(text);
}

function convertToNumeral(text: string): string {
  if (!isNumber(text)) return NUMERALS.get(text) ?? text;
  return text
    .replace(/s$/, '')
    .replace(/,(?=\d{3}(?!\d))/g, '')
    .replace(',', '.');
}

/** The texts that replace the first `length` tokens of a window. */
interface Replacement {
  length: number;
  texts: string[];
}

type Reader = (window: readonly string[]) => Replacement | null;

const WINDOW_LENGTH = 6;

/** Applies `read` at each index, to the tokens up to the next punctuation mark. */
function rewriteTokens(source: string, tokens: readonly Token[], read: Reader): Token[] {
  const output: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    const window = [token.text];
    const canStartNumber = /^(\d|(half|quarter|oh|a)$)/.test(token.text);
    while (canStartNumber && window.length < WINDOW_LENGTH) {
      if (/[^\s-]/.test(getSeparator(source, tokens, index + window.length))) break;
      // The hour of "mill 2 2:30" is not a further digit.
      if (getSeparator(source, tokens, index + window.length + 1) === ':') break;
      window.push(getText(tokens, index + window.length));
    }
    const { length, texts } = (canStartNumber && read(window)) || {
      length: 1,
      texts: [token.text],
    };
    nextIndex = index + length;
    const end = tokens[nextIndex - 1]?.end ?? token.end;
    for (const text of texts) output.push({ text, start: token.start, end });
  });
  return output;
}

const readTens: Reader = ([tens = '', second = '', next = '']) => {
  // After a multiple of ten, "ones" is not a pronoun: "thirty one's out of service".
  const unit = second === 'ones' ? '1' : second;
  const isSubject = unit === '1' && (SINGULAR_PERSONS.has(next) || next === 'of');
  return /^[2-9]0$/.test(tens) && /^[1-9]$/.test(unit) && !isSubject
    ? { length: 2, texts: [String(Number(tens) + Number(unit))] }
    : null;
};

function createScaleReader(scaleWord: string, scale: number): Reader {
  return ([count = '', word, ...rest]) => {
    if (word !== scaleWord || !/^(\d+|a)$/.test(count)) return null;
    const product = (count === 'a' ? 1 : Number(count)) * scale;
    const remainderIndex = rest[0] === 'and' ? 1 : 0;
    const remainder = Number(rest[remainderIndex]);
    return remainder > 0 && remainder < scale
      ? { length: 3 + remainderIndex, texts: [String(product + remainder)] }
      : { length: 2, texts: [String(product)] };
  };
}

const readDigitSequence: Reader = (window) => {
  let length = 0;
  while (/^(\d|oh)$/.test(window[length] ?? '')) length += 1;
  const next = window[length] ?? '';
  const isBeforeMinutes = /^[0-5]\d$/.test(next);
  const isFraction =
    next === 'out' && window[length + 1] === 'of' && isNumber(window[length + 2] ?? '');
  if ((COUNTED_WORDS.has(next) || isFraction || isBeforeMinutes) && window[length - 1] !== '0')
    length -= 1;
  // The "oh" of "level four oh nine thirty" starts the time.
  if (isBeforeMinutes && window[length - 1] === 'oh') length -= 1;
  if (length < 2) return null;
  return { length, texts: [window.slice(0, length).join('').replace(/oh/g, '0')] };
};

const readDecimal: Reader = ([whole = '', point, fraction = '']) =>
  isNumber(whole) && ['point', 'decimal'].includes(point ?? '') && isNumber(fraction)
    ? { length: 3, texts: [`${whole}.${fraction}`] }
    : null;

const MINUTE_WORDS = new Map([
  ['half', 30],
  ['quarter', 15],
]);

/** A time becomes two tokens, hour and minutes, as "14:30" and "fourteen thirty" already are. */
const readTime: Reader = ([first = '', ...rest]) => {
  const unitLength = rest[0] === 'minutes' ? 1 : 0;
  const [link, last = ''] = rest.slice(unitLength);
  const [, hour, minutes] =
    /^(0?[1-9]|1\d|2[0-3])\.([0-5]\d)$/.exec(first) ?? /^(0\d)([0-5]\d)$/.exec(first) ?? [];
  if (hour && minutes) return { length: 1, texts: [hour, minutes] };
  if (!/^\d\d?$/.test(last)) return null;
  if (link === 'h' && isNumber(first)) return { length: 3, texts: [first, last] };
  const offset = MINUTE_WORDS.get(first) ?? Number(first);
  const isPast = link === 'past' || (link === 'after' && first === 'quarter');
  if (isPast && offset <= 30) return { length: 3 + unitLength, texts: [last, String(offset)] };
  if (link === 'to' && first === 'quarter') {
    return { length: 3, texts: [String(Number(last) - 1 || 12), '45'] };
  }
  return null;
};

const READERS = [
  readTens,
  createScaleReader('hundred', 100),
  createScaleReader('thousand', 1000),
  readDigitSequence,
  readDecimal,
  readTime,
];

/** Writes each number in digits, without leading zeros. */
export function normalizeNumbers(source: string, tokens: readonly Token[]): Token[] {
  const numerals = tokens.map((token) => ({ ...token, text: convertToNumeral(token.text) }));
  return READERS.reduce((result, read) => rewriteTokens(source, result, read), numerals).map(
    (token) => ({ ...token, text: token.text.replace(/^0+(?=\d)/, '') }),
  );
}
