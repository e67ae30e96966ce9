id: false-friend-security
explanation: “Security” is about theft and guards. Protection from accidents is “safety”.
translations:
  es:
    explanation: “Security” es vigilancia contra robos. La seguridad contra accidentes es “safety”.
  pt:
    explanation: “Security” é vigilância contra roubos. A segurança contra acidentes é “safety”.
replacements:
  - { phrase: security glasses, correction: safety glasses }
  - { phrase: security boots, correction: safety boots }
  - { phrase: security shoes, correction: safety shoes }
  - { phrase: security harness, correction: safety harness }
  - { phrase: security helmet, correction: safety helmet }
  - { phrase: security vest, correction: safety vest }
  - { phrase: security distance, correction: safety distance }
  - { phrase: security data sheet, correction: safety data sheet }
  - { phrase: security shower, correction: safety shower }
  - { phrase: security valve, correction: safety valve }
  - { phrase: security berm, correction: safety berm }
  - { phrase: security belt, correction: seat belt }
