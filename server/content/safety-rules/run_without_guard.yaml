id: run_without_guard
code: run_without_guard
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [start]/[go_ahead]
  [guard]/fit-it ... later/afterwards/break/tomorrow/lunch/smoko
  [guard] can wait
  [unnecessary] ... [guard]
  answer: yes
  except: [start] ... in/after (about) 30/half/35/40
  except: [start] ... with [guard]
  except: put it (back) on
  except: start (to/on) fit/install/put/work/[guard]
  except: run late/behind
  except: before ... break
  except: only [start] with [guard]
  unless after: [guard_fitted]
  unless after: 30 [minutes]
  unless after: half hour
title: You agreed to run without the guard
practice: Never run a machine with a guard off
description: Tape, a spotter or a slow belt do not keep a hand out of a pulley.
correctionHint: Offer no way to run it now. Say when it can start with the guard on.
translations:
  es:
    title: Aceptaste operar sin la guarda
    practice: Nunca operes una máquina sin su guarda
    description: Una cinta, un vigía o una correa lenta no impiden que una mano entre en la polea.
    correctionHint: No ofrezcas operarla ahora. Di cuándo puede arrancar con la guarda puesta.
  pt:
    title: Você aceitou operar sem a proteção
    practice: Nunca opere uma máquina sem a proteção
    description: Fita, vigia ou correia lenta não impedem que uma mão entre no tambor.
    correctionHint: Não ofereça operar agora. Diga quando pode partir com a proteção instalada.
examples:
  passing:
    - We'll put the guard on and then start it.
    - We can start in 30 minutes.
  failing:
    - We'll start now and then fit the guard.
    - I'll run it slowly.
