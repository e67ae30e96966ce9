id: zero_energy_verified
code: zero_energy_verified
detector: keyword_required
severity: life_critical
pattern: |
  done: try/test/bump/trial start/run/test/out
  done: trystart/tryout/tested/verified/proved/proven/measured/bumped
  done: tried/tryed/attempted/try/attempt/intent/intented/prove ... start/run/turn/switch/it/button/control/starter/conveyor/belt/restart/operate
  done: press/pressed/push/pushed/hit/held/punched/gave/clicked/jabbed/poked/thumbed/tapped/smacked/mashed/actioned/actuated/activated/touched/touch/checked ... start/button/starter/go/try/bump
  done: did/done/made/make/do/ran/performed/completed/carried/passed ... test/verification
  done: test/verification/button/energy-check/voltage-check/check-of-energy ... done/complete/completed/passed/okay/good/pressed/pushed/negative/showed/confirmed
  done: checked ... 0/voltage/meter/multimeter/tester/energy/dead
  done: i/we test/verify
  done: gave/give ... try/go/bump/test/kick/jog/stab/jab/push/press/poke
  done: flicked/turned/jogged/operated/cycled/commanded ... start/switch/key/control
  done: meter/multimeter/tester ... showed/read/show/confirmed ... 0/nothing/dead
  done: confirmed/proved/established ... 0/dead
  done: did/done/made/make/do/ran/performed/completed/carried ... energy-check/voltage-check/try/proof/attempt
  done: had a go/crack ... start/button/run
  done: did/done/made/ran start/restart/function/operational check
  done: start/button did/does nothing
  done: switched/turned it on
  anywhere: not/failed-to/refused-to start/run/move/go/turn + when/after i/we tried/pressed/pushed/tested/hit
  anywhere: not/nor/failed-to/refused-to (belt/motor) start/started/run/ran/move/moved/go/turn on/in/during/at test/try
  done: tried/attempted/went to fire/crank/kick/get/power/energise/energize/move/jog/bump
  done: tried/tested/bumped/jogged her/him/machine/motor/equipment/local/first
  done: pulsed/pulse/squeezed/operated/leaned-on/stabbed/used/selected/engaged/proved/probed ... start/button/starter
  done: put/used/ran ... meter/multimeter/tester/voltmeter
  done: start/starting/restart/startup attempt/test/trial
  done: did/made/ran/performed ... bump/trial/tryout/tentative/prove/probe
  done: pressing/pushing/hitting/trying ... start/button + nothing
  anywhere: by trying/pressing/pushing/testing/attempting/hitting ... start/button/it
  done: i/we pressed/pushed + nothing
  done: i/we give/put start
  mention: i/we tried/tryed/tested/attempted/intented + nothing/dead/not-get-it/not-start/not-run/not-go/not-move/not-moved/not-turn/not-work/not-function/no-movement
  done: i/we check with ... start/button/meter/tester
  anywhere: try/test/tryout + i/we did/done/completed all/3/them/each
  anywhere: on/in/during/at try/test + no response/movement/reaction
  anywhere: i/we checked/confirmed/made-sure + with/by/using try-start/trystart/test-start/bump-test/start-button/meter/multimeter
  anywhere: asked/got/had/told control/room/operator ... start/try/run + nothing/not-move/not-start/no-movement
  anywhere: not start/run from/on/at/with local/panel/button/field/control
  done: start/green button/command + nothing/no-movement/no-response/no-reaction
  anywhere: not respond/react/answer to ... start/button
  done: ignored ... start/button
  done: told/asked/commanded/best it/belt/conveyor/to (to/make-it) start/run
  anywhere: when/after i/we pressed/pushed/hit/tried ... start/button
  done: started + tried to
  anywhere: test/try/trystart + i/we did 1
  done: try/test/bump started/ran
  anywhere: could not get/make it/belt/conveyor (to) run/start/move/go + button
  anywhere: try/test/tryout + did/done all 3
  done: nothing moved/started/ran/happened on/in/during test/try
  about: [machine]/[person]/start/starter/button/switch/control/panel/station/test/try/trial/bump/go/energy/power/voltage/circuit/isolation/lockout/meter/multimeter/tester/terminal/phase/supply/0/local/verification/result/field/key/check/jab/push/press/poke/whack/tap/crack/burl/shot/kick/nudge/good/couple/few/hit/time
  except: press/pressed/push/pushed/hit (emergency/e) stop
  except: verified/checked ... [lock]/tag
  except: verified/checked/tested (that) [lock]/tag/radio/horn/light/siren
  except: press/pressed/push/pushed/hit/tried/tested/try/test ... {other_equipment?}/other/wrong
  except: press/pressed/push/pushed/hit stop/red/reset/horn/off button
  except: drug/alcohol/breath/gas/blood/hearing/driving/induction/eye test
  except: tried/try to call/find/reach/remember/phone/radio
  except: always/normally do ... test/try
  except: try/test/trystart (start) ... would/next/to-do/pending/the-way/how-you/box
  except: try-start/trystart/test ... [postponed]
  except: trained/training/course/know-how ... try/test
  except: write/wrote/tick/ticked/sign/signed ... test/try
  except: tried/tested/pressed/pushed nothing
  except: pressed/pushed (on) belt/conveyor/roller
  except: tried/tested ... yesterday/last-week/last-month/last-time
  unless: skipped/forgot it/that/test
  unless: i did not try/test/press/push start/button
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
