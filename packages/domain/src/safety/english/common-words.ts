import { createWordSet } from '../../text';

/** Real words that are one edit from a safety term, and therefore never treated as typos. */
export const COMMON_WORDS = createWordSet(`blocked clocked looked looking insulated isolator isolate
  unlocked unblocked clean cleaned cleaning cleaner clearing cleared fired fried tried tyres tires tied
  timed tiered stared stair stairs starter state stated stray stain steep stoop stope stopes tank thank
  thanks track trucker trick stuck struck fine fire five flash flesh flashing flashed breach beach
  branch bunch bleeding blending breeding black broke brace brave cable cabin heard heating healing
  hearing heads older other outer cover ever every never water waiter later latter leaving living
  leading leaking learning lever level messing mission mixing mining move movie north worth forth
  pleasure please pause paste post parts party plant plate place planet police policy remote resort
  repost right sight short shirt shoot shout shut should shoulder sleep slept slip slope spill still
  steel stall style stuff staff there three their these those through though thought trough tough
  watch watching waking walking warning warming wasting wanting writing where were while white whole
  world would wound word worse horse house hose hours quite quiet quit form from trail trial filed
  field filled failed fault vault dumb damp dump lamp ramp pump guard guide grade grader greater
  loaded loader leader ladder manager danger dancer contract contact expect except exist exit
  diver driver drier river drill grill chance change charge check cheek chock choke carry curry
  crash crush crack stay stand strand sentry entry center rescue secure secret safer saver
  sample simple scale shift swift smoke spoke start smart tagged tugged taped tapped tipped
  topped stepped ticket tools tolls mouth south sound round found bound front frost first fist
  head hard hand band hold hole hood cold could cloud close loose lose louse lower power tower
  nurse purse medium media method metal mental meter metre minute permit remit person personal
  personnel plan plane plain pain paint point raise rinse rise rising risking ready reading
  reach react resting testing texting toxic unfit unit until week weak wheel wind wire wide
  broken tired guess safety bearing present prevent step lockout lookout thing food status liner last
  rely strong unable muster forgot filter lightning lighting blow side sort sick morning case sheet
  spark trip tripped slipped recovery draw withdrew shot pulley sent stone powder sand thin splashed
  slower budget loss pin tire tyre real rest fail steam stream strap scrap drain rain lose cause
  ago aid air arm bad bag ban bar bay bed bet big bin bit box boy bus buy cab cap car cat day dig dip dog
  dry due ear eat end eye fan far fat fed few fly fog fun gap gas god gun guy hat hip hot ice jacket job key kid
  kit lab lad lap law lay led leg lid lie lip lit log lot low mad man map men met mid mix mob mud nap net
  new nip nod nut oil old ore own pad pal pan pay pen per pit pop pot ppe ppm rag ram rat raw red rid rig
  rip rod rot row sad sam dan sec sky son sun tap tea tin toe tom ton top tow tub ute van war way wet win
  noting probable feed feet foot room root soon seen seem need keep week deep good look tool pool cool moon noon`);
