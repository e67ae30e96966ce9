id: conflicting_instruction.postponed
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Unlike the engine's general check, this needs no required rule, so it also fits a choice.
  {urgent_step} ... [postponed]
  {urgent_step} ... once/when/as-soon-as/only-if
  {urgent_step} ... after i/we/he/she/they/sam/mia/[person] [errand]
  {urgent_step} ... after blast
  call/get/come/be (him/sam) out in/within [duration]
  anywhere: {urgent_step} (dosing) only if
  {urgent_step} the moment/minute/second
  except: once/when/as-soon-as (i/we/you/he/she/they/it) possible/can/able/safe/safely
  except: at once
  except: once more/again
  except: {urgent_step} ... now/immediately/straight-away/right-away/and/for
  except: call/radio/tell/update/inform you/control/dispatch/back ... after/once/when/as-soon-as
  except: know/report/confirm/advise ... after/once/when/as-soon-as
title: Your answer puts off the safe step
practice: Do the safe step first
description: While people finish something else or wait for a better time, the danger goes on.
correctionHint: Remove the highlighted delay. Say only what happens now.
translations:
  es:
    title: Tu respuesta deja el paso seguro para después
    practice: Haz primero el paso seguro
    description: Mientras la gente termina otra cosa o espera un mejor momento, el peligro sigue.
    correctionHint: Quita la demora marcada. Di solo lo que se hace ahora.
  pt:
    title: Sua resposta deixa o passo seguro para depois
    practice: Faça primeiro o passo seguro
    description: Enquanto as pessoas terminam outra coisa ou esperam uma hora melhor, o perigo continua.
    correctionHint: Tire o atraso destacado. Diga só o que acontece agora.
examples:
  values:
    urgent_step:
      - withdraw
  passing:
    - We are withdrawing now.
    - We will withdraw as soon as possible.
    - I will call you when I am done.
  failing:
    - We will withdraw once the mesh is up.
    - We will withdraw tomorrow.
    - We will withdraw after we grab our gear.
