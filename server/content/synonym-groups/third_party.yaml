id: third_party
phrases:
  - he/she/they/who/somebody/someone
  - '{blamed_person?}'
  - night/day/last/other/previous shift
  - bolting-crew/bolter/fitter/contractor/engineer/maintenance/electrician
