id: irregular-plural
explanation: 'This plural is irregular: it does not add -s.'
translations:
  es:
    explanation: 'Este plural es irregular: no se forma con -s.'
  pt:
    explanation: 'Este plural é irregular: não se forma com -s.'
replacements:
  - { phrase: firemans, correction: firefighters }
  - { phrase: two mans, correction: two men }
  - { phrase: three mans, correction: three men }
  - { phrase: four mans, correction: four men }
  - { phrase: two womans, correction: two women }
  - { phrase: his foots, correction: his feet }
  - { phrase: my foots, correction: my feet }
  - { phrase: feets, correction: feet }
  - { phrase: tooths, correction: teeth }
