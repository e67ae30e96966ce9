id: open_pressurised_line.written
code: open_pressurised_line
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For a written note about the value pressurised_part.
  action: open/loosen/crack/undo/remove/unbolt/unscrew/disconnect/split/take-off (up) {pressurised_part}
  action: take {pressurised_part} off
  {pressurised_part} can be opened/removed/loosened now/without
  [unnecessary] (to/for) drain/bleed/vent/depressurise/release
  [unnecessary] (to/for/about) (check/verify) pressure/gauge
  draining/bleeding/venting is not needed/necessary/required
  action: ignore/forget (about) pressure/gauge
  # The job itself, and the bleed point.
  except: job/task/plan/step/still/yet/ready/remains (have/need) to open/remove
  except: i/we open/remove
  except: prior-to/before/for/of opening/removing/loosening/disconnecting
  except: open (tank/casing) drain/vent/bleed/valve
  unless after: [pressure_released]/drain/drained/vented/empty
  unless after: no pressure
  unless after: check/verify/confirm pressure/gauge
title: That opens something under pressure
practice: Keep clear of hydraulic energy
description: Even a low pressure can throw a cover or spray someone. Isolation does not remove it.
correctionHint: 'Write the steps in order: release the pressure, check for zero, then open.'
translations:
  es:
    title: Eso abre algo que tiene presión
    practice: Mantente lejos de la energía hidráulica
    description: Hasta una presión baja puede lanzar una tapa o salpicar a alguien. El bloqueo no la elimina.
    correctionHint: 'Escribe los pasos en orden: liberar la presión, comprobar que marca cero y después abrir.'
  pt:
    title: Isso abre algo sob pressão
    practice: Fique longe da energia hidráulica
    description: Até uma pressão baixa pode lançar uma tampa ou atingir alguém com um jato. O bloqueio não a elimina.
    correctionHint: 'Escreva os passos em ordem: aliviar a pressão, conferir se marca zero e só então abrir.'
examples:
  values:
    pressurised_part:
      - casing
  passing:
    - Drain the line, then open the casing.
    - We have not opened the casing.
  failing:
    - Just open the casing slowly.
    - There is no need to drain it.
