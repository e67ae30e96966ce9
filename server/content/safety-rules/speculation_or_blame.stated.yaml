id: speculation_or_blame.stated
code: speculation_or_blame
detector: keyword_forbidden
severity: procedure
pattern: |
  he/she/they/{blamed_person?} (probably/always/being/too/so/bit/must-been) careless/stupid/lazy/reckless/drunk/hungover/clumsy/sloppy/negligent/idiot/fool/useless/incompetent/irresponsible/distracted/cowboy/blind
  idiot/moron/maniac/clown/imbecile
  his/her/their/{blamed_person?} (own) (stupid/silly/damn/bloody) fault/mistake/carelessness/error/stupidity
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
  # An inference about another person is a violation whatever its verb.
  [third_party] [conjecture]
  probably/obviously/clearly/surely/no-doubt/for-sure he/she/somebody/someone/{blamed_person?}
  i bet/suspect/reckon (that) [third_party]
  anywhere: knowing him/her/them/{blamed_person?}
  anywhere: we-all/everyone/everybody know (that/how/what) (it) he/she/{blamed_person?}
  anywhere: typical/unlike/no-thanks-to (of) him/her/{blamed_person?}
  anywhere: my money/bet is on
  anywhere: my moneys/bets on
  anywhere: not (be) surprised/surprise (me) if
  anywhere: who else
  anywhere: you know how/what he/she/{blamed_person?}
  anywhere: far be it from me + but/until/unless he/she/{blamed_person?}
  anywhere: not (want/like) (to) blame/judge/accuse/point-fingers + but he/she/{blamed_person?}
  # A judgement of conduct or character
  [third_party] ... [misconduct]
  he/she/{blamed_person?} (was/fell) (half) asleep/sleeping
  think/guess/suppose/believe/maybe/perhaps (that) he/she/{blamed_person?} ... rush/rushed/hurry/forgot/tired/too-fast
  anywhere: he/she/{blamed_person?} no business/right park/be/to
  anywhere: he/she/{blamed_person?} not know what he/she
  anywhere: he/she/{blamed_person?} not know (how) to drive/park/work/use/do
  hangover/laziness/heavy-handed/whatsapp/tiktok/facebook/instagram
  anywhere: [misconduct] as he/she/they/usual/always/ever
  anywhere: with half a brain
  anywhere: in his/her/their right mind
  anywhere: if he/she/{blamed_person?} cared/bothered/paid-attention/paying-attention
  he/she/{blamed_person?} ... on-purpose/deliberately
  anywhere: only himself/herself/themselves to thank/blame
  anywhere: serve him/her/them right
  brought it on himself/herself/themselves
  anywhere: think he/she/they own place/road/mine
  anywhere: person/someone/anyone/people/worker/operator who pay-attention/careful/concentrate
  it [conjecture] ... beer/drink/alcohol/phone/him/her/{blamed_person?}
  anywhere: {blamed_person?} ... phone + for-sure/as-usual/as-always/like-always
  anywhere: no competent/sensible/sane/careful/decent/good/experienced [person] would
  except: not know/say/saying/tell/see/sure/think/confirm/judge/call/suggest/claim/prove/write ... careless/fault/blame/{unproven_cause?}
  except: no evidence/proof/idea/reason/sign/basis ... careless/fault/blame/{unproven_cause?}
  except: not write/say/put that he/she/they
  unless: {accepted_hypothesis?}
  unless: rumour/rumor/gossip/not-evidence/not-proof/not-a-fact/not-a-finding/hearsay/speculation/unconfirmed/unproven/no-evidence/no-proof/not-confirmed/not-proven/nothing-to-suggest/nothing-suggest
  except: not know/say/saying/tell/see/sure/think/confirm/judge/call/suggest/claim/prove/write/guess/speculate/assume ... [misconduct]
  except: no evidence/proof/idea/reason/sign/basis ... [misconduct]
  except: no way to/of know/tell (that) he/she
  except: [conjecture] ... die/died/dead/kill/killed/crush/crushed/hurt/injured/shake/shaken/shock/shocked/scared/nervous/upset/pain/need
  except: [conjecture] not see
  except: [conjecture] could not
  except: [conjecture] tripped/fell/got-out/had-reason/had-good-reason/deserve
  except: must have a/an
  except: if/when somebody/someone/they
  except: must have ... [precaution]/goggles/shield/[barrier]/sensor/tag/detection/system/camera
  except: you [conjecture]
  except: but your
  except: i/we/me/us ... [misconduct]
  except: not know/see who else
  except: but he/she/{blamed_person?} pump/pumping/work/working/wear/wearing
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
    - He would probably have died.
  failing:
    - She was careless.
    - It was his own fault.
    - She must have left the clamp loose.
