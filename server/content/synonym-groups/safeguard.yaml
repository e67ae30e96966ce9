id: safeguard
phrases:
  - alarm/interlock/sensor/detector/siren/beeper/buzzer/e-stop/estop/pullcord/pull-cord/pull-wire/lanyard/overload/earth-leakage/piezometer
  - gas/fatigue monitor/camera
  - safety/limit/trip/door switch
  - lightning alert/warning
