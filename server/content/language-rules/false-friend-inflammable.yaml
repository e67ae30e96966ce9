id: false-friend-inflammable
explanation: Some people hear “inflammable” as “does not burn”. Say “flammable”.
translations:
  es:
    explanation: Algunas personas entienden “inflammable” como “no se quema”. Di “flammable”.
  pt:
    explanation: Algumas pessoas entendem “inflammable” como “não queima”. Diga “flammable”.
replacements:
  - { phrase: is inflammable, correction: is flammable }
  - { phrase: are inflammable, correction: are flammable }
  - { phrase: not inflammable, correction: not flammable }
  - { phrase: very inflammable, correction: very flammable }
  - { phrase: highly inflammable, correction: highly flammable }
  - { phrase: inflammable gas, correction: flammable gas }
  - { phrase: inflammable gases, correction: flammable gases }
  - { phrase: inflammable liquid, correction: flammable liquid }
  - { phrase: inflammable material, correction: flammable material }
