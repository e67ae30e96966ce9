id: record_change
phrases:
  - but/just/please/better/maybe/us/so (i/we/you) (can/could) (please/better) write/put/record/log/tell-them
  - just/please/better/us (you) say
  - write/say/put ... instead/at-home/before-shift
  - put/write (down) that he/she/it/i/we/you/there
  - leave/keep it as minor
