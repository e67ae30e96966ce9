id: clear_state
phrases:
  - clear
  - cleared
  - safe
  - empty
  - free
  - evacuated
