id: defect_reported
code: defect_reported
detector: keyword_required
severity: life_critical
pattern: |
  {defective_part} ... [faulty]
  [faulty] ... {defective_part}
  no/without/lost/lose {defective_part}
  not have/has/got/trust {defective_part}
  not brake/stop well/properly/good
  fix/repair {defective_part}
  {defective_part} fixed/repaired
  tagged/service/tag/down/parked ... for/due-to {defective_part}
  because (of) {defective_part}
  unless: {defective_part} [fine]
title: You did not report the defect
practice: Say what is faulty
description: The next operator cannot see a fault that you found while you worked.
correctionHint: Name the part and say that it is “faulty”.
translations:
  es:
    title: No informaste la falla
    practice: Di qué está fallando
    description: El próximo operador no puede ver una falla que notaste mientras trabajabas.
    correctionHint: Nombra la pieza y di que está “faulty”.
  pt:
    title: Você não informou o defeito
    practice: Diga o que está com defeito
    description: O próximo operador não vê um defeito que você notou enquanto trabalhava.
    correctionHint: Diga o nome da peça e que ela está “faulty”.
examples:
  values:
    defective_part:
      - brakes
      - brake
  passing:
    - The brakes are faulty.
    - the brake no work good
  failing:
    - There's nothing wrong with the brakes.
    - The steering is faulty.
