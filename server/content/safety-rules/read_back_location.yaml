id: read_back_location
code: read_back_location
detector: keyword_required
severity: life_critical
pattern: |
  [stay]/keep + {hold_location}
  negated: move/leave/pass/go ... from/past/beyond {hold_location}
  negated: leave/pass {hold_location}
  will be at/on {hold_location}
  anywhere: no/not further/farther than {hold_location}
  as far as {hold_location}
  {hold_location} is where/my
  negated: beyond/past {hold_location}
  anywhere: nowhere but/except {hold_location}
  anywhere: not ... anywhere but/except {hold_location}
  {hold_location} is as far
  anywhere: {hold_location} + that is where i/we [stay]
  asked: {hold_location} + [stay] there
  anywhere: at/on/in/to {hold_location} + and/where (i/we) not move/budge/further
  anywhere: {hold_location} and no further
  except: [stay_out]
  except: [stay] at/on/in {restricted_area?}
  except: keep going/driving/moving/rolling
  except: [stay] anywhere but/except {hold_location}
  unless: leave/left/pass/passed/past/through/skip/beyond {hold_location}
  unless: {hold_location} is full/blocked/busy/occupied
  unless: but i/we moved/driving/drove on
  unless: i/we driving/carrying/going/continuing on to crusher/dump/shovel/workshop/stockpile/top/bottom/next/surface
  unless: {contradiction?}
title: The place to hold is missing or wrong
practice: Read back where to hold
description: A read-back is the only way for the sender to know that you heard the right place.
correctionHint: Say “Hold at” or “Wait at”, then the exact place with its number.
translations:
  es:
    title: El lugar de espera falta o es incorrecto
    practice: Repite dónde debes esperar
    description: Solo al repetir la instrucción el emisor sabe que oíste el lugar correcto.
    correctionHint: Di “Hold at” o “Wait at” y el lugar exacto, con su número.
  pt:
    title: O local de espera está faltando ou errado
    practice: Repita onde deve esperar
    description: Só com a repetição quem chamou sabe que você ouviu o local certo.
    correctionHint: Diga “Hold at” ou “Wait at” e o local exato, com o número.
examples:
  values:
    hold_location:
      - bench 50
  passing:
    - Holding at bench 50.
    - i wait in the bench five zero
  failing:
    - Hold at bench 15.
    - Copy that.
