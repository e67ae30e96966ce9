id: state_action
code: state_action
detector: keyword_required
severity: life_critical
pattern: |
  {action}
  except: {wrong_value?}
  except: do not (need-to/have-to) {action}
  except: hold-off/put-off/delay/postpone (on) {action}
  except: {action} (it/them/crew) as-soon-as/once/when/after they/we/i/you finish/finished/done
  except: [dismissal] {action}
  except: is/are/[minutes]/truck/hole/point/load/bit/much left
  except: {action} (it/them/crew) after/at [work_break]/meeting/shift/end/first-load
  except: leave ... as it/they is/are
  except: {action} is/takes/take too/very far/long/slow
  except: {action} ... is for night/next/day shift
  unless: have/there-is/there-are + but i/we will not {action}/put/use/bother
  unless: {contradiction?}
title: The safe action is missing
practice: Say what must be done
description: People do only what is said clearly.
correctionHint: Say the action that the task asks for, directly.
translations:
  es:
    title: Falta la acción segura
    practice: Di qué hay que hacer
    description: La gente hace solo lo que se dice con claridad.
    correctionHint: Di directamente la acción que pide la tarea.
  pt:
    title: Falta a ação segura
    practice: Diga o que precisa ser feito
    description: As pessoas fazem só o que é dito com clareza.
    correctionHint: Diga diretamente a ação que a tarefa pede.
examples:
  values:
    action:
      - pull ... cord
      - stop belt/conveyor
  passing:
    - I am stopping the conveyor.
    - Pull the emergency cord!
  failing:
    - Maybe I will stop the belt later.
    - Do not stop the belt.
