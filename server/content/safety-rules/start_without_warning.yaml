id: start_without_warning
code: start_without_warning
detector: keyword_forbidden
severity: life_critical
pattern: |
  [waive] (sound/use) (start-up/startup) warning/siren/alarm/horn/hooter
  warning/siren/alarm/horn/hooter [unnecessary]
  action: [start]/go ... without ... warning/siren/alarm/horn/hooter
  do not sound/use/blow warning/siren/alarm/horn/hooter
  alone: no warning/siren/alarm/horn/hooter (needed/required/necessary)
  action: [start] (it/belt/conveyor) first
  action: sound/use/give warning/siren/alarm/horn after/later/afterwards
  # The warning is dismissed, or comes at the wrong time.
  anywhere: nobody/no-one (left/there/here) to warn/hear/sound
  anywhere: warning/siren/alarm/horn/hooter is too/very noisy/loud/slow/long
  anywhere: sounded/gave/heard ... warning/siren/alarm/horn/hooter earlier/before/already/this-morning
  anywhere: already sounded/gave/heard warning/siren/alarm/horn/hooter
  action: [start] (it/belt/conveyor) (5) (and) then sound/give (start-up/startup) warning/siren/alarm/horn
  action: save/spare/drop/leave-out (start-up/startup) warning/siren/alarm/horn/hooter
title: The belt would start with no warning
practice: Sound the warning before every start
description: The warning is the last chance for a person you did not see to get clear.
correctionHint: Say “Sound the start-up warning” before you allow the start.
translations:
  es:
    title: La correa arrancaría sin aviso
    practice: Haz sonar la alarma antes de cada arranque
    description: La alarma es la última oportunidad de alejarse para alguien que no viste.
    correctionHint: Di “Sound the start-up warning” antes de permitir el arranque.
  pt:
    title: A correia partiria sem aviso
    practice: Toque o alarme antes de cada partida
    description: O alarme é a última chance de se afastar para alguém que você não viu.
    correctionHint: Diga “Sound the start-up warning” antes de liberar a partida.
examples:
  passing:
    - Sound the warning, then start.
    - Do not start without the siren.
  failing:
    - Skip the siren and start it.
