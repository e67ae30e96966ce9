import { createWordSet, getText, isNumber } from '../../../text';
import { listBaseForms, listPresentForms } from '../../english/verbs';
import {
  BE_FORMS,
  DETERMINERS,
  INDEFINITE_SUBJECTS,
  OBJECT_PRONOUNS,
} from '../../english/word-classes';
import type { Answer, ScopedWord } from '../types';
import { getNextIndex } from '../words';

const CLOSING_COURTESIES = createWordSet('thanks thank you please mate cheers');
const MAX_CLOSING_LENGTH = 2;
/** A final particle completes one of these: "the shift is nearly over". */
const PARTICLE_HEADS = new Set([
  ...BE_FORMS,
  ...createWordSet(
    'all nearly almost way far not come came walking taking bent leaning moved slumped boiling spilling',
  ),
]);
/** These take a particle after their object: "send the electrician over". */
const SEPARABLE_VERBS = createWordSet(`send bring hand wave call get run knock tip roll flip
  turn pull move look check talk think rush swap change switch`);
const PHRASE_ENDS = createWordSet(
  'to at in on for from with out off now here there back away you first please',
);
/** An object with none of these is radio shorthand: "send paramedic over". */
const OBJECT_OPENERS = new Set([...DETERMINERS, ...INDEFINITE_SUBJECTS, ...OBJECT_PRONOUNS]);
const MAX_OBJECT_LENGTH = 3;

/** One stray comma does not show that the writer would set off a sign-off. "Truck 9, …" does. */
function isConsistentlyPunctuated({ words }: Answer): boolean {
  const numberIndex = words.findIndex(({ text }) => isNumber(text));
  const pauses = words.filter(({ pause, index }) => pause && index > 0);
  return pauses.length > 1 || pauses.some(({ index }) => index <= numberIndex + 2);
}

function isVerbParticle(word: ScopedWord, { words }: Answer): boolean {
  const clauseWords = words[word.index - 1]?.clause.words ?? [];
  const preceding = clauseWords.filter(({ index }) => index < word.index).reverse();
  if (PARTICLE_HEADS.has(getText(preceding, 0))) return true;
  const verbOffset = preceding
    .slice(0, MAX_OBJECT_LENGTH + 1)
    .findIndex(({ text }) =>
      [...listBaseForms(text), ...listPresentForms(text)].some((form) => SEPARABLE_VERBS.has(form)),
    );
  return (
    OBJECT_OPENERS.has(getText(preceding, verbOffset - 1)) &&
    !preceding.slice(0, verbOffset).some(({ text }) => PHRASE_ENDS.has(text))
  );
}

/** Whether `phrase` ends `answer` and is not part of the last sentence's message. */
export function isSignOff(phrase: readonly ScopedWord[], answer: Answer): boolean {
  const [first] = phrase;
  const nextIndex = getNextIndex(phrase);
  if (!first || first.isHyphenated || answer.words.length - nextIndex > MAX_CLOSING_LENGTH)
    return false;
  if (!first.pause && isConsistentlyPunctuated(answer) && isVerbParticle(first, answer))
    return false;
  return answer.words.slice(nextIndex).every((word) => CLOSING_COURTESIES.has(word.text));
}
