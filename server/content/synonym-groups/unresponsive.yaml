id: unresponsive
phrases:
  - unconscious
  - unresponsive
  - out cold
  - passed/knocked/blacked out
  - he/she/tom/dan/but/and not awake/conscious/respond/breathe
  - stopped breathing
