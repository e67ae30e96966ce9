id: conflicting_instruction.name
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A numbered place or machine that the situation does not have.
  mention: {numbered_noun?} [unit_number]
  mention: {wrong_name?}
  unless: {expected_name?}
  except: {known_name?}
  except: [unit_number] [time_units]/[length_units]/tonne/people/percent
title: That is the wrong name or number
practice: Name the right place and machine
description: People go to the place, and work on the machine, that you name.
correctionHint: Check the name and the number in the situation, and say them again.
translations:
  es:
    title: Ese nombre o número no es el correcto
    practice: Nombra el lugar y la máquina correctos
    description: La gente va al lugar, y trabaja en la máquina, que tú nombras.
    correctionHint: Revisa el nombre y el número en la situación y dilos otra vez.
  pt:
    title: Esse nome ou número está errado
    practice: Diga o local e a máquina certos
    description: As pessoas vão ao local, e trabalham na máquina, que você disser.
    correctionHint: Confira o nome e o número na situação e diga de novo.
examples:
  values:
    numbered_noun: [heading]
    known_name: [heading 4/7]
  passing:
    - Stay out of heading 4. Take the jumbo to heading 7.
    - Heading 7, not heading 6.
  failing:
    - Go to heading 6.
