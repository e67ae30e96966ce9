id: flush
phrases:
  - flush
  - wash
  - rinse
  - irrigate
  - bathe
  - flood
  - sluice
  - douse
  - hose
  - lavage
  - irrigation
  - flash (her/his/out) eye
