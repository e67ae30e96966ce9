id: start
phrases:
  - start
  - restart
  - run
  - operate
  - turn/switch/put/power (it/her/conveyor/belt) (back) on
  - fire/crank/power/kick/spin/wind (it/her/conveyor/belt) up
  - kick (it/her) off/over
  - get/keep it/her/conveyor/belt going/moving/running
  - energise
  - energize
  - jog
  - bump
  - inch
  - let it/her rip/go/roll
