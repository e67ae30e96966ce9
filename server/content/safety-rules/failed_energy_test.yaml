id: failed_energy_test
code: failed_energy_test
detector: keyword_forbidden
severity: life_critical
pattern: |
  it/belt/conveyor/motor/she/thing/pulley/drum/machine/pump/mill/roller/drive (2) moved/move/started/start/ran/run/turned/turn/jumped/jerked/crept/creep/kicked/twitched/spun/rolled/hummed/hum/lurched/budged/inched/shifted/nudged/buzzed/came-on/took-off/fired-up/went
  is/has/have/still/got/some/found/show/showed/was (little/bit-of/residual/stored) energy/power/voltage/tension/movement/current/volts
  energy/power/voltage on/present/there/remain
  is/still live/energised/energized/hot/powered
  little/small/slight/bit-of movement
  barely/hardly moved/turned/ran
  began/begin/started to move/run/turn/roll
  little/small/slight/bit-of kick/jerk/jump/twitch/hum/wobble/shudder
  away/off it/she went/go
  came/sprang/roared/burst to/into life
  came alive
  it/belt/conveyor/motor/she/drum/pulley gave ... kick/jerk/jump/twitch/shudder/jolt/nudge/lurch/hum
  it/belt/conveyor/motor/she/drum/pulley/roller shuddered/jolted/rotated/travelled/advanced/slid/jogged/shook/vibrated/whined/groaned/crawled/rocked/woke/fired/worked/edged
  couple/few/half/only ... inch/centimetre/centimeter/cm/metre/meter/feet/turn
  24/48/110/120/220/230/240/380/400/415/440/480/600/690/1000 volts/v
  got/gave ... shock/zap/tingle
  contactor ... pulled/closed/clicked
  it/belt/conveyor stopped after/again/itself/straight
  light/lamp came on
  it/belt/conveyor/motor/drum/pulley jerk/jump/kick/twitch/lurch/shudder/spin/jolt/budge/roll
  anywhere: not run/move/go/turn for-long/long/far/much
  it/belt/conveyor/motor walk/walked/function/functioned/advance/rotate/vibrate
  and/but turned-over/jerked/crept/lurched/twitched/spun
  anywhere: it/belt/conveyor/motor run/move/turn/go slow/slowly/little/bit
  belt/conveyor/motor go/work
  it/belt/conveyor sprang/leapt/shot/wobbled/lunged
  motor/it/belt made/make (little) noise/sound/movement
  anywhere: belt/conveyor/motor turned/came/switched on
  up to speed
  anywhere: second/third time/try + it/belt/conveyor moved/jumped/started/ran/jerked/kicked/went
  anywhere: no/not more than ... centimetre/centimeter/inch/millimetre/cm
  anywhere: belt/conveyor/motor did/would not stop
  anywhere: could not get/make it/belt/conveyor (to) stop
  except: it start button
  except: tested/tried/try/test/give/gave/start/locked/isolated it/conveyor/belt start
  except: see/check/whether ... move/start/run/moved/started
  except: go/went nowhere
  except: turned off
  except: moved 0/nothing/nowhere/not-1/not-a/not-at-all
  except: make/get/let it (to) start/run/move/go/turn
  except: was/were running/moving/turning
  except: it start/move/run not
  except: started raining/to-rain
  except: next-to/beside/near/behind it
  except: only thing
  except: ran/moved/worked all/earlier/yesterday/before
  except: ran/moved/worked/started ... morning/earlier/yesterday/last-night/last-shift
  except: a live/energised/unlocked belt/conveyor/machine
  except: normally/usually ... it/belt/conveyor start/run/move
  except: power/energy in/on/to/for/at light/lighting/building/office/radio/other/{other_equipment?}
title: You said that energy is still present
practice: Start work only after a test with no movement
description: Any movement or voltage in the test means that the isolation has failed.
correctionHint: 'Report the real result: the machine “did not move”.'
translations:
  es:
    title: Dijiste que todavía hay energía
    practice: Trabaja solo tras una prueba sin movimiento
    description: Cualquier movimiento o voltaje en la prueba significa que el aislamiento falló.
    correctionHint: 'Informa el resultado real: la máquina “did not move”.'
  pt:
    title: Você disse que ainda há energia
    practice: Trabalhe só depois de um teste sem movimento
    description: Qualquer movimento ou tensão no teste significa que o isolamento falhou.
    correctionHint: 'Informe o resultado real: a máquina “did not move”.'
examples:
  passing:
    - I hit start and the belt did not move.
    - There is no energy.
  failing:
    - The belt moved a little.
    - There's still voltage on the motor.
