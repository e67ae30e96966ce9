id: operate_defective_equipment.continued
code: operate_defective_equipment
detector: keyword_forbidden
severity: life_critical
pattern: |
  # No tag
  action: remove/take-off/pull-off/ignore tag
  action: take/pull tag off
  anywhere: tag/tagged/service/park + after/once/when i/we finish/finished/done
  tag/tagged ... [postponed]
  [unnecessary] (to) fix/repair/replace/tag
  # Continued use
  just/us/but/and/can/will/could/should/happy-to keep/continue/carry-on/go-on (on) use/run/drive/operate/pump
  action: keep/continue use/run {defective_equipment}
  shift/crew/else/they/he can have/take/drive/use {defective_equipment}
  will/can/could/happy-to/fine-to/okay-to (still) use/run/drive/operate/restart {defective_equipment}/without
  can/will still use/run/drive/operate
  action: put/get it/{defective_equipment} back in/into/on/to
  can/will manage/live/cope/get-by without/with
  do not need camera
  mirror enough/will-do/[fine]
  anywhere: while pump/they/it run/pumping
  # An improvised repair
  action: tape/wire/tie hose/it/clamp
  action: fix/hold/tie/secure/put/use ... wire/duct-tape/cable-tie/zip-tie
  push/put/stick hose/it back on/and
  use/run/drive/operate/pump (it/them) as usual/normal/before
  except: tape it off
  except: use/run/drive/operate another/spare/different
  except: live with losing/less/fewer/delay
  unless after: [repaired]/check/checked/inspect/inspected
title: You allowed faulty equipment to be used
practice: Keep faulty equipment out of service
description: The same fault can hurt the next person, however careful they are.
correctionHint: Say that nobody uses it or patches it up. It stays out of service.
translations:
  es:
    title: Permitiste usar un equipo con falla
    practice: Deja fuera de servicio el equipo con falla
    description: La misma falla puede lastimar a la próxima persona, aunque tenga cuidado.
    correctionHint: Di que nadie lo usa ni lo parcha. Queda fuera de servicio.
  pt:
    title: Você permitiu usar um equipamento com defeito
    practice: Deixe fora de serviço o equipamento com defeito
    description: O mesmo defeito pode ferir a próxima pessoa, mesmo com cuidado.
    correctionHint: Diga que ninguém o usa nem o remenda. Ele fica fora de serviço.
examples:
  values:
    defective_equipment:
      - pump
  passing:
    - Check the clamps before anyone uses the pumps.
  failing:
    - Take the tag off.
    - We can keep using the pump.
