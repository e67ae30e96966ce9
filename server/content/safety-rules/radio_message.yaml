id: radio_message
code: radio_message
detector: keyword_required
severity: procedure
pattern: |
  other than: [radio_procedure_word]/{call_sign}/{other_station?}
  anywhere: i/we am/are okay
title: The call has no message
practice: Give your message
description: A call with no message occupies the channel and tells the other station nothing.
correctionHint: After the call signs, say what you need or what you see.
translations:
  es:
    title: La llamada no tiene mensaje
    practice: Da tu mensaje
    description: Una llamada sin mensaje ocupa el canal y no informa nada a la otra estación.
    correctionHint: Después de los indicativos, di qué necesitas o qué ves.
  pt:
    title: A chamada não tem mensagem
    practice: Dê sua mensagem
    description: Uma chamada sem mensagem ocupa o canal e não informa nada à outra estação.
    correctionHint: Depois dos indicativos, diga o que você precisa ou o que vê.
examples:
  values:
    call_sign:
      - Truck 12
  passing:
    - Control, Truck 12. I am at the dump, over.
  failing:
    - Control, this is Truck 12, over.
