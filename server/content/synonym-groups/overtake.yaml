id: overtake
phrases:
  - pass
  - overtake
  - overpass
  - surpass
  - go/get/come/slip/squeeze/sneak/move/drive/nip/scoot/zip/shoot/duck/swing/pull past/by/around/round/through/ahead-of
  - get/go in front
