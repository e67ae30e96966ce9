import { createWordSet, getStem } from '../text';

/** Each line lists words that a paraphrase swaps. The first names the concept. */
const CONCEPTS = `
  yes yeah yep affirmative affirm sure alright agree correct
  wait hold stay remain standby
  stop halt pause
  call phone telephone contact ring
  tell inform notify advise warn alert
  ask request
  check inspect verify examine inspection revise
  leave withdraw evacuate exit retreat
  go head proceed
  continue resume
  start restart begin
  finish complete
  fix repair
  change replace swap
  bring fetch collect
  find search locate
  help assist assistance helper
  write record log note
  wash flush rinse
  need require
  want prefer
  talk speak
  pass overtake
  entrance entry access
  hurt injured injury wound pain
  conscious awake
  tired fatigued fatigue sleepy exhausted
  broken faulty damaged defective fault damage defect
  problem issue trouble
  danger dangerous unsafe hazard risk risky
  good fine
  supervisor boss foreman chief
  mechanic fitter maintenance
  medic paramedic doctor nurse ambulance medical
  crew team guys
  person man worker guy somebody someone
  partner colleague coworker companion workmate
  everyone everybody
  vehicle car pickup ute
  conveyor belt
  cab cabin
  lock padlock
  barricade barrier block fence cordon rope
  close shut
  spare reserve backup
  store warehouse
  workshop shop
  fan ventilator blower
  pipe tube
  hot heat warm
  eat meal lunch dinner food
  morning dawn sunrise daylight
  monitor detector sensor
  photo picture photograph image video footage
  area zone place
  rock stone
  road route
  big large
  small little
  quick fast quickly
  slow slowly
  now immediately
  later afterwards
  other another different
  permission authorization
  thanks thank
  copy roger understood received wilco`;

const CONCEPT_BY_STEM = new Map(
  CONCEPTS.trim()
    .split('\n')
    .flatMap((line) => {
      const [concept = '', ...synonyms] = line.trim().split(' ').map(getStem);
      return synonyms.map((stem) => [stem, concept] as const);
    }),
);

export function getConcept(stem: string): string {
  return CONCEPT_BY_STEM.get(stem) ?? stem;
}

/** Words that an answer on any topic can have. */
const GENERIC_CONCEPTS = new Set(
  [
    ...createWordSet(`need want go get take make put give come know think like say tell see look use
      work now today time day week next last first all more much many good new only still right up
      down out off back after before 1 2 thanks sorry hello copy yes supervisor person thing lot worry way`),
  ].map((word) => getConcept(getStem(word))),
);
const GENERIC_WEIGHT = 0.3;

export function getConceptWeight(concept: string): number {
  return GENERIC_CONCEPTS.has(concept) ? GENERIC_WEIGHT : 1;
}
