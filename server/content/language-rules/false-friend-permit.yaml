id: false-friend-permit
explanation: A “permit” is a signed document. “Permission” is a person saying yes.
translations:
  es:
    explanation: “Permit” es un documento firmado. “Permission” es que alguien diga que sí.
  pt:
    explanation: “Permit” é um documento assinado. “Permission” é alguém dizer que sim.
replacements:
  - { phrase: confined space permission, correction: confined space permit }
  - { phrase: hot work permission, correction: hot work permit }
  - { phrase: a work permission, correction: a work permit }
  - { phrase: sign the permission, correction: sign the permit }
  - { phrase: signed the permission, correction: signed the permit }
  - { phrase: permission of work, correction: work permit }
  - { phrase: request permit to pass, correction: request permission to pass }
  - { phrase: request permit to overtake, correction: request permission to overtake }
