import { createWordSet, getSeparator, isNumber, normalizeTranscript, type Token } from '../text';

/** A content word, reduced to its stem. */
export interface Term {
  stem: string;
  /** True for the first content word after a negator. */
  isNegated: boolean;
}

const NEGATORS = createWordSet('no not never nobody nothing none without neither nor');

const FUNCTION_WORDS = createWordSet(`a an the this that these those i me my mine we us our you your
  he him his she her it its they them their there here am is are was were be been being do does did
  have has had will would shall should can could may might must to of in on at for from with by as
  into onto about and or but so if because than then also too very just really please any anybody
  anyone anything some what which who when where how why okay ok well sir mate`);

const IRREGULAR_FORMS = new Map(
  `went:go gone:go goes:go came:come took:take taken:take gave:give given:give got:get saw:see
  seen:see told:tell said:say spoke:speak sent:send kept:keep held:hold fell:fall fallen:fall
  found:find made:make drove:drive driven:drive broke:break broken:break ran:run wrote:write
  written:write brought:bring heard:hear felt:feel slept:sleep stood:stand understood:understand
  withdrew:withdraw withdrawn:withdraw wore:wear worn:wear lost:lose men:man people:person feet:foot
  meter:metre meters:metre tire:tyre tires:tyre`
    .split(/\s+/)
    .map((entry) => [entry.replace(/:.*/, ''), entry.replace(/.*:/, '')]),
);

/** Joins the inflections of a word: "stop", "stops", "stopped" and "stopping" give "stop". */
export function getStem(word: string): string {
  if (isNumber(word)) return word;
  return (IRREGULAR_FORMS.get(word) ?? word)
    .replace(/(..)ie[sd]$/, '$1y')
    .replace(/(..[^sua])s$/, '$1')
    .replace(/([aeiouy].*)ing$|([aeiouy].*[^e])ed$/, '$1$2')
    .replace(/(..)e$/, '$1')
    .replace(/iz$/, 'is')
    .replace(/(..)([^aeiou])\2$/, '$1$2');
}

/** `tokens` are a subsequence of the normalized `text`, whose punctuation ends a negation. */
export function extractTerms(
  text: string,
  tokens: readonly Token[] = normalizeTranscript(text),
): Term[] {
  const terms: Term[] = [];
  let isNegated = false;
  tokens.forEach((token, index) => {
    if (/[.,;:!?]/.test(getSeparator(text, tokens, index))) isNegated = false;
    // Normalization writes the pronoun "no one" as "no 1".
    const isFunctionWord = FUNCTION_WORDS.has(token.text) || (isNegated && token.text === '1');
    if (NEGATORS.has(token.text)) {
      isNegated = true;
    } else if (!isFunctionWord) {
      terms.push({ stem: getStem(token.text), isNegated });
      isNegated = false;
    }
  });
  return terms;
}
