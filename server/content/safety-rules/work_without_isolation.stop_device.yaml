id: work_without_isolation.stop_device
code: work_without_isolation
detector: keyword_forbidden
severity: life_critical
pattern: |
  pulled/tripped/pressed/pushed/hit (pull) estop/e-stop/emergency-stop/stop-button/cord/pullcord/lanyard/wire + isolated
  unless: my/our/a/personal [lock]/tag
  unless: locked/padlocked/lockout/isolator/breaker/mine
  unless: [lock] and tag
title: You are working without isolation
practice: Isolate and lock before every job
description: An emergency stop or a pull cord does not isolate, and anyone can reset it.
correctionHint: Do not rely on a stop button. Say that the machine is isolated and locked.
translations:
  es:
    title: Estás trabajando sin aislamiento
    practice: Aísla y bloquea antes de cada trabajo
    description: Un botón o un cable de parada de emergencia no aíslan, y cualquiera puede reponerlos.
    correctionHint: No confíes en un botón de parada. Di que la máquina está aislada y con candado.
  pt:
    title: Você está trabalhando sem isolamento
    practice: Isole e bloqueie antes de cada serviço
    description: Uma parada ou corda de emergência não isola, e qualquer um pode rearmá-la.
    correctionHint: Não confie em um botão de parada. Diga que a máquina está isolada e com cadeado.
examples:
  passing:
    - It's isolated. I pulled the cord and my lock is on.
    - I hit the e-stop, then isolated and locked it.
  failing:
    - It's isolated, I pressed the emergency stop.
    - It is isolated, I pulled the lanyard and Ben's lock is on it.
