id: lock
phrases:
  - lock
  - padlock
  - locker
