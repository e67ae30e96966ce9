id: enter
phrases:
  - enter
  - entry
  - access
  - go/get/climb/jump/step/walk/run/come/head/heading/hop/nip/duck/pop/dash/sneak/slip/crawl/reach/lean/drive/move/dive/rush/drop/dart/zip/tram (back/straight/down) in/into/inside/under/underneath/onto
  - go down
  - stick/put/poke head in/inside
  - slide/squeeze/shimmy/scramble/venture/wander/creep/scoot/whip/sprint/race/pass (back/straight/down) in/into/inside/under
  - set foot in/inside/on/under
