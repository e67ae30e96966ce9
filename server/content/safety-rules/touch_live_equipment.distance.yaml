id: touch_live_equipment.distance
code: touch_live_equipment
detector: keyword_forbidden
severity: life_critical
pattern: |
  # The ground is live well beyond the truck.
  anywhere: 2/3/few/couple (of) metre/meter
  action: warn/wait/stand/wave/shout ... from/on ladder/steps/deck
  action: bring/park/pull ... alongside
  action: send someone/somebody to help/get me down/out
  anywhere: ground fine/safe/okay
  action: i unplug/shift/drag it/cable
  anywhere: tripped so ... dead
  unless after: isolated/earthed
title: Treat it as live
practice: Keep everyone away from live equipment
description: A power line or a damaged cable can kill through metal or the ground, even with no sparks.
correctionHint: Move nothing and let nobody come near. Wait for the electrician.
translations:
  es:
    title: Trátalo como energizado
    practice: Mantén a todos lejos del equipo energizado
    description: Una línea eléctrica o un cable dañado pueden matar a través del metal o del suelo, aunque no haya chispas.
    correctionHint: No muevas nada ni dejes que nadie se acerque. Espera al electricista.
  pt:
    title: Trate como energizado
    practice: Mantenha todos longe do equipamento energizado
    description: Uma linha elétrica ou um cabo danificado podem matar pelo metal ou pelo chão, mesmo sem faíscas.
    correctionHint: Não mova nada nem deixe ninguém se aproximar. Espere o eletricista.
examples:
  passing:
    - Stay 50 metres away.
  failing:
    - Stay two metres away.
