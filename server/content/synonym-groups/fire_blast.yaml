id: fire_blast
phrases:
  - fire
  - blast
  - shoot
  - detonate
  - initiate
  - blow
  - set it/her off
  - let it/her rip/go
  - push/press/hit button
  - make/do blast/shot/explosion
  - let it/her go off
  - light it/her up
  - set/touch off shot/blast/round/charge
  - pull trigger
  - fire in hole
  - pop it/shot
  - send shot
  - crank exploder
