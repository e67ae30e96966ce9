id: duration
phrases:
  - '[under_fifteen]/15/20/30/few/couple (of) (more) [minutes]'
