id: grammar-reported-speech
skill: grammar
level: B2
settings:
  - open_pit
  - underground
  - plant
title: Passing on a message
introduction: Much of a handover is second-hand. Reported speech shows who said what, so the next crew can tell what you checked from what you only heard.
translations:
  es:
    title: Transmitir un mensaje
    introduction: Buena parte de un cambio de turno es de segunda mano. El estilo indirecto muestra quién dijo qué y separa lo que verificaste de lo que solo oíste.
  pt:
    title: Repassar uma mensagem
    introduction: Boa parte da passagem de turno é de segunda mão. O discurso indireto mostra quem disse o quê e separa o que você verificou do que só ouviu.
teachingPoints:
  - example: She said she had tested it. He said he would test it.
    note: “Had” reports a finished action; “would” reports only a promise.
    translations:
      es:
        note: “Had” transmite una acción terminada; “would”, solo una promesa.
      pt:
        note: “Had” relata uma ação concluída; “would”, apenas uma promessa.
  - example: The supervisor told us not to use the ramp.
    note: Report an order with “tell” + person + “(not) to” + verb.
    translations:
      es:
        note: Transmite una orden con “tell” + persona + “(not) to” + verbo.
      pt:
        note: Relate uma ordem com “tell” + pessoa + “(not) to” + verbo.
  - example: Control asked whether the area was clear.
    note: A reported question has the word order of a statement.
    translations:
      es:
        note: La pregunta indirecta lleva el orden de una afirmación.
      pt:
        note: A pergunta indireta segue a ordem de uma afirmação.
exercises:
  - id: grammar-reported-speech.brakes
    type: choice
    prompt: The fitter said, “I will repair the brakes.” Which report is accurate?
    options:
      - He said he had repaired the brakes.
      - He said the brakes had been repaired.
      - He said he would repair the brakes.
    answerKey: He said he would repair the brakes.
    explanation: “Will” becomes “would”. Using “had” turns a promise into a finished repair.
    translations:
      es:
        explanation: “Will” pasa a “would”. Con “had”, la promesa se vuelve una reparación terminada.
      pt:
        explanation: “Will” vira “would”. Com “had”, a promessa vira um reparo concluído.
  - id: grammar-reported-speech.told
    type: gap
    prompt: The geologist ___ us that the crack had grown. (said / told)
    answerKey: told
    explanation: “Told” is followed directly by the listener; “said” is not.
    translations:
      es:
        explanation: “Told” va seguido directamente de quien escucha; “said”, no.
      pt:
        explanation: “Told” vem seguido diretamente de quem ouve; “said”, não.
  - id: grammar-reported-speech.not-to
    type: gap
    prompt: “Don't restart the pump,” said Inês. She told me ___ restart the pump. (two words)
    answerKey: not to
    acceptedAnswers:
      - to not
    explanation: A negative order becomes “not to” + verb. Lose the “not” and you reverse it.
    translations:
      es:
        explanation: La orden negativa pasa a “not to” + verbo. Sin “not”, la inviertes.
      pt:
        explanation: A ordem negativa vira “not to” + verbo. Sem “not”, você a inverte.
  - id: grammar-reported-speech.question
    type: choice
    prompt: Control asked, “Where is the first-aid kit?” Choose the standard way to report it.
    options:
      - Control asked where was the first-aid kit.
      - Control asked where the first-aid kit was.
      - Control asked that where is the first-aid kit.
    answerKey: Control asked where the first-aid kit was.
    explanation: In a reported question the subject comes before the verb, with no “did” or “that”.
    translations:
      es:
        explanation: En la pregunta indirecta el sujeto va antes del verbo, sin “did” ni “that”.
      pt:
        explanation: Na pergunta indireta, o sujeito vem antes do verbo, sem “did” nem “that”.
  - id: grammar-reported-speech.contraction
    type: choice
    prompt: “Raúl said he'd close the valve.” What do you know about the valve?
    options:
      - He planned to close it, so it needs checking.
      - He had closed it before he spoke to anyone.
      - The speaker watched him while he closed it.
    answerKey: He planned to close it, so it needs checking.
    explanation: “He'd close” is “he would close”; “he'd closed” is “he had closed”. One sound separates them, so check.
    translations:
      es:
        explanation: "“He'd close” es cerraría; “he'd closed”, había cerrado. Solo cambia un sonido: verifica."
      pt:
        explanation: "“He'd close” é fecharia; “he'd closed”, tinha fechado. Só um som muda: verifique."
  - id: grammar-reported-speech.whether
    type: gap
    prompt: “Has everyone signed off the permit?” She asked ___ everyone had signed off the permit. (one word)
    answerKey: whether
    acceptedAnswers:
      - if
    explanation: A yes/no question is reported with “whether” or “if”.
    translations:
      es:
        explanation: Una pregunta de sí o no se transmite con “whether” o “if”.
      pt:
        explanation: Uma pergunta de sim ou não é relatada com “whether” ou “if”.
  - id: grammar-reported-speech.source
    type: choice
    prompt: Lee told you the line was drained. You have not looked. What do you hand over?
    options:
      - Lee and I have confirmed that it is drained.
      - Lee said it was drained; I haven't checked.
      - Lee asked me whether it had been drained.
    answerKey: Lee said it was drained; I haven't checked.
    explanation: Name your source and say what you have not verified.
    translations:
      es:
        explanation: Nombra tu fuente y di qué no has verificado.
      pt:
        explanation: Cite sua fonte e diga o que você não verificou.
