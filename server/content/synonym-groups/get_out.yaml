id: get_out
phrases:
  - get/go/climb/jump/step/hop/come/bail/nip/pop/duck/slip/head/heading/run/walk/dash/leap/sneak (back/straight) out/outside/off/down
  - jump
  - leap
  - exit
  - descend
  - dismount
  - evacuate
  - abandon
  - leave
  - bail
  - walk/run away
  - run for it
  - open door
  - use/take/down ladder/stairs/steps
