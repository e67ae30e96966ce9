id: length_units
phrases:
  - metres
  - meters
  - centimetres
  - centimeters
  - cm
  - millimetres
  - millimeters
  - mm
  - feet
  - inches
  - yards
  - km
