id: record_change
phrases:
  - but/just/please/better/maybe/us/so (i/we/you) (can/could) (please/better) write/put/record/log/tell-them
  - just/please/better/us (you) say
  - write/say/put ... instead/at-home/before-shift
  - leave/keep it as minor
