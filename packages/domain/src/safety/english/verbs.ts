import { createWordSet } from '../../text';

/** Base forms that are rarely nouns, so they can mark an imperative in unpunctuated text. */
export const VERBS =
  createWordSet(`add allow approach arrive ask avoid begin bleed bring call cancel
  carry climb close come confirm continue cut disconnect do drag drive enter evacuate fetch fill find
  finish fix flush follow forget get give go grab hang hold hop ignore inform inspect install isolate
  jump keep leave let lift listen locate look loosen make move notify overtake pass pick press
  proceed pull push put reach refit release relieve remain remove replace restart retreat retrieve
  return rinse rub run say see send shut sit skip speak stand stay steer stop take talk tell tie touch try
  turn undo unlock use verify wait walk warn wash wear withdraw write`);

/** Base forms that are just as often nouns or adjectives. */
export const NOUN_VERBS = createWordSet(`barricade blast block bolt bypass change charge check clean
  clear crack cross delay drain drill drop dump exit fire fit hit hose load lock lower measure mute
  open operate park phone radio raise repair report reset rest reverse roll rope search secure set shoot
  sign silence sleep start switch tag tape test tip watch weld work help head`);

/** Verbs that describe a state or an event, and so propose no action. */
export const STATIVE_VERBS =
  createWordSet(`be have need want like know think understand see hear feel
  mean believe agree appreciate hope seem die kill hurt injure happen fall collapse explode lose
  cost matter count belong show read refuse struggle last`);

const IRREGULAR_PAST_FORMS = new Map(
  `go:went:gone come:came get:got give:gave take:took:taken make:made leave:left tell:told say:said
  see:saw:seen find:found keep:kept hold:held run:ran hang:hung fall:fell stand:stood sit:sat
  send:sent bring:brought drive:drove:driven do:done forget:forgot ring:rang hear:heard write:wrote
  withdraw:withdrew:withdrawn`
    .split(/\s+/)
    .flatMap((entry) => {
      const [base = '', ...pastForms] = entry.split(':');
      return pastForms.map((pastForm): [string, string] => [pastForm, base]);
    }),
);

/** `text`, and the words that it may be the plural, third-person or -ing form of. */
export function listBaseForms(text: string): string[] {
  if (isIngForm(text)) {
    const stem = text.slice(0, -3);
    return [text, stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')];
  }
  if (/.{2}ies$/.test(text)) return [text, `${text.slice(0, -3)}y`];
  if (/(ss|sh|ch|x|o|as)es$/.test(text)) return [text, text.slice(0, -2), text.slice(0, -1)];
  return /.[^s]s$/.test(text) ? [text, text.slice(0, -1)] : [text];
}

/** The words that `text` may be the past form of. */
export function listPresentForms(text: string): string[] {
  const irregularBase = IRREGULAR_PAST_FORMS.get(text);
  if (irregularBase) return [irregularBase];
  if (!isPastForm(text)) return [];
  const stem = text.slice(0, -2);
  return [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1'), stem.replace(/i$/, 'y')];
}

/** The spellings that the regular past form of `text` may have. */
export function listRegularPastForms(text: string): string[] {
  return [`${text}d`, `${text}ed`, `${text}${text.slice(-1)}ed`];
}

export function isBaseVerb(text: string): boolean {
  return VERBS.has(text) || NOUN_VERBS.has(text);
}

export function isPastForm(text: string): boolean {
  return /.{2}[^e]ed$/.test(text) || IRREGULAR_PAST_FORMS.has(text);
}

export function isKnownPastForm(text: string): boolean {
  return (
    IRREGULAR_PAST_FORMS.has(text) ||
    (/[^aeiou]{2}ed$/.test(text) && [text.slice(0, -1), text.slice(0, -2)].some(isBaseVerb))
  );
}

export function isIngForm(text: string): boolean {
  return (
    text.endsWith('ing') &&
    /[aeiouy]/.test(text.slice(0, -3)) &&
    !/thing$|^(morning|during|heading|according)$/.test(text)
  );
}

/** Any form of a verb that is rarely a noun. */
export function isClearVerb(text: string): boolean {
  return (
    isPastForm(text) ||
    isIngForm(text) ||
    listBaseForms(text).some((form) => VERBS.has(form) || STATIVE_VERBS.has(form))
  );
}

export function isPossibleVerb(text: string): boolean {
  return isClearVerb(text) || listBaseForms(text).some((form) => NOUN_VERBS.has(form));
}
