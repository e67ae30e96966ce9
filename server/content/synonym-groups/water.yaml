id: water
phrases:
  - water
  - eyewash
  - eye wash/shower/bath/washer/station/fountain
  - shower
  - saline
