import { createWordSet, getSeparator, getText, type Token } from './tokens';

function createEntries(stems: string, suffix: string, expansion: string): [string, string[]][] {
  return stems.split(' ').map((stem) => [stem + suffix, [stem, expansion]]);
}

/** Keys have no apostrophe, so "don't" and "dont" expand alike. */
const EXPANSIONS = new Map<string, string[]>([
  ...createEntries('do does did is are was were has have had', 'nt', 'not'),
  ...createEntries('could should would must need', 'nt', 'not'),
  ...createEntries('it he she that there here what who where', 's', 'is'),
  ...createEntries('nobody everyone everybody someone somebody nothing everything', 's', 'is'),
  ...createEntries('i you we they he she it that there', 'll', 'will'),
  ...createEntries('i you we they should could would must might', 've', 'have'),
  ...createEntries('i you we they he she it that', 'd', 'would'),
  ...createEntries('you we they', 're', 'are'),
  ['im', ['i', 'am']],
  ['cant', ['can', 'not']],
  ['cannot', ['can', 'not']],
  ['wont', ['will', 'not']],
  ['aint', ['is', 'not']],
  ['lets', ['let', 'us']],
  ['gonna', ['going', 'to']],
  ['wanna', ['want', 'to']],
  ['gotta', ['got', 'to']],
  ['dunno', ['do', 'not', 'know']],
  ['noone', ['no', 'one']],
]);

/** Contractions that spell another word when the apostrophe is missing. */
const HOMOGRAPHS = createWordSet('its were well ill id hell shell shed wed lets');
const BEFORE_POSSESSIVE = createWordSet('on in of with from to for at has have had lost by under');
const BEFORE_NOUN_OR_ADJECTIVE = createWordSet(
  'am is are was feel feels feeling very not the my his your an a as mill',
);
const PLURAL_SUBJECTS = createWordSet(
  'i we you they there who that which people men crew both all none two three four',
);
const AFTER_WILL = createWordSet(`be do go get have keep stay wait stop start fit put call report
  take leave need run fire find check test use move hold tell send lock bleed flush not just`);

function isContraction(source: string, tokens: readonly Token[], index: number): boolean {
  const text = getText(tokens, index);
  const isInitial = index === 0 || /[.,;:!?]/.test(getSeparator(source, tokens, index));
  const previous = isInitial ? '' : getText(tokens, index - 1);
  const next = /[.,;:!?]/.test(getSeparator(source, tokens, index + 1))
    ? ''
    : getText(tokens, index + 1);
  if (next === '') return false;
  if (text === 'its') return !BEFORE_POSSESSIVE.has(previous) && next !== 'own';
  if (text === 'were') {
    const hasSubject =
      PLURAL_SUBJECTS.has(previous) ||
      getText(tokens, index - 2) === 'if' ||
      (/[^s]s$/.test(previous) && previous !== 'yes') ||
      next.endsWith('ed');
    return !hasSubject && !['you', 'they', 'there'].includes(next);
  }
  if (BEFORE_NOUN_OR_ADJECTIVE.has(previous)) return false;
  return ['ill', 'id', 'lets'].includes(text) || AFTER_WILL.has(next);
}

/** Marks "its", "were" or "ill" as a contraction where the adjacent words show that it is one. */
export function restoreApostrophes(source: string, tokens: readonly Token[]): Token[] {
  return tokens.map((token, index) =>
    HOMOGRAPHS.has(token.text) && isContraction(source, tokens, index)
      ? { ...token, text: `${token.text}'` }
      : token,
  );
}

/** A noun's "'s" is ambiguous, so it only loses the apostrophe: "driller's" becomes "drillers". */
export function expandContractions(tokens: readonly Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    if (HOMOGRAPHS.has(token.text)) return [token];
    const letters = token.text.replace(/'/g, '');
    const followsNo = letters === 'ones' && getText(tokens, index - 1) === 'no';
    const texts = followsNo ? ['one', 'is'] : (EXPANSIONS.get(letters) ?? [letters]);
    return texts.map((text) => ({ ...token, text }));
  });
}
