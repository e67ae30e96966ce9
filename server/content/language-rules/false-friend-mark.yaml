id: false-friend-mark
explanation: An instrument “reads” or “shows” a value.
translations:
  es:
    explanation: 'Un instrumento no “mark” un valor: se dice “reads” o “shows”.'
  pt:
    explanation: 'Um instrumento não “mark” um valor: diz-se “reads” ou “shows”.'
replacements:
  - { phrase: the gas monitor marks, correction: the gas monitor reads }
  - { phrase: the gas detector marks, correction: the gas detector reads }
  - { phrase: the monitor is marking, correction: the monitor reads }
  - { phrase: the detector is marking, correction: the detector reads }
  - { phrase: the gauge is marking, correction: the gauge reads }
  - { phrase: the monitor mark, correction: the monitor reads }
  - { phrase: my monitor mark, correction: my monitor reads }
  - { phrase: my monitor marks, correction: my monitor reads }
  - { phrase: the monitor marks, correction: the monitor reads }
  - { phrase: the detector mark, correction: the detector reads }
