id: placement-b1-speaking-01
level: B1
skill: speaking
type: free_text
prompt: 'Report an accident to the medical centre. Use these notes: Paulo / slip on the stairs / ten minutes ago; hurt his ankle; not able to walk; ask for a paramedic.'
translations:
  es:
    prompt: Reporta un accidente al centro médico. Paulo resbaló en la escalera hace diez minutos, se lastimó el tobillo y no puede caminar. Pide un paramédico.
  pt:
    prompt: Relate um acidente ao centro médico. Paulo escorregou na escada há dez minutos, machucou o tornozelo e não consegue andar. Peça um paramédico.
modelAnswer: Paulo slipped on the stairs ten minutes ago. He has hurt his ankle and he cannot walk. Could you send a paramedic, please?
expectedFacts:
  - - slipped on the stairs
    - slipped on the steps
    - fell on the stairs
    - fell down the stairs
    - Paulo slipped
    - he slipped
    - has slipped
  - - hurt his ankle
    - injured his ankle
    - twisted his ankle
    - sprained his ankle
    - ankle hurts
    - ankle is hurt
    - ankle is injured
    - ankle injury
  - - cannot walk
    - can't walk
    - is not able to walk
    - isn't able to walk
    - unable to walk
    - could not walk
  - - send a paramedic
    - need a paramedic
    - needs a paramedic
    - send the paramedic
    - send us a paramedic
    - paramedic come
    - send an ambulance
    - send a medic
