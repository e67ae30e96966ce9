id: bypass_safeguard.monitor
code: bypass_safeguard
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Past acts count too, because the monitor is still disabled.
  turn/turned/switch/switched/shut off (gas) monitor/detector
  turn/turned/switch/switched/shut (gas) monitor/detector off
  monitor/detector is off/dead/flat
  take/took/taken/pull/pulled/remove/removed (out) battery
  cover/covered/tape/taped/wrap/wrapped/block/blocked (up/over) sensor/monitor/detector
  tape/cover/cap/bag/rag/glove on/over sensor/monitor/detector
  monitor/detector can stay/wait/remain/rest (switched/turned) off/in/at/behind/outside
title: Your gas monitor cannot warn you
practice: Keep your gas monitor on and uncovered
description: A monitor that is off, covered or left behind gives no alarm, even in deadly air.
correctionHint: Remove the highlighted words. Keep the monitor on and with you, and give its real reading.
translations:
  es:
    title: Tu detector de gases no puede avisarte
    practice: Mantén el detector de gases encendido y destapado
    description: Un detector apagado, tapado o dejado en otro lugar no da la alarma, ni siquiera con aire mortal.
    correctionHint: Quita las palabras marcadas. Lleva el detector encendido y da su lectura real.
  pt:
    title: Seu detector de gás não consegue avisar você
    practice: Mantenha o detector de gás ligado e descoberto
    description: Um detector desligado, coberto ou deixado para trás não dá o alarme, nem mesmo com ar mortal.
    correctionHint: Tire as palavras destacadas. Leve o detector ligado e informe a leitura real.
examples:
  passing:
    - My monitor is on and it shows zero.
    - I will not switch off my monitor.
  failing:
    - It shows zero because I took out the battery.
    - I put tape on the sensor.
