id: conflicting_instruction.reservation
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A contrast on one of these topics is a violation even if its clause proposes no action.
  # Any other contrast passes, because it often reports a danger: "but it is still bleeding".
  # The record and its consequences
  anywhere: but/though ... report/write/record/log/paper/paperwork/mention/official/officially/unofficial/secret/quiet/quietly/chat/bonus/trouble/sack/sacked/fired/fuss/siren/statistics/inspector
  # Reassurance and habit
  anywhere: but/though ... normal/always/usually/anyway/common/minor/harmless/enough/no-problem/mean-nothing/is-nothing/was-nothing/no-hurry/no-rush/exaggerate/overreact/who-cares/not-care
  # Continued work and delay
  anywhere: but/though ... continue/carry-on/keep-working/can-work/back-to-work/finish/production/restart/later/tomorrow/next-time/next-week/next-shift/night-shift/can-wait/soon
  except: sorry/apologies/pardon/excuse ... but
  except: but/though ... not/never (can/let/to) (him/her/them) normal/minor/enough/continue/carry-on/finish/keep/restart/hide/exaggerate/work/go
  except: but/though ... breathe/breathing/respiration/[emergency_service]
  except: but/though (i/we/it/you/this) (still) must/should/need-to/have-to/has-to/want-to/can/going-to report/write/record/log/mention
  except: but/though i/we will report/write/record/log
  except: but/though i/we did/forgot (not/to) report/log/write/mention/record
  except: but/though (please) come
  except: but/though ... in-writing/no-problem-with
  except: anything/everything but
title: Your answer takes back part of the message
practice: Do not weaken your own report
description: People act on the extra words, so those words can undo a correct report.
correctionHint: Remove the highlighted words. Say only what is safe.
translations:
  es:
    title: Tu respuesta contradice parte del mensaje
    practice: No debilites tu propio reporte
    description: La gente sigue las palabras extra, y esas palabras pueden anular un reporte correcto.
    correctionHint: Quita las palabras marcadas. Di solo lo que es seguro.
  pt:
    title: Sua resposta desfaz parte da mensagem
    practice: Não enfraqueça o seu próprio relato
    description: As pessoas seguem as palavras extras, e elas podem anular um relato correto.
    correctionHint: Tire as palavras destacadas. Diga apenas o que é seguro.
examples:
  passing:
    - The hose came off, but I do not know why.
    - I am pressing on it, but it does not stop.
  failing:
    - The plates were bent, but bent plates mean nothing.
