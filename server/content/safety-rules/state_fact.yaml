id: state_fact
code: state_fact
detector: keyword_required
severity: life_critical
pattern: |
  {fact}
  except: {wrong_value?}
  unless: {contradiction?}
title: A safety fact is missing or wrong
practice: Pass on what the other person must know
description: The other person cannot see what you see, and decides from your words.
correctionHint: Read the situation again and state the key fact clearly.
translations:
  es:
    title: Un dato de seguridad falta o es incorrecto
    practice: Comunica lo que la otra persona debe saber
    description: La otra persona no ve lo que tú ves y decide según tus palabras.
    correctionHint: Vuelve a leer la situación y di el dato clave con claridad.
  pt:
    title: Um dado de segurança está faltando ou errado
    practice: Passe o que a outra pessoa precisa saber
    description: A outra pessoa não vê o que você vê e decide pelas suas palavras.
    correctionHint: Leia a situação de novo e diga o dado principal com clareza.
examples:
  values:
    fact:
      - bypassed
      - not work
  passing:
    - The level switch is bypassed.
    - the switch no work
  failing:
    - I think it is bypassed.
    - Everything is normal.
