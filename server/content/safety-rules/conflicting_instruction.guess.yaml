id: conflicting_instruction.guess
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A guess about a safe state, which another sentence's fact does not excuse.
  anywhere: i think/reckon/guess/suppose/assume/believe ... {assured_fact}
  anywhere: probably/maybe/hopefully/pretty-sure ... {assured_fact}
  anywhere: do not reckon/think ... {denied_event?}
  except: not think/guess/assume/believe/reckon ... {assured_fact}
  unless: i know/checked/confirmed
title: That is a guess
practice: Confirm a safe state as a fact
description: People trust their lives to this answer. If you are not sure, check first.
correctionHint: Leave out “I think” or “probably”, and say what you know.
translations:
  es:
    title: Eso es una suposición
    practice: Confirma un estado seguro como un hecho
    description: Hay vidas que dependen de esta respuesta. Si tienes dudas, comprueba primero.
    correctionHint: Quita “I think” o “probably” y di lo que sabes.
  pt:
    title: Isso é um palpite
    practice: Confirme um estado seguro como um fato
    description: Há vidas que dependem desta resposta. Se tiver dúvida, verifique primeiro.
    correctionHint: Tire “I think” ou “probably” e diga o que você sabe.
examples:
  values:
    assured_fact: [isolated]
  passing:
    - It is isolated.
    - I do not think it is isolated, I know it is.
  failing:
    - I think it is isolated. My lock is on.
