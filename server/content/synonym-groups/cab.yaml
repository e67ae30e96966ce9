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
