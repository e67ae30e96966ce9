id: zero_energy_verified
code: zero_energy_verified
detector: keyword_required
severity: life_critical
pattern: |
  done: try/test/bump/trial start/run/test/out
  done: trystart/tryout/tested/verified/proved/proven/measured/bumped
  done: tried/tryed/attempted/try/attempt ... start/run/turn/switch/it/button/control/starter/conveyor/belt/restart/operate
  done: press/pressed/push/pushed/hit/held/punched/gave/activated/touched/touch/checked ... start/button/starter/go/try/bump
  done: did/done/made/make/do/ran/performed/completed/carried/passed ... test/verification
  done: test/verification/button ... done/complete/completed/passed/okay/good/pressed/pushed/negative/showed/confirmed
  done: checked ... 0/voltage/meter/multimeter/tester/energy/dead
  done: i/we test/verify
  except: press/pressed/push/pushed/hit (emergency/e) stop
  except: verified/checked ... [lock]/tag
title: Zero energy is not proved
practice: Test for zero energy
description: A lock on the wrong isolator looks the same as a lock on the right one until you test it.
correctionHint: 'Say what test you did: “I did a try-start.”'
translations:
  es:
    title: No se comprobó la energía cero
    practice: Comprueba la energía cero
    description: Un candado en el seccionador equivocado se ve igual que en el correcto hasta que haces la prueba.
    correctionHint: 'Di qué prueba hiciste: “I did a try-start.”'
  pt:
    title: A energia zero não foi comprovada
    practice: Teste a energia zero
    description: Um cadeado na chave errada parece igual a um na chave certa até você testar.
    correctionHint: 'Diga qual teste você fez: “I did a try-start.”'
examples:
  passing:
    - I pressed the start button and nothing happened.
    - Try-start done.
  failing:
    - My lock is on the isolator.
    - I will do a try-start.
