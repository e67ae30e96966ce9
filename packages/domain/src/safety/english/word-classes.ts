import { createWordSet } from '../../text';
import { listBaseForms } from './verbs';

export const SPEAKER_PRONOUNS = createWordSet('i we');
export const PARTICIPANT_PRONOUNS = createWordSet('i we you');
export const SUBJECT_PRONOUNS = createWordSet('i we he she they');
export const PERSONAL_PRONOUNS = createWordSet('i we he she they you it');
export const OBJECT_PRONOUNS = createWordSet('it him her them me us');
export const INDEFINITE_SUBJECTS = createWordSet(`there this that nobody nothing none neither
  someone somebody something everyone everybody everything anyone anybody`);
export const DETERMINERS = createWordSet(`the a an my your his her our their its this that these
  those any some another every each both`);

export const BE_FORMS = createWordSet('am is are was were be been being');
export const PAST_BE_FORMS = createWordSet('was were');
export const MODALS = createWordSet('can could will would shall should may might must');
export const AUXILIARIES = new Set([
  ...MODALS,
  ...createWordSet('am is are was were do does did has have had'),
]);

export const PREPOSITIONS = createWordSet(`to for of at with without from about near under into onto
  by during before against between behind beside`);
/** Words that end a phrasal verb ("go in") or start a prepositional phrase ("in the cab"). */
export const PARTICLES = createWordSet(`in on out off up down back away over through around round
  past inside outside along across`);
export const COMPASS_POINTS = createWordSet('north south east west');
export const DIRECTIONS = new Set([
  ...COMPASS_POINTS,
  ...createWordSet('left right inside outside'),
]);
export const ADVERBS = createWordSet(`just still already also really very quite now please only even
  all definitely absolutely certainly actually currently immediately quickly simply fully properly
  completely totally safely always ever first probably maybe gently slowly carefully`);

export const NEGATORS = createWordSet(
  'not no never nobody nothing nowhere none neither nor without hardly barely',
);
export const SUBORDINATORS = createWordSet(
  'if unless except until when whenever once after before while whether provided providing',
);
export const COORDINATORS = createWordSet(
  'and but so because then otherwise although though however',
);
export const CONTRAST_WORDS = createWordSet('but though however although');
export const NEGATIVE_REPLIES = createWordSet('no nope nah negative');
export const INTERJECTIONS = new Set([
  ...NEGATIVE_REPLIES,
  ...createWordSet(`yes yeah yep yup okay alright sorry well oh hey hi hello please thanks mate boss
    sir buddy friend bro chief roger copy`),
]);

/** "No" before one of these is a reply and not a negator: "No Tom, stay there". */
export const FIRST_NAMES = createWordSet(`ali ana anna ben carl carlos dan dave emma greg helen jack
  joe john jose josh juan kate ken kim lee leo luis maria martin mia mick mike nina omar paul pedro
  priya raj rick rosa sam sara sarah steve tom`);

export const FUNCTION_WORDS = new Set(
  [
    PERSONAL_PRONOUNS,
    OBJECT_PRONOUNS,
    INDEFINITE_SUBJECTS,
    DETERMINERS,
    BE_FORMS,
    AUXILIARIES,
    PREPOSITIONS,
    PARTICLES,
    ADVERBS,
    NEGATORS,
    SUBORDINATORS,
    COORDINATORS,
    INTERJECTIONS,
    ['or', 'as', 'than'],
  ].flatMap((words) => [...words]),
);

/** An act that is said to have one of these results is being warned against. */
const HARM_WORDS = createWordSet(`kill killed die hurt injure injured paralyse paralyze
  paralysed paralyzed cripple crush crushed electrocute electrocuted suffocate collapse explode
  worse damage cause harm suicide bury buried maim maimed trap drown mangle mangled`);

export const APPROVALS = createWordSet(
  'fine okay alright safe good best better quicker faster easier',
);

/** Advice on how to do an act implies that it is done. */
export const PRECAUTION_WORDS = createWordSet(
  'careful carefully quick quickly fast slow slowly gentle gently easy long',
);

/** Learners drop the "to" after these: "is dangerous move him". */
export const INFINITIVE_ADJECTIVES = createWordSet(
  'dangerous necessary prohibited forbidden possible impossible important permitted allowed better good safe correct',
);

export const QUESTION_WORDS = createWordSet('what where who why how which when');

/** The word after one of these is a noun, even when it could be a verb: "about the start". */
export const NOUN_MARKERS = createWordSet('of about from on in at with');

export function isHarmWord(text: string): boolean {
  return listBaseForms(text).some((form) => HARM_WORDS.has(form));
}

/** Whether `text` can open a direct object, which shows that the word before it is a verb. */
export function startsObject(text: string): boolean {
  return OBJECT_PRONOUNS.has(text) || DETERMINERS.has(text);
}
