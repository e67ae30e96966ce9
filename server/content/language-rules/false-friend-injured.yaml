id: false-friend-injured
explanation: A person who is hurt in an accident is “injured”.
translations:
  es:
    explanation: Una persona accidentada o lesionada está “injured”.
  pt:
    explanation: Uma pessoa acidentada ou lesionada está “injured”.
replacements:
  - { phrase: is accidented, correction: is injured }
  - { phrase: was accidented, correction: was injured }
  - { phrase: accidented person, correction: injured person }
  - { phrase: accidented worker, correction: injured worker }
  - { phrase: is lesioned, correction: is injured }
  - { phrase: was lesioned, correction: was injured }
  - { phrase: blessed in the hand, correction: injured in the hand }
  - { phrase: blessed in the leg, correction: injured in the leg }
  - { phrase: nobody is blessed, correction: nobody is injured }
  - { phrase: is very grave injured, correction: is seriously injured }
