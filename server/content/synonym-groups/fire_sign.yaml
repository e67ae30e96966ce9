id: fire_sign
phrases:
  - fire
  - flame
  - burn
  - alight
  - ablaze
  - blaze
