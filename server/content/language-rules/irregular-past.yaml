id: irregular-past
explanation: 'This verb is irregular: its past does not end in -ed.'
translations:
  es:
    explanation: 'Este verbo es irregular: su pasado no termina en -ed.'
  pt:
    explanation: 'Este verbo é irregular: o passado dele não termina em -ed.'
replacements:
  - { phrase: falled, correction: fell }
  - { phrase: cutted, correction: cut }
  - { phrase: hurted, correction: hurt }
  - { phrase: putted, correction: put }
  - { phrase: hitted, correction: hit }
  - { phrase: breaked, correction: broke }
  - { phrase: goed, correction: went }
  - { phrase: taked, correction: took }
  - { phrase: leaved, correction: left }
  - { phrase: drived, correction: drove }
  - { phrase: telled, correction: told }
  - { phrase: sayed, correction: said }
  - { phrase: finded, correction: found }
  - { phrase: shutted, correction: shut }
  - { phrase: sended, correction: sent }
  - { phrase: catched, correction: caught }
  - { phrase: feeled, correction: felt }
  - { phrase: sleeped, correction: slept }
  - { phrase: maked, correction: made }
  - { phrase: runned, correction: ran }
  - { phrase: comed, correction: came }
  - { phrase: bringed, correction: brought }
  - { phrase: holded, correction: held }
  - { phrase: speaked, correction: spoke }
