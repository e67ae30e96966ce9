id: false-friend-team
explanation: A “team” is people. A machine is “equipment”.
translations:
  es:
    explanation: “Team” es un equipo de personas. Una máquina es “equipment”.
  pt:
    explanation: “Team” é uma equipe de pessoas. Uma máquina é “equipment”.
replacements:
  - { phrase: the team is locked out, correction: the equipment is locked out }
  - { phrase: the team is broken, correction: the equipment is broken }
  - { phrase: the team is damaged, correction: the equipment is damaged }
  - { phrase: the team is out of service, correction: the equipment is out of service }
  - { phrase: the team is de-energised, correction: the equipment is de-energised }
  - { phrase: turn off the team, correction: turn off the equipment }
  - { phrase: switch off the team, correction: switch off the equipment }
  - { phrase: repair the team, correction: repair the equipment }
  - { phrase: operate the team, correction: operate the equipment }
  - { phrase: lock out the team, correction: lock out the equipment }
