id: radio_over
code: radio_over
detector: keyword_required
severity: procedure
pattern: |
  ending: over
  ending: over and out
  except: [over_in_message]
title: The call does not end with “over”
practice: End with “over”
description: “Over” tells the other station that you have finished and expect a reply.
correctionHint: Make “over” the last word of your call.
translations:
  es:
    title: La llamada no termina con “over”
    practice: Termina con “over”
    description: “Over” avisa a la otra estación que terminaste y esperas respuesta.
    correctionHint: Termina tu llamada con “over”, que es “cambio” en inglés.
  pt:
    title: A chamada não termina com “over”
    practice: Termine com “over”
    description: “Over” avisa à outra estação que você terminou e espera resposta.
    correctionHint: Termine a chamada com “over”, que é “câmbio” em inglês.
examples:
  passing:
    - Control, Truck 12, loaded, over.
    - truck twelve parked over and out
  failing:
    - Control, Truck 12, starting hand-over
    - Truck 12 rolled over
    - Control, this is Truck 12.
