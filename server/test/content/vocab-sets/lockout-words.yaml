id: lockout-words
process: lockout
settings: [plant, underground]
level: A1
title: Lockout
translations:
  es: { title: Bloqueo }
  pt: { title: Bloqueio }
items:
  - id: padlock
    term: padlock
    definition: A lock that you can carry.
    example: Put your padlock on the isolator.
    safetyCritical: true
    equivalents: { es: [candado], pt: [cadeado] }
    translations:
      es: { definition: Una cerradura portátil. }
      pt: { definition: Uma fechadura portátil. }
  - id: isolator
    term: isolator
    definition: A switch that cuts the power.
    example: Don't touch the isolator.
    safetyCritical: true
    equivalents: { es: [seccionador], pt: [chave seccionadora] }
    regionalVariants:
      - { region: US, term: disconnect }
    translations:
      es: { definition: Un interruptor que corta la energía. }
      pt: { definition: Uma chave que corta a energia. }
