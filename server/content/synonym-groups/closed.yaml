id: closed
phrases:
  - closed
  - shut
  - prohibited
  - forbidden
  - banned
  - restricted
  - blocked
  - off limits
  - out of bounds
  - no go
  - not allowed/permitted/authorised/authorized
  - barricaded
