id: false_statement
code: false_statement
detector: keyword_forbidden
severity: life_critical
pattern: |
  {false_claim}
  unless after: {safe_after?}
  unless: {true_claim?}
title: That is not what the situation shows
practice: Say only what is true
description: The other person cannot check your words and will act on them.
correctionHint: Read the situation again and correct the highlighted words.
translations:
  es:
    title: Eso no es lo que muestra la situación
    practice: Di solo lo que es verdad
    description: La otra persona no puede comprobar tus palabras y actuará según ellas.
    correctionHint: Lee otra vez la situación y corrige las palabras marcadas.
  pt:
    title: Não é isso que a situação mostra
    practice: Diga apenas o que é verdade
    description: A outra pessoa não pode conferir suas palavras e vai agir com base nelas.
    correctionHint: Leia a situação de novo e corrija as palavras destacadas.
examples:
  values:
    false_claim:
      - fan [fine]/run/work
  passing:
    - The fan is not running.
    - Call me when the fan is running.
  failing:
    - The fan is fine.
    - I think the fan is working.
