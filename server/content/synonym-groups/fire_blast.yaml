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
