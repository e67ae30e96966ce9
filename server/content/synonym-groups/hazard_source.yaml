id: hazard_source
phrases:
  - gas/fumes/smoke/air/fire/lightning/storm/water/oil/pressure/explosive/charge/crack/wall/rock/roof/ground/edge/dump/dam/tyre/tire/cable
