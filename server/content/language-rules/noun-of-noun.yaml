id: noun-of-noun
explanation: English joins two nouns without “of”, with the main noun last.
translations:
  es:
    explanation: El inglés une dos sustantivos sin “of”, con el principal al final.
  pt:
    explanation: O inglês junta dois substantivos sem “of”, com o principal no fim.
replacements:
  - { phrase: test of gases, correction: gas test }
  - { phrase: team of rescue, correction: rescue team }
  - { phrase: room of control, correction: control room }
  - { phrase: button of start, correction: start button }
  - { phrase: monoxide of carbon, correction: carbon monoxide }
  - { phrase: chamber of refuge, correction: refuge chamber }
  - { phrase: permit of work, correction: work permit }
  - { phrase: zone of blast, correction: blast zone }
  - { phrase: boss of shift, correction: shift boss }
  - { phrase: monitor of gas, correction: gas monitor }
  - { phrase: detector of gas, correction: gas detector }
  - { phrase: stop of emergency, correction: emergency stop }
  - { phrase: line of power, correction: power line }
  - { phrase: alarm of gas, correction: gas alarm }
  - { phrase: board of tags, correction: tag board }
