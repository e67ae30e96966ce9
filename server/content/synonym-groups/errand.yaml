id: errand
phrases:
  - finish/finished/complete/completed/done/wrap-up/wrapped-up
  - grab/grabbed/fetch/fetched/collect/collected/retrieve/retrieved/pack/packed/pick-up/picked-up/gather/gathered
  - get/got/take/took/taken/find/found/log/logged/save/saved (last/more/1-more/another) [belongings]/reading/point/photo/bolt/load
  - load/loaded/unload/unloaded/tip/tipped/dump/dumped/deliver/delivered/drop/dropped/chock/chocked/refuel/refuelled
  - park/parked/move/moved/pull/pulled/drive/driven/bring/brought loader/bolter/rig
  - eat/ate/eaten/shower/showered
  - have/had/take/taken [work_break]/cigarette
