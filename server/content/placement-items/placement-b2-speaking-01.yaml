id: placement-b2-speaking-01
level: B2
skill: speaking
type: free_text
prompt: Your manager wants to restart a conveyor now. Disagree politely. Explain that a guard is missing, say what could happen to a worker, and propose fitting the guard first, which takes thirty minutes.
translations:
  es:
    prompt: Tu gerente quiere volver a arrancar una correa transportadora ahora. Discrepa con cortesía. Explica que falta una guarda, di qué podría pasarle a un trabajador y propón instalarla primero, lo que toma treinta minutos.
  pt:
    prompt: Seu gerente quer religar uma correia transportadora agora. Discorde com cortesia. Explique que falta uma proteção, diga o que poderia acontecer a um trabalhador e proponha instalá-la primeiro, o que leva trinta minutos.
modelAnswer: I understand that we are under pressure, but I am afraid we cannot restart yet, because a guard is missing. If we ran the belt, someone could get caught in it. I suggest we fit the guard first, which should only take thirty minutes.
expectedFacts:
  - - I understand
    - I am afraid
    - I appreciate
    - I am sorry
    - I see your point
    - with respect
    - I do not think
    - I would rather
    - I disagree
    - unfortunately
  - - guard is missing
    - missing guard
    - guards is missing
    - guard is still missing
    - guard has been removed
    - guard is off
    - no guard
    - without the guard
    - without a guard
    - guard is not in place
  - - get caught
    - be caught
    - be pulled in
    - get pulled in
    - be injured
    - be seriously injured
    - get injured
    - get hurt
    - be hurt
    - be trapped
    - get trapped
    - be killed
    - serious injury
    - an accident
  - - thirty minutes
    - 30 minutes
    - half an hour
    - half hour
    - thirty-minute
    - 30-minute
