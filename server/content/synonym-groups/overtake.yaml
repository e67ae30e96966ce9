id: overtake
phrases:
  - pass
  - overtake
  - overpass
  - surpass
  - go/get/come/slip/squeeze/sneak/move/drive/nip/scoot/zip/shoot/duck/swing/pull past/by/around/round/through/ahead-of
  - get/go in front
  - wave/let me/us through/past/by/around/round
  - get/go/move/pull ahead of
  - come/go up/on/down left/right/inside/outside
  - advance
  - pas
  - get round
  - to/can/may (i) past
  - get ahead
  - come/go on through/past/by
  - call/bring me/us through/past/around
  - room/space/way for me
