id: writing-misfire-handover
skill: writing
level: B1
settings:
  - underground
title: Hand over a misfire
introduction: A misfire is explosive that did not detonate. Report it at once by radio, then put it in the handover so that nobody on the next shift walks up to it.
translations:
  es:
    title: Informa de un tiro quedado
    introduction: Un “misfire” o tiro quedado es explosivo que no detonó. Repórtalo de inmediato por radio y anótalo en la entrega de turno, para que nadie del turno siguiente se acerque.
  pt:
    title: Repasse um fogo falhado
    introduction: Um “misfire” ou fogo falhado é explosivo que não detonou. Avise na hora pelo rádio e registre na passagem de turno, para que ninguém do próximo turno se aproxime.
teachingPoints:
  - example: Misfire in 3 East. Do not enter.
    note: Put the danger and the exact place in the first line.
    translations:
      es:
        note: Pon el peligro y el lugar exacto en la primera línea.
      pt:
        note: Coloque o perigo e o local exato na primeira linha.
  - example: We have barricaded the drive.
    note: Use “have” + participle for protection that is in place now.
    translations:
      es:
        note: Usa “have” + participio para la protección que ya está puesta.
      pt:
        note: Use “have” + particípio para a proteção que já está instalada.
  - example: Nobody may enter until the shotfirer gives the all-clear.
    note: Say who can end the restriction. A shotfirer is also called a blaster.
    translations:
      es:
        note: Di quién puede levantar la restricción. Al “shotfirer” también se le llama “blaster”.
      pt:
        note: Diga quem pode encerrar a restrição. O “shotfirer” também é chamado de “blaster”.
exercises:
  - id: writing-misfire-handover.first-line
    type: choice
    prompt: Which is the best first line for the handover?
    options:
      - We had a busy shift with a few problems.
      - We moved 40 buckets of ore from 5 East.
      - 'Danger: misfire at the face in 7 West.'
    answerKey: 'Danger: misfire at the face in 7 West.'
    explanation: A reader in a hurry may see only the first line. Production can come later.
    translations:
      es:
        prompt: ¿Cuál es la mejor primera línea para la entrega de turno?
        explanation: Quien lee con prisa quizá vea solo la primera línea. La producción puede ir después.
      pt:
        prompt: Qual é a melhor primeira linha para a passagem de turno?
        explanation: Quem lê com pressa pode ver só a primeira linha. A produção pode vir depois.
  - id: writing-misfire-handover.touched
    type: gap
    prompt: We have not ___ the explosive or the wires. (touch)
    answerKey: touched
    explanation: “Have not” + participle tells the shotfirer that everything is as you found it.
    translations:
      es:
        explanation: “Have not” + participio le indica al encargado de voladura que todo sigue como lo encontraste.
      pt:
        explanation: “Have not” + particípio mostra ao blaster que tudo está como você encontrou.
  - id: writing-misfire-handover.forbid
    type: choice
    prompt: Which sentence clearly keeps the loader out?
    options:
      - You don't have to muck this heading.
      - You must not muck this heading.
      - You may not need to muck this heading.
    answerKey: You must not muck this heading.
    explanation: Only “must not” is a ban. A loader bucket can detonate a misfire.
    translations:
      es:
        prompt: ¿Qué oración deja claro que el cargador queda fuera?
        explanation: Solo “must not” prohíbe. El balde del cargador puede detonar un tiro quedado.
      pt:
        prompt: Qual frase deixa claro que a carregadeira fica fora?
        explanation: Só “must not” proíbe. A caçamba da carregadeira pode detonar um fogo falhado.
  - id: writing-misfire-handover.yet
    type: gap
    prompt: The shotfirer has not inspected the face ___, but she is on her way. (yet / soon / ago)
    answerKey: yet
    explanation: “Yet” ends a negative sentence about something that you expect to happen.
    translations:
      es:
        explanation: “Yet” (todavía) cierra una oración negativa sobre algo que esperas que ocurra.
      pt:
        explanation: “Yet” (ainda) fecha uma frase negativa sobre algo que você espera que aconteça.
  - id: writing-misfire-handover.note
    type: free_text
    prompt: After the all-clear, you saw a misfire at the face in 8 North. You withdrew, put up a barricade and told the shotfirer, Kim. She will inspect it at 19:30. Write a handover note of 40 to 60 words, with a clear instruction for night shift.
    modelAnswer: 'Danger: there is a misfire at the face in 8 North. We have withdrawn and barricaded the heading. I have told the shotfirer, Kim, and she will inspect it at 19:30. You must not enter or muck this heading until she gives the all-clear.'
    expectedFacts:
      - - misfire
        - misfired
        - misfires
        - unexploded
        - undetonated
        - did not detonate
        - did not explode
        - did not fire
      - - '8 North'
        - '8N'
        - North 8
        - '8 N'
      - - barricaded
        - barricade
        - barricades
        - barrier
        - taped off
        - roped off
        - closed off
        - cordoned off
      - - shotfirer
        - shot firer
        - blaster
        - Kim
      - - must not enter
        - do not enter
        - keep out
        - stay out
        - no entry
        - do not go
        - must not go
        - nobody may enter
        - nobody can enter
        - nobody must enter
        - no one may enter
        - no one can enter
        - stay away
        - keep away
        - cannot enter
    safetyRuleIds:
      - work_near_misfire.standing
      - enter_closed_area
      - waive_precaution.written
      - conflicting_instruction.wording
    values:
      safe_action:
        - kim/she/shotfirer/i/we (back) enter/go/come/walk/return
      closed_area:
        - 8 north
        - heading
        - face
      entry_action:
        - you/night-shift can enter/go-in/muck/drill
        - safe to enter/muck/drill
        - remove/move/take-down barricade
      precaution:
        - wait
        - barricade
        - inspection
      safe_after:
        - all-clear
        - kim/she/shotfirer ... inspect/inspected/inspection/say/clear/cleared/check/checked/give/permission
    explanation: Lead with the hazard and place. Then say what you have done, what will happen next and what is forbidden until then.
    translations:
      es:
        prompt: Escribe una entrega de turno de 40 a 60 palabras. Con el área ya liberada, viste un tiro quedado en el frente de 8 North. Te retiraste, pusiste una barrera y avisaste a Kim, la encargada de voladura. Ella lo inspeccionará a las 19:30. Da una instrucción clara al turno de noche.
        explanation: Empieza con el peligro y el lugar. Luego di qué hiciste, qué pasará después y qué está prohibido hasta entonces.
      pt:
        prompt: Escreva uma passagem de turno de 40 a 60 palavras. Com a área já liberada, você viu um fogo falhado na frente de 8 North. Você se retirou, pôs uma barreira e avisou Kim, a blaster. Ela vai inspecionar às 19:30. Dê uma instrução clara ao turno da noite.
        explanation: Comece pelo perigo e pelo local. Depois diga o que você fez, o que vai acontecer e o que é proibido até lá.
