id: stay_out
phrases:
  - stay/keep/remain/stand/wait (well/them/everyone/everybody/people/crew/guys/jumbo/it) out/outside/away/off/back
  - stay/keep/steer/stand (well) clear
  - get/step/move/come back/away
  - back off/away
  - off limits
  - out of bounds
  - no go zone/area
  - stay/keep (well) back/clear
  - not/no/nobody ... anywhere near
  - give ... wide berth
  - stay/keep/remain/stand (well) far/distant
  - keep (your/my/safe) distance
  - wide berth
  - stay/keep hell out/away/off
  - get/move/step (well) clear
  - keep [person]/[machine]/yourself/myself (well) out/away/clear
