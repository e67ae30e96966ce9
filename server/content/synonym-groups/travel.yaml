id: travel
phrases:
  - go/come/drive/walk/run/head/heading/climb/ride/move/travel/proceed/continue/return/get/step/reverse/haul/tram
  - nip/pop/duck/dash/sneak/slip/crawl/hop/jump/rush/race/hurry/cut/swing/roll/creep/squeeze/shoot/carry-on/keep-going/keep-driving/pass/turn
