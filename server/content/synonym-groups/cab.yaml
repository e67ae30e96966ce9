id: cab
phrases:
  - cab
  - cabin
  - cabine
  - truck
  - vehicle
  - machine
  - seat
  - inside
  - on board
  - aboard
  - cockpit
  - rig
  - equipment
  - lorry
  - unit
  - cabina
  - camion
  - wheel
