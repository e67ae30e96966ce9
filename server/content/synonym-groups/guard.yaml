id: guard
phrases:
  - guard
  - protection
  - cover
  - guarding
  - protector
  - mesh
  - cage
  - shield
  - safeguard
