id: move_out
phrases:
  - '[withdraw]'
  - get/got/pull/pulled/move/moved/take/taken/bring/brought/need/want/come/send/order/call/walk/drive/shift ... out/off/away/clear/outside
  - get/pull/move/bring/call ... back
  - remove/removed/clear/cleared/pull/pulled/yank/move/relocate (all/whole) (of) [person]/everyone/everybody/them/truck
  - '[person]/they/everyone/everybody should/must/need/need-to/have-to/has-to pulled/pulling/removed'
  - clear/empty [place]
  - '[person]/everyone/everybody/all/them/they/truck (of-you) out/off'
  - out/off now/immediately
  - no out now
  - get/go/move/take/bring ... safety/safe-place/safe-area/safe-zone/safe-distance
