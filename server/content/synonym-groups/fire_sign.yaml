id: fire_sign
phrases:
  - fire
  - flame
  - burn
  - alight
  - ablaze
  - blaze
  - aflame
  - ignited
  - burnt
  - burned
  - lit up
  - gone up
  - engine/truck/motor/she going up
