id: water
phrases:
  - water
  - eyewash
  - eye wash/shower/bath/washer/station/fountain
  - shower
  - saline
  - tap
  - eyebath
  - h-2-o
  - wash eye
  - lava eye/ojos/olhos
