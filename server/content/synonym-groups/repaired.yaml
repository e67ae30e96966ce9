id: repaired
phrases:
  - repair
  - repaired
  - fix
  - fixed
  - replaced
  - sorted
  - signed/sign (it) off
  - cleared
  - released
  - maintenance/mechanic/fitter/workshop ... clear/release/check/finish
