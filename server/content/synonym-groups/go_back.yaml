id: go_back
phrases:
  - go/head/run/nip/pop/duck/dash/walk/climb/drive/sneak/slip/hop/shoot/pass/hurry/race (straight) back
  - return
  - reenter
  - re enter
