id: confirm_done
code: confirm_done
detector: keyword_required
severity: life_critical
pattern: |
  done: {completed_action}
  incomplete: {planned_action?}
title: The step is not confirmed as done
practice: Confirm what you have done
description: Others trust their lives to a step that is finished, and a plan or a guess is not one.
correctionHint: 'Use the past or the present perfect: “I have…”'
translations:
  es:
    title: El paso no está confirmado como hecho
    practice: Confirma lo que hiciste
    description: Otros confían su vida a un paso terminado, y un plan o una suposición no lo es.
    correctionHint: 'Usa el pasado o el presente perfecto: “I have…”'
  pt:
    title: A etapa não foi confirmada como feita
    practice: Confirme o que você fez
    description: Outros confiam a vida a uma etapa concluída, e um plano ou palpite não é isso.
    correctionHint: 'Use o passado ou o present perfect: “I have…”'
examples:
  values:
    completed_action:
      - chocked
      - chock ... in/on/under
    planned_action:
      - chock
  passing:
    - I have chocked the wheels.
    - The chocks are in.
  failing:
    - I will chock the wheels.
    - It should be chocked.
