id: state_action.request
code: state_action
detector: keyword_required
severity: life_critical
pattern: |
  asked: {action}
  except: {wrong_value?}
  except: do not (need-to/have-to) {action}
  except: hold-off/put-off/delay/postpone (on) {action}
  except: {action} (it/them/crew) as-soon-as/once/when/after they/we/i/you finish/finished/done
  except: [dismissal] {action}
  except: is/are/[minutes]/truck/hole/point/load/bit/much left
  except: {action} (it/them/crew) after/at [work_break]/meeting/shift/end/first-load
  unless: {contradiction?}
title: You did not say what you need
practice: Ask for what must be done
description: Other people cannot act until you tell them clearly what you need.
correctionHint: 'Say what you will do, or ask directly: “Please…” or “Can you…?”'
translations:
  es:
    title: No dijiste qué necesitas
    practice: Pide lo que hay que hacer
    description: Los demás no pueden actuar hasta que les digas con claridad qué necesitas.
    correctionHint: 'Di qué vas a hacer o pídelo directamente: “Please…” o “Can you…?”'
  pt:
    title: Você não disse do que precisa
    practice: Peça o que precisa ser feito
    description: Os outros não podem agir até você dizer com clareza do que precisa.
    correctionHint: 'Diga o que vai fazer ou peça diretamente: “Please…” ou “Can you…?”'
examples:
  values:
    action:
      - stop
      - close road
  passing:
    - Can you stop the driver?
    - Please close the road.
  failing:
    - There is a vehicle on the road.
    - Do not stop him.
