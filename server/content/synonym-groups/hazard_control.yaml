id: hazard_control
phrases:
  - '[lock]/[barrier]/lockout/isolation/permit/standby/monitor/detector/guard/siren/sign/chock/strap/windrow/training/ticket/licence/license'
