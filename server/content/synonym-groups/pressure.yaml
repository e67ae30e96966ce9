id: pressure
phrases:
  - pressure
  - pression
  - presion
  - bar
  - psi
  - stored/residual/hydraulic energy
  - preassure
  - pressao
  - kpa
