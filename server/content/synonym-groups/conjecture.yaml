id: conjecture
phrases:
  - probably/obviously/clearly/surely/evidently/presumably/doubtless/undoubtedly
  - most/very likely
  - no doubt
  - must (not) have
  - bound to have
