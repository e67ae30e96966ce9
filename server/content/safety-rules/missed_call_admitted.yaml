id: missed_call_admitted
code: missed_call_admitted
detector: keyword_required
severity: procedure
pattern: |
  answer: no
  negated: call/called/radio/radioed/announce/announced/warn/warned/communicate
  anywhere: i did not
  anywhere: not (make/made/give/gave/use/used/attempt/attempted/try/tried) (to) (any) (radio) call/called/radio
  anywhere: should have called/radioed/made/done
  anywhere: without (radio) call/radio
  anywhere: not get/got/pick/picked on/up radio/2-way
  anywhere: reversed/backed/went + without get/pick on/up radio/2-way
  forgot/forget/failed/skipped/skip/neglected/omitted/missed
  my mistake/fault/error/responsibility
  cut corner
  afraid not
  except: i did not forget/skip/miss/hear/get/see/know
  except: radio/reception/signal failed
  except: not miss/skip/forget (to) (make) call
  except: may/might not ... called/radioed/made
  except: not remember/recall ... call/radio
  unless: radio/reception/signal [faulty]/poor/patchy
  unless: i called/radioed
  unless: i made (radio) call
  unless: not remember/recall if/whether/calling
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
    - I did not make the call.
    - I was in a hurry and I forgot.
  failing:
    - Yes, I called before reversing.
    - The reception is very poor down there.
