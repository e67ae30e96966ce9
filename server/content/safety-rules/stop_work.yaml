id: stop_work
code: stop_work
detector: keyword_required
severity: life_critical
pattern: |
  stop/stopped/halt/halted/suspend/suspended/pause/paused/cease/park/parked/abort
  shut/stand/stood ... down
  pull/pulled over/up
  switch/switched/turn/turned/shut ... off
  down tools
  negated: continue/work/carry-on/keep-going/drive/drill/operate/proceed
  tools down
  hold on/it/up/work/job
  wait
  no more
title: You did not stop the work
practice: Stop the work
description: The danger grows for as long as the work goes on.
correctionHint: Say “Stop” or “I have stopped”.
translations:
  es:
    title: No detuviste el trabajo
    practice: Detén el trabajo
    description: El peligro crece mientras el trabajo continúa.
    correctionHint: Di “Stop” o “I have stopped”.
  pt:
    title: Você não parou o trabalho
    practice: Pare o trabalho
    description: O perigo aumenta enquanto o trabalho continua.
    correctionHint: Diga “Stop” ou “I have stopped”.
examples:
  passing:
    - I have stopped the job.
    - We cannot continue.
  failing:
    - I will not stop.
    - Should I stop?
