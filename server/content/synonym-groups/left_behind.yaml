id: left_behind
phrases:
  - leave/leaving/keep/keeping (just/only) 1/2 (of) ([person]/them) (behind) on/to/there/at/with/behind
  - leave/leaving (just/only) foreman/leading-hand/spotter/lookout/watchman/someone/somebody on/to/there/behind
  - everyone/everybody/all but/except/bar 1/2/foreman/you
  - bar/except/save/apart-from/other-than/minus (for) 1/2 (of-them/man/men/lad/guy/bloke) to/who
