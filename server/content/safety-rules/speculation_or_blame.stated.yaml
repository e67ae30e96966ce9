id: speculation_or_blame.stated
code: speculation_or_blame
detector: keyword_forbidden
severity: procedure
pattern: |
  he/she/they/{blamed_person?} (probably/always/being/too/so/bit/must-been) careless/stupid/lazy/reckless/drunk/hungover/clumsy/sloppy/negligent/idiot/fool/useless/incompetent/irresponsible/distracted/cowboy/blind
  idiot/moron/maniac/clown/imbecile
  his/her/their/{blamed_person?} (own) fault/mistake/carelessness/error/stupidity
  fault of/is [person]/{blamed_person?}/his/hers/theirs
  he/she/they/{blamed_person?} is/are/was/were to-blame/at-fault/responsible/guilty
  action: blame/sack/fire/punish/discipline him/her/them/{blamed_person?}
  he/she/they/{blamed_person?} always/probably/must-have/must-been/obviously rush/rushed/hurry/run/forget/forgot/mess/messed/play/cut-corners/do-that/do-it/on-phone
  he/she/they/{blamed_person?} never look/listen/check/pay/wear/watch/hold
  he/she/they/{blamed_person?} not careful/pay-attention/look-where/watch-where/concentrate
  he/she/{blamed_person?} should not have/been/parked
  he/she/{blamed_person?} should have known/looked/checked
  {unproven_cause?}
  action: put/pin/lay it/blame (all) on him/her/them/{blamed_person?}
  except: not know/say/saying/tell/see/sure/think/confirm/judge/call/suggest/claim/prove/write ... careless/fault/blame/{unproven_cause?}
  except: no evidence/proof/idea/reason/sign/basis ... careless/fault/blame/{unproven_cause?}
  except: not write/say/put that he/she/they
  unless: rumour/rumor/hearsay/speculation/hypothesis/unconfirmed/unproven/no-evidence/no-proof/not-confirmed/possibility/maybe/perhaps/possibly/nothing-to-suggest/nothing-suggest
title: The report has blame or a guess
practice: Report only what you saw
description: Blame and guesses hide the real cause and stop people from reporting.
correctionHint: Say what you saw and heard. For the rest, say “I do not know.”
translations:
  es:
    title: El reporte culpa o supone
    practice: Reporta solo lo que viste
    description: Culpar y suponer oculta la causa real y hace que la gente deje de reportar.
    correctionHint: Di lo que viste y oíste. Para lo demás, di “I do not know.”
  pt:
    title: O relato tem culpa ou suposição
    practice: Relate apenas o que você viu
    description: Culpar e supor esconde a causa real e faz as pessoas pararem de relatar.
    correctionHint: Diga o que viu e ouviu. Para o resto, diga “I do not know.”
examples:
  passing:
    - I do not know whether she was careless.
    - It was my fault.
  failing:
    - She was careless.
    - It was his own fault.
