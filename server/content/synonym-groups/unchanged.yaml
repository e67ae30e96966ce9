id: unchanged
phrases:
  - as normal/usual/always/before
  - as (it) is
  - like always/before/this/normal
  - normally
  - same
