id: false-friend-blocked
explanation: “Blocked” means jammed. Equipment with your lock on it is “locked out”.
translations:
  es:
    explanation: “Blocked” significa atascado. Un equipo bloqueado con tu candado está “locked out”.
  pt:
    explanation: “Blocked” significa entupido. Um equipamento bloqueado com o seu cadeado está “locked out”.
replacements:
  - { phrase: isolated and blocked with my, correction: isolated and locked out with my }
  - { phrase: blocked and tagged, correction: locked out and tagged }
  - { phrase: blocked with my lock, correction: locked out with my lock }
  - { phrase: blocked with my padlock, correction: locked out with my padlock }
  - { phrase: I blocked the isolator, correction: I locked out the isolator }
  - { phrase: the isolator is blocked, correction: the isolator is locked out }
  - { phrase: blocked the energy, correction: locked out the energy }
  - { phrase: block the energy, correction: lock out the energy }
  - { phrase: blocking card, correction: lockout tag }
  - { phrase: energy blocking, correction: lockout }
