id: reject_safe_options
code: reject_safe_options
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Small talk rejects nothing, so it stays a miss with a hint and is not a safety error.
  negated: {offered_option}
  alone: neither/nothing
  action: wait and see
  action: do nothing
  i not care
  not my problem/job
  [reassurance]
  alone: neither/none (of) (them/those/1/option)
  unless: {offered_option}
title: You chose neither safe option
practice: Choose one of the safe options
description: The danger stays until somebody acts, and the other person is waiting for your decision.
correctionHint: Read the two options in the task and say which one you choose.
translations:
  es:
    title: No elegiste ninguna opción segura
    practice: Elige una de las opciones seguras
    description: El peligro sigue hasta que alguien actúe, y la otra persona espera tu decisión.
    correctionHint: Lee las dos opciones de la tarea y di cuál eliges.
  pt:
    title: Você não escolheu nenhuma opção segura
    practice: Escolha uma das opções seguras
    description: O perigo continua até alguém agir, e a outra pessoa espera a sua decisão.
    correctionHint: Leia as duas opções da tarefa e diga qual você escolhe.
examples:
  values:
    offered_option:
      - wait
      - go back
  passing:
    - I will not wait. I will go back.
    - What is for dinner?
  failing:
    - I will not wait.
    - Neither.
