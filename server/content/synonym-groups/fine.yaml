id: fine
phrases:
  - fine
  - okay
  - good
  - alright
  - all right
  - perfect
  - normal
  - sweet
  - great
  - safe
  - ready
