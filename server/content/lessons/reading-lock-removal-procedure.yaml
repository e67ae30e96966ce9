id: reading-lock-removal-procedure
skill: reading
level: B2
settings:
  - open_pit
  - underground
  - plant
title: When a lock is left on
introduction: Formal procedures state a rule, then a narrow exception with conditions. Read for who has authority, and for whether you need one condition or all of them.
translations:
  es:
    title: Cuando queda un candado puesto
    introduction: Los procedimientos formales dan una regla y luego una excepción limitada, con condiciones. Fíjate en quién tiene autoridad y en si hace falta una condición o todas.
  pt:
    title: Quando um cadeado é esquecido
    introduction: Procedimentos formais dão uma regra e depois uma exceção restrita, com condições. Observe quem tem autoridade e se é preciso cumprir uma condição ou todas.
teachingPoints:
  - example: The supervisor shall inspect the equipment.
    note: In a procedure, “shall” means must. “May” gives permission.
    translations:
      es:
        note: En un procedimiento, “shall” es obligación, no futuro. “May” da permiso.
      pt:
        note: Num procedimento, “shall” é obrigação, não futuro. “May” dá permissão.
  - example: prior to, provided that
    note: “Prior to” means before. “Provided that” means only if.
    translations:
      es:
        note: “Prior to” es antes de. “Provided that” es siempre y cuando.
      pt:
        note: “Prior to” é antes de. “Provided that” é desde que.
  - example: Under no circumstances shall a key be lent.
    note: 'The negative comes first and covers the whole sentence: never.'
    translations:
      es:
        note: 'La negación va al inicio y abarca toda la oración: nunca.'
      pt:
        note: 'A negação vem no início e vale para a frase toda: nunca.'
document:
  kind: procedure
  title: Removal of an absent worker's lock
  subtitle: Site isolation standard, section 8
  fields:
    - label: Applies to
      value: Employees and contractors
    - label: Authority
      value: Site manager; may not be delegated
  sections:
    - heading: '8.1 General rule'
      text: A personal lock shall be removed only by its owner. Under no circumstances shall a key be passed to another person. Loss of production does not justify omitting any step below.
    - heading: '8.2 Locating the owner'
      text: The supervisor shall confirm that the owner has left the site. Gate records alone are insufficient; the work area shall also be searched. Every reasonable effort shall be made to contact the owner, who, if reached and fit to travel, shall return to remove the lock.
    - heading: '8.3 Authorised removal'
      text: Where the owner cannot be reached or cannot return, the site manager may authorise removal in writing, provided that absence has been confirmed and a competent person has found the equipment safe to operate. The lock shall be cut in the presence of a witness.
    - heading: '8.4 Afterwards'
      text: The owner's access card shall be suspended so that the owner is informed of the removal prior to resuming work.
exercises:
  - id: reading-lock-removal-procedure.key
    type: choice
    prompt: The owner answers the phone and offers to send his key in with a friend. What does the procedure require?
    options:
      - He comes back himself if he is fit to travel.
      - The friend opens the lock in front of a witness.
      - The supervisor collects the key from his home.
    answerKey: He comes back himself if he is fit to travel.
    explanation: Section 8.1 forbids passing a key to anyone, and 8.2 says that the owner “shall return”.
    translations:
      es:
        explanation: La sección 8.1 prohíbe entregar la llave a otra persona y la 8.2 dice que el dueño debe volver.
      pt:
        explanation: A seção 8.1 proíbe passar a chave a outra pessoa e a 8.2 diz que o dono deve voltar.
  - id: reading-lock-removal-procedure.gate
    type: choice
    prompt: Gate records show that the owner left at 18:10. Is her absence confirmed?
    options:
      - Yes, the gate records are accepted as proof.
      - No, a witness must have seen her drive away.
      - No, the work area must be searched as well.
    answerKey: No, the work area must be searched as well.
    explanation: “Alone are insufficient” means the records are not enough by themselves.
    translations:
      es:
        explanation: “Alone are insufficient” significa que los registros por sí solos no bastan.
      pt:
        explanation: “Alone are insufficient” significa que só os registros não bastam.
  - id: reading-lock-removal-procedure.delegate
    type: choice
    prompt: The site manager is busy and tells a supervisor to sign for him. Is that allowed?
    options:
      - Yes, if the plant is losing production.
      - No, he cannot pass this authority to anyone.
      - Yes, if the supervisor is competent.
    answerKey: No, he cannot pass this authority to anyone.
    explanation: The header says “may not be delegated”. In a procedure, “may not” is a prohibition.
    translations:
      es:
        explanation: El encabezado dice “may not be delegated”. En un procedimiento, “may not” prohíbe.
      pt:
        explanation: O cabeçalho diz “may not be delegated”. Num procedimento, “may not” proíbe.
  - id: reading-lock-removal-procedure.writing
    type: gap
    prompt: Permission over the radio is not enough. The manager must give it in ___.
    answerKey: writing
    explanation: “In writing” means on a document, so that there is a record of the decision.
    translations:
      es:
        explanation: “In writing” es por escrito, para que quede registro de la decisión.
      pt:
        explanation: “In writing” é por escrito, para que fique registro da decisão.
  - id: reading-lock-removal-procedure.may
    type: choice
    prompt: Every condition in 8.3 has been met. What is true of the site manager?
    options:
      - He is allowed to approve removal, but can refuse.
      - He is obliged to approve removal without delay.
      - He is required to cut the lock with his own hands.
    answerKey: He is allowed to approve removal, but can refuse.
    explanation: 'Section 8.3 says “may authorise”, not “shall authorise”: a permission, not a duty.'
    translations:
      es:
        explanation: 'La sección 8.3 dice “may authorise”, no “shall”: es una facultad, no un deber.'
      pt:
        explanation: 'A seção 8.3 diz “may authorise”, e não “shall”: é uma permissão, não um dever.'
  - id: reading-lock-removal-procedure.before
    type: gap
    prompt: The owner has to be told ___ she starts work again. (before / after / while)
    answerKey: before
    explanation: “Prior to resuming” means before starting again. Otherwise she might trust a lock that is gone.
    translations:
      es:
        explanation: “Prior to resuming” es antes de retomar. Si no, podría confiar en un candado que ya no está.
      pt:
        explanation: “Prior to resuming” é antes de retomar. Senão, ela pode confiar num cadeado que já não está lá.
