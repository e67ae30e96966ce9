id: over_in_message
phrases:
  - pull/pulled/roll/rolled/tip/tipped/flipped/turned/fell/fallen/knocked/ran/took/bend/bent/keel/topple/scoot over
  - you/please/to move/take over
  - start/started/begin/shift/to/will/during/at/for hand over
  - handing/handed over
  - this/shift/job/work/cleaning/emergency/blast/danger/storm/fire/alarm/break/everything/incident/repair/test/inspection is/was over
  - when/once/until/after ... is over
  - can/will/could take over
  - before i/we/he/she fall over
  - when/if/once/soon-as you can/could move over
  - flame/fire/smoke/slurry/oil is/are all over
  - over and over
