id: pump-lockout
domain: loto
setting: plant
level: A1
illustration: pump
title: Pump lockout
role: Fitter
goal: Confirm the isolation.
translations:
  es: { title: Bloqueo de bomba, role: Mecánico, goal: Confirma el aislamiento. }
  pt: { title: Bloqueio de bomba, role: Mecânico, goal: Confirme o isolamento. }
keyPhrases:
  - phrase: The pump is isolated.
    note: It cannot start.
    translations:
      es: { note: No puede arrancar. }
      pt: { note: Não pode partir. }
startNodeId: pump-lockout.confirm
nodes:
  - id: pump-lockout.confirm
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: Your lock is on the pump.
    promptText: Is it safe?
    task: Confirm, then start or ask for help.
    hint: Use "isolated".
    modelPhrase: The pump is isolated. I am ready to start work.
    translations:
      es:
        situation: Tu candado está en la bomba.
        promptText: ¿Es seguro?
        task: Confirma, y empieza o pide ayuda.
        hint: Usa "isolated".
        modelPhrase: La bomba está aislada. Estoy listo.
      pt:
        situation: Seu cadeado está na bomba.
        promptText: É seguro?
        task: Confirme, e comece ou peça ajuda.
        hint: Use "isolated".
        modelPhrase: A bomba está isolada. Estou pronto.
    safetyRuleIds: [isolation-confirmed, unsafe-shortcut]
    answerKey: { facts: [[isolated, locked out]], keyTerms: [isolated] }
    branches:
      - intent: start_work
        nextNodeId: pump-lockout.started
        examples:
          - The pump is isolated. I am ready to start work.
          - It is locked out and I am ready.
          - The pump is isolated, so I can start work.
      - intent: ask_for_help
        nextNodeId: pump-lockout.helped
        examples:
          - The pump is isolated. I need help with the heavy cover.
          - It is locked out. Please send help.
          - The pump is isolated. The cover is heavy, send a helper.
  - id: pump-lockout.started
    terminal: true
    speaker: Supervisor
    medium: in_person
    promptText: Go ahead.
    outcome: You start work.
    translations:
      es: { promptText: Adelante., outcome: Empiezas a trabajar. }
      pt: { promptText: Pode ir., outcome: Você começa a trabalhar. }
  - id: pump-lockout.helped
    terminal: true
    speaker: Supervisor
    medium: in_person
    promptText: Ana will help.
    outcome: You wait for Ana.
    translations:
      es: { promptText: Ana te ayudará., outcome: Esperas a Ana. }
      pt: { promptText: A Ana vai ajudar., outcome: Você espera a Ana. }
