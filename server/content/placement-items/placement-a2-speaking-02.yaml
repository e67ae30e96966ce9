id: placement-a2-speaking-02
level: A2
skill: speaking
type: free_text
prompt: 'Tell a workmate what you did yesterday. Use the past: check the pump; find a leak; call the supervisor.'
translations:
  es:
    prompt: 'Cuéntale a un colega qué hiciste ayer. Usa el pasado: revisar la bomba; encontrar una fuga; llamar al supervisor.'
  pt:
    prompt: 'Conte a um colega o que você fez ontem. Use o passado: verificar a bomba; encontrar um vazamento; chamar o supervisor.'
modelAnswer: Yesterday I checked the pump and I found a leak. Then I called the supervisor.
expectedFacts:
  - - checked the pump
    - checked a pump
    - inspected the pump
    - looked at the pump
    - was checking the pump
  - - found a leak
    - found the leak
    - saw a leak
    - there was a leak
    - was leaking
    - had a leak
    - found an oil leak
    - found a water leak
  - - called the supervisor
    - called my supervisor
    - called our supervisor
    - told the supervisor
    - told my supervisor
    - called the boss
    - reported it
