id: guard
phrases:
  - guard
  - protection
  - cover
  - guarding
  - protector
