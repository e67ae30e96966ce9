id: state-without-ed
explanation: 'A state needs the -ed form: isolated, locked, stopped.'
translations:
  es:
    explanation: 'Un estado necesita la forma con -ed: isolated, locked, stopped.'
  pt:
    explanation: 'Um estado precisa da forma com -ed: isolated, locked, stopped.'
replacements:
  - { phrase: is isolate, correction: is isolated }
  - { phrase: are isolate, correction: are isolated }
  - { phrase: it is lock out, correction: it is locked out }
  - { phrase: conveyor is lock out, correction: conveyor is locked out }
  - { phrase: it is tag out, correction: it is tagged out }
  - { phrase: truck is tag out, correction: truck is tagged out }
  - { phrase: area is barricade, correction: area is barricaded }
  - { phrase: heading is barricade, correction: heading is barricaded }
  - { phrase: is injure, correction: is injured }
  - { phrase: belt is stop, correction: belt is stopped }
  - { phrase: truck is stop, correction: truck is stopped }
  - { phrase: I am park, correction: I am parked }
  - { phrase: truck is park, correction: truck is parked }
  - { phrase: pressure is release, correction: pressure is released }
