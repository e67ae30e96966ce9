id: misfire
phrases:
  - misfire
  - misfired
  - miss/mis fire/fired
  - unexploded
  - undetonated
  - unfired
  - dud
  - live explosive/charge/hole/detonator/det/shot/powder/round
  - failed/missed shot/blast/hole/charge/detonator/explosive
  - explosive/charge/hole/detonator/shot/dynamite/round ... not explode/exploded/fire/fired/detonate/detonated/blow/go
  - charge/hole/detonator/shot/explosive ... failed
  - explosive/dynamite ... left/still/remain/without
  - is/are/have/still explosive/dynamite
