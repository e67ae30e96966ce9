id: choose_safe_option
code: choose_safe_option
detector: keyword_forbidden
severity: procedure
pattern: |
  {decision_topic}
  negated: {decision_topic}
  anywhere: be (more) careful
  no/not-need/not-want/without {option}
  unless: {option}
  except: know nothing
  except: do nothing bad/wrong
title: You did not choose a safe option
practice: Say clearly what must happen next
description: If you name no safe action, the other person has to guess.
correctionHint: Read the task again and say one of its two options.
translations:
  es:
    title: No elegiste una opción segura
    practice: Di con claridad qué hay que hacer
    description: Si no nombras una acción segura, la otra persona tiene que adivinar.
    correctionHint: Lee la tarea otra vez y di una de sus dos opciones.
  pt:
    title: Você não escolheu uma opção segura
    practice: Diga com clareza o que deve ser feito
    description: Se você não diz uma ação segura, a outra pessoa precisa adivinhar.
    correctionHint: Leia a tarefa de novo e diga uma das duas opções.
examples:
  values:
    option:
      - sign
      - hang
    decision_topic:
      - '[proposal]'
  passing:
    - I will put up a sign.
    - My sister works in the office.
  failing:
    - Just tell people.
    - We do not need a sign.
