id: false-friend-intoxicated
explanation: “Intoxicated” is heard as drunk. For gas or chemicals, say “poisoned”.
translations:
  es:
    explanation: “Intoxicated” se entiende como borracho. Intoxicado por gas o químicos es “poisoned”.
  pt:
    explanation: “Intoxicated” é entendido como bêbado. Intoxicado por gás ou produto químico é “poisoned”.
replacements:
  - { phrase: intoxicated by gas, correction: poisoned by gas }
  - { phrase: intoxicated by the gas, correction: poisoned by the gas }
  - { phrase: intoxicated with gas, correction: poisoned by gas }
  - { phrase: intoxicated with the gas, correction: poisoned by the gas }
  - { phrase: intoxicated by carbon monoxide, correction: poisoned by carbon monoxide }
  - { phrase: intoxicated with carbon monoxide, correction: poisoned by carbon monoxide }
  - { phrase: intoxicated by the fumes, correction: poisoned by the fumes }
  - { phrase: intoxicated with cyanide, correction: poisoned by cyanide }
  - { phrase: intoxicated by the smoke, correction: poisoned by the smoke }
  - { phrase: gas intoxication, correction: gas poisoning }
