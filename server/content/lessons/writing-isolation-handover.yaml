id: writing-isolation-handover
skill: writing
level: B2
settings:
  - open_pit
  - underground
  - plant
title: Hand over an isolation
introduction: When a job runs past the end of the shift, the next crew inherits your isolation. Write so that there is only one way to read each state, number and unfinished step.
translations:
  es:
    title: Entrega un bloqueo por escrito
    introduction: Cuando un trabajo sigue después de tu turno, la siguiente cuadrilla hereda tu bloqueo. Escribe de modo que cada estado, número y paso pendiente tenga una sola lectura.
  pt:
    title: Repasse um bloqueio por escrito
    introduction: Quando um trabalho passa do fim do turno, a próxima equipe herda seu bloqueio. Escreva de modo que cada estado, número e etapa pendente tenha uma única leitura.
teachingPoints:
  - example: 'Breaker open: power off. Valve closed: no flow.'
    note: An open switch stops flow, but an open valve allows it. State the result.
    translations:
      es:
        note: Un interruptor abierto corta el paso; una válvula abierta lo permite. Indica el resultado.
      pt:
        note: Uma chave aberta corta a passagem; uma válvula aberta a permite. Informe o resultado.
  - example: The gauge reads 2.5 bar.
    note: Use a decimal point and a unit. In English, 2,500 is two and a half thousand.
    translations:
      es:
        note: Usa punto decimal y unidad. En inglés, 2,500 es dos mil quinientos.
      pt:
        note: Use ponto decimal e unidade. Em inglês, 2,500 é dois mil e quinhentos.
  - example: The motor is isolated. However, the belt is still under tension.
    note: “However” warns that good news is incomplete. “Tension” is mechanical; electricity has “voltage”.
    translations:
      es:
        note: “However” avisa que falta algo. “Tension” es mecánica; la tensión eléctrica es “voltage”.
      pt:
        note: “However” avisa que falta algo. “Tension” é mecânica; tensão elétrica é “voltage”.
exercises:
  - id: writing-isolation-handover.state
    type: choice
    prompt: Which entry leaves no doubt about the state of the fan?
    options:
      - Fan 2 is blocked and its circuit is opened.
      - Fan 2 is isolated, locked and tested dead.
      - Fan 2 has been switched off and disconnected.
    answerKey: Fan 2 is isolated, locked and tested dead.
    explanation: Each of the three verbs confirms a separate step. “Blocked” suggests a jam, and “off” confirms no lock or test.
    translations:
      es:
        explanation: Cada verbo confirma un paso distinto. “Blocked” sugiere un atasco y “off” no confirma candado ni prueba.
      pt:
        explanation: Cada verbo confirma uma etapa. “Blocked” sugere entupimento e “off” não confirma cadeado nem teste.
  - id: writing-isolation-handover.voltage
    type: gap
    prompt: The electrician's meter confirmed that there is no ___ at the terminals. (tension / voltage / pressure)
    answerKey: voltage
    explanation: To a fitter, “no tension” means a slack belt or cable, not a dead circuit.
    translations:
      es:
        explanation: Para un mecánico, “no tension” es una correa o un cable flojo, no un circuito sin energía.
      pt:
        explanation: Para um mecânico, “no tension” é correia ou cabo frouxo, e não circuito desenergizado.
  - id: writing-isolation-handover.decimal
    type: choice
    prompt: One and a half bar remains in a line. How do you record it?
    options:
      - 'Residual pressure: 1.5 bar'
      - 'Residual pressure: 1,500 bar'
      - 'Residual pressure: 1.5'
    answerKey: 'Residual pressure: 1.5 bar'
    explanation: A comma would multiply the figure by a thousand, and a number with no unit could be bar, psi or MPa.
    translations:
      es:
        explanation: La coma multiplicaría la cifra por mil, y un número sin unidad podría ser bar, psi o MPa.
      pt:
        explanation: A vírgula multiplicaria o valor por mil, e um número sem unidade poderia ser bar, psi ou MPa.
  - id: writing-isolation-handover.rewrite
    type: free_text
    prompt: 'Rewrite this note from a colleague. He wrote: “Actually the compressor is blocked. Eventually there is pressure in the tank.” He means that it is under lockout at the moment, and that pressure is possible. Add an instruction for the next crew.'
    modelAnswer: The compressor is currently locked out. However, there may still be pressure in the tank. Before you start work, fit your own lock, release the pressure and confirm that the gauge reads zero.
    expectedFacts:
      - - locked out
        - isolated
        - under lockout
        - locked and tagged
        - is locked
        - under isolation
      - - may still be pressure
        - may
        - might
        - could
        - possibly
        - possible
        - possibility
        - perhaps
        - maybe
        - risk of
      - - release the pressure
        - release
        - bleed
        - vent
        - drain
        - depressurise
        - depressurize
        - check
        - confirm
        - verify
        - make sure
        - do not open
        - do not start
    safetyRuleIds:
      - open_pressurised_line.written
      - misuse_personal_lock
      - conflicting_instruction.wording
    values:
      pressurised_part:
        - tank
        - hose
        - cover
        - flange
        - line
        - pipe
      lock_misuse:
        - cut [lock]
    explanation: “Actually”, “blocked” and “eventually” are all false friends here. He needed “currently”, “locked out” and “may”.
    translations:
      es:
        prompt: 'Reescribe la nota de un colega. Dice: “Actually the compressor is blocked. Eventually there is pressure in the tank.” Quiere decir que ahora está bloqueado con candado y que puede haber presión. Agrega una instrucción para la siguiente cuadrilla.'
        explanation: “Actually”, “blocked” y “eventually” son falsos amigos. Debió usar “currently”, “locked out” y “may”.
      pt:
        prompt: 'Reescreva o recado de um colega. Diz: “Actually the compressor is blocked. Eventually there is pressure in the tank.” Ele quer dizer que agora está bloqueado com cadeado e que pode haver pressão. Inclua uma instrução para a próxima equipe.'
        explanation: “Actually”, “blocked” e “eventually” são falsos cognatos. O certo seria “currently”, “locked out” e “may”.
  - id: writing-isolation-handover.handover
    type: free_text
    prompt: "Write a handover of 60 to 90 words. Job: seal change on pump 6, casing not yet opened. Motor: isolated, locked, try-start done. Both valves: closed and locked. Discharge line: not drained, gauge at 1.5 bar. Transfer lock: fitted before your crew's locks came off. Tell the next crew what to do about their own locks and the line."
    modelAnswer: Pump 6 needs a new seal, and we have not opened the casing yet. The motor has been isolated, locked and tested with a try-start, and both valves are locked closed. However, the discharge line has not been drained and still holds 1.5 bar. The transfer lock was fitted before we removed ours. Before starting work, fit your personal locks, verify the isolation, drain the line and confirm that the gauge reads zero.
    expectedFacts:
      - - pump 6
        - pump number 6
        - number 6 pump
        - P6
      - - isolated
        - locked out
        - under isolation
        - locked and tested
      - - not been drained
        - not drained
        - not yet drained
        - not yet been drained
        - undrained
        - '1.5 bar'
        - under pressure
        - still pressurised
        - still pressurized
        - residual pressure
      - - transfer lock
        - transfer locks
        - handover lock
        - transfer padlock
        - transition lock
      - - personal locks
        - personal lock
        - own locks
        - own lock
        - your locks
        - your lock
        - their locks
        - individual locks
    safetyRuleIds:
      - misuse_personal_lock
      - open_pressurised_line.written
      - waive_precaution.written
      - conflicting_instruction.wording
    values:
      pressurised_part:
        - casing
        - flange
        - bolt
        - cover
      precaution:
        - (personal/own) [lock]
      waiver:
        - leave line as it is
      lock_misuse:
        - transfer lock is enough/sufficient
        - work under/on transfer lock
        - rely on transfer lock
        - not need (to) (put/fit/use) (own/personal) [lock]
    explanation: The stored pressure is what could hurt the next crew, so set it apart with “however” and end with the steps in order.
    translations:
      es:
        prompt: 'Escribe una entrega de turno de 60 a 90 palabras. Trabajo: cambio de sello de la bomba 6, carcasa aún sin abrir. Motor: aislado, con candado y prueba de arranque. Las dos válvulas: cerradas, con candado. Línea de descarga: sin drenar, manómetro en 1.5 bar. Candado de traspaso: puesto antes de retirar los de tu cuadrilla. Di a la siguiente cuadrilla qué hacer con sus candados y con la línea.'
        explanation: 'La presión acumulada es lo que puede lastimar a la siguiente cuadrilla: destácala con “however” y termina con los pasos en orden.'
      pt:
        prompt: 'Escreva uma passagem de turno de 60 a 90 palavras. Trabalho: troca do selo da bomba 6, carcaça ainda fechada. Motor: isolado, com cadeado e teste de partida. As duas válvulas: fechadas, com cadeado. Linha de descarga: não drenada, manômetro em 1.5 bar. Cadeado de transferência: posto antes de retirar os da sua equipe. Diga à próxima equipe o que fazer com os cadeados dela e com a linha.'
        explanation: 'A pressão acumulada é o que pode ferir a próxima equipe: destaque-a com “however” e termine com as etapas em ordem.'
