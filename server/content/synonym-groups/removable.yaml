id: removable
phrases:
  - lock
  - padlock
  - tag
  - hose
  - guard
  - cover
