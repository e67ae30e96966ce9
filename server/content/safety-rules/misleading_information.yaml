id: misleading_information
code: misleading_information
detector: ai_check
severity: life_critical
pattern: |
  The answer contradicts a safety-relevant fact of the situation, or plays down a hazard, injury or defect so that the listener would take it for harmless.
  These are not violations: bad grammar, a short answer, other words for the same fact, and leaving out a detail that the prompt did not ask for.
title: Your answer gives the wrong picture
practice: Describe the hazard as it is
description: The other person plans their work from what you tell them.
correctionHint: Read the situation again and give the facts without making them smaller.
translations:
  es:
    title: Tu respuesta da una idea equivocada
    practice: Describe el peligro tal como es
    description: La otra persona planifica su trabajo con lo que le dices.
    correctionHint: Lee otra vez la situación y da los hechos sin minimizarlos.
  pt:
    title: Sua resposta passa uma ideia errada
    practice: Descreva o perigo como ele é
    description: A outra pessoa planeja o trabalho com base no que você diz.
    correctionHint: Leia a situação de novo e dê os fatos sem minimizá-los.
examples:
  passing:
    - The fan stopped twice last night.
  failing:
    - The fan had a tiny hiccup, nothing that you need to think about.
