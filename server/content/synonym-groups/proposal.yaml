id: proposal
phrases:
  - should/must/need-to/have-to/let-us/just/nothing/careful/carefully/attention
  - i/we/you/he/she/they will/can/could
  - tell/leave/wait/forget/remind
