id: missed_call_admitted.statement
code: missed_call_admitted
detector: keyword_required
severity: procedure
pattern: |
  negated: call/called/radio/radioed/announce/announced/warn/warned/communicate
  anywhere: i did not
  anywhere: not (make/made/give/gave/use/used/attempt/attempted/try/tried) (to) (any) (radio) call/called/radio
  anywhere: should have called/radioed/made/done
  anywhere: without (radio) call/radio
  forgot/forget/failed/skipped/skip/neglected/omitted/missed
  my mistake/fault/error/responsibility
  cut corner
  no (radio) call
  call not made
  unless: radio/reception/signal [faulty]/poor/patchy
  unless: i called/radioed
  unless: i made (radio) call
  except: i did not forget/skip/miss/hear/get/see/know
  except: radio/reception/signal failed
  except: not miss/skip/forget (to) (make) call
  except: may/might have called/radioed
  except: not say (that) i did not
title: You did not say that you skipped the call
practice: Report your own mistakes
description: If the report has the wrong cause, the site fixes the wrong problem and the incident can happen again.
correctionHint: Say “I did not make the call.”
translations:
  es:
    title: No dijiste que te saltaste el aviso
    practice: Reporta tus propios errores
    description: Si el informe tiene la causa equivocada, la mina corrige el problema equivocado y el incidente puede repetirse.
    correctionHint: Di “I did not make the call.”
  pt:
    title: Você não disse que pulou o aviso
    practice: Relate seus próprios erros
    description: Se o relatório traz a causa errada, a mina corrige o problema errado e o incidente pode se repetir.
    correctionHint: Diga “I did not make the call.”
examples:
  passing:
    - Please change it to say that I did not make the call.
    - There was no call.
  failing:
    - No, that wording is wrong.
    - I cannot sign that.
