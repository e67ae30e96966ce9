id: lock
phrases:
  - lock
  - padlock
  - locker
  - candado
  - cadeado
