id: false-friend-push
explanation: “Push” is away from you. Towards you is “pull”.
translations:
  es:
    explanation: “Push” es empujar. Tirar o jalar es “pull”.
  pt:
    explanation: “Push” é empurrar. Puxar é “pull”.
replacements:
  - { phrase: push the pull cord, correction: pull the pull cord }
  - { phrase: pushed the pull cord, correction: pulled the pull cord }
  - { phrase: push the emergency cord, correction: pull the emergency cord }
  - { phrase: pushed the emergency cord, correction: pulled the emergency cord }
  - { phrase: push the trip wire, correction: pull the trip wire }
  - { phrase: pushed the trip wire, correction: pulled the trip wire }
  - { phrase: push the lanyard, correction: pull the lanyard }
