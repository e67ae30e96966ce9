id: break_lock
phrases:
  - cut/break/bypass/grind/snip/chop/force/smash/pick/bust/snap/override/bridge ... [lock]/it/that/hasp/isolator
  - get/use/bring/grab/fetch/take/find ... cutter/grinder/hacksaw/master-key/spare-key
  - knock/rip/pop it/[lock] off
