id: no-before-verb
explanation: To make a verb negative, use “do not” or “does not”. “No” alone is easy to miss.
translations:
  es:
    explanation: Para negar un verbo, usa “do not” o “does not”. Un “no” solo se pierde fácilmente.
  pt:
    explanation: Para negar um verbo, use “do not” ou “does not”. Um “no” sozinho passa despercebido.
replacements:
  - { phrase: I no have, correction: I do not have }
  - { phrase: I no know, correction: I do not know }
  - { phrase: I no see, correction: I do not see }
  - { phrase: I no understand, correction: I do not understand }
  - { phrase: I no need, correction: I do not need }
  - { phrase: I no want, correction: I do not want }
  - { phrase: I no go, correction: I do not go }
  - { phrase: I no enter, correction: I do not enter }
  - { phrase: I no leave, correction: I do not leave }
  - { phrase: I no move, correction: I do not move }
  - { phrase: I no touch, correction: I do not touch }
  - { phrase: I no drive, correction: I do not drive }
  - { phrase: I no hear, correction: I do not hear }
  - { phrase: I no feel, correction: I do not feel }
  - { phrase: we no have, correction: we do not have }
  - { phrase: we no know, correction: we do not know }
  - { phrase: we no see, correction: we do not see }
  - { phrase: we no need, correction: we do not need }
  - { phrase: we no go, correction: we do not go }
  - { phrase: we no enter, correction: we do not enter }
  - { phrase: we no start, correction: we do not start }
  - { phrase: we no leave, correction: we do not leave }
  - { phrase: he no have, correction: he does not have }
  - { phrase: he no move, correction: he does not move }
  - { phrase: he no answer, correction: he does not answer }
  - { phrase: he no know, correction: he does not know }
  - { phrase: it no work, correction: it does not work }
  - { phrase: it no move, correction: it does not move }
  - { phrase: it no start, correction: it does not start }
  - { phrase: the belt no move, correction: the belt does not move }
  - { phrase: the belt no start, correction: the belt does not start }
  - { phrase: the conveyor no move, correction: the conveyor does not move }
  - { phrase: the motor no start, correction: the motor does not start }
  - { phrase: the brake no work, correction: the brake does not work }
  - { phrase: the brakes no work, correction: the brakes do not work }
  - { phrase: the pump no work, correction: the pump does not work }
  - { phrase: the fan no work, correction: the fan does not work }
  - { phrase: the radio no work, correction: the radio does not work }
