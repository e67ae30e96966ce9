id: remove
phrases:
  - remove
  - cut
  - take/pull/get/knock/chop/snip/grind/pop/rip/bust (it/them/[removable]) off/out/away
  - take ... off/out
  - break
  - snip
  - chop
  - grind
  - force
  - smash
  - unlock
  - open
  - undo
  - disconnect
  - retire
  - pull
  - move
