id: placement-a2-speaking-01
level: A2
skill: speaking
type: free_text
prompt: 'Call your supervisor. Say in full sentences: your truck has a flat tyre; you are near the workshop; you need a mechanic.'
translations:
  es:
    prompt: 'Llama a tu supervisor. Di con oraciones completas: tu camión tiene un neumático pinchado; estás cerca del taller; necesitas un mecánico.'
  pt:
    prompt: 'Chame seu supervisor. Diga com frases completas: seu caminhão tem um pneu furado; você está perto da oficina; precisa de um mecânico.'
modelAnswer: Hello, my truck has a flat tyre. I have stopped near the workshop. Can you send a mechanic, please?
expectedFacts:
  - - flat tyre
    - flat tire
    - tyre is flat
    - tire is flat
    - a puncture
    - has a flat
  - - near the workshop
    - close to the workshop
    - next to the workshop
    - by the workshop
    - outside the workshop
    - near the shop
  - - need a mechanic
    - send a mechanic
    - call a mechanic
    - need the mechanic
    - send the mechanic
    - send me a mechanic
    - mechanic come
    - need a fitter
    - send a fitter
