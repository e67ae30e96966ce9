id: grammar-what-could-have-happened
skill: grammar
level: C1
settings:
  - open_pit
  - plant
title: What could have happened
introduction: A near miss is judged by its potential, so reviews rely on unreal conditionals. Formal English often drops “if” and inverts the verb, which makes it easy to mistake a hypothesis for an event.
translations:
  es:
    title: Lo que pudo haber pasado
    introduction: Un cuasi accidente se evalúa por su potencial, así que los análisis usan condicionales irreales. El inglés formal suele omitir “if” e invertir el verbo, y es fácil tomar una hipótesis por un hecho.
  pt:
    title: O que poderia ter acontecido
    introduction: Um quase acidente é avaliado pelo potencial, por isso as análises usam condicionais irreais. O inglês formal costuma omitir “if” e inverter o verbo, e é fácil tomar uma hipótese por fato.
teachingPoints:
  - example: Had the spotter not called, the truck would have gone over.
    note: “Had … not” equals “if … had not”. In reality, the spotter called.
    translations:
      es:
        note: “Had … not” equivale a “if … had not”. En realidad, el señalero sí avisó.
      pt:
        note: “Had … not” equivale a “if … had not”. Na realidade, o sinaleiro avisou.
  - example: If we had cleared the drain, the road would be open now.
    note: A mixed conditional links a past omission to a present state.
    translations:
      es:
        note: El condicional mixto une una omisión pasada con un estado presente.
      pt:
        note: O condicional misto liga uma omissão passada a um estado presente.
  - example: Should you notice seepage, report it immediately.
    note: Inverted “should” is a real future condition, not advice.
    translations:
      es:
        note: “Should” invertido es una condición futura real, no un consejo.
      pt:
        note: “Should” invertido é uma condição futura real, não um conselho.
exercises:
  - id: grammar-what-could-have-happened.reality
    type: choice
    prompt: “Had the guard been in place, his sleeve would not have been caught.” What actually happened?
    options:
      - The guard was fitted but his sleeve was caught.
      - The guard was missing and his sleeve was caught.
      - The guard was missing but his sleeve stayed clear.
    answerKey: The guard was missing and his sleeve was caught.
    explanation: An unreal conditional reverses the facts in both of its halves.
    translations:
      es:
        explanation: El condicional irreal invierte los hechos en sus dos mitades.
      pt:
        explanation: O condicional irreal inverte os fatos nas duas metades.
  - id: grammar-what-could-have-happened.had
    type: gap
    prompt: '___ the dump edge been inspected, the cracks would have been found. (one word)'
    answerKey: Had
    explanation: “Had” moves in front of the subject and replaces “if”.
    translations:
      es:
        explanation: “Had” pasa delante del sujeto y sustituye a “if”.
      pt:
        explanation: “Had” passa para antes do sujeito e substitui “if”.
  - id: grammar-what-could-have-happened.mixed
    type: choice
    prompt: The bearing was not replaced in May, and the crusher is down today. Which sentence says so?
    options:
      - If we had replaced it, the crusher would be running.
      - If we replace it, the crusher will soon be running.
      - As we had replaced it, the crusher was still running.
    answerKey: If we had replaced it, the crusher would be running.
    explanation: “Had replaced” is the unreal past; “would be running” is its result today.
    translations:
      es:
        explanation: “Had replaced” es el pasado irreal; “would be running”, su resultado hoy.
      pt:
        explanation: “Had replaced” é o passado irreal; “would be running”, o resultado hoje.
  - id: grammar-what-could-have-happened.should
    type: choice
    prompt: “Should a tyre begin to smoke, withdraw and call dispatch.” What does this mean?
    options:
      - If a tyre smokes, you are required to withdraw.
      - If a tyre smokes, withdrawing is only a suggestion.
      - Tyres are expected to smoke as you withdraw.
    answerKey: If a tyre smokes, you are required to withdraw.
    explanation: “Should” merely replaces “if”. The imperative that follows is an order.
    translations:
      es:
        explanation: “Should” solo sustituye a “if”. El imperativo que sigue es una orden.
      pt:
        explanation: “Should” apenas substitui “if”. O imperativo que vem depois é uma ordem.
  - id: grammar-what-could-have-happened.but-for
    type: gap
    prompt: Had it not been ___ the operator's quick call, the slurry would have reached the creek.
    answerKey: for
    explanation: “Had it not been for” names the one thing that prevented the outcome.
    translations:
      es:
        explanation: “Had it not been for” (de no ser por) nombra lo que evitó el desenlace.
      pt:
        explanation: “Had it not been for” (se não fosse) indica o que evitou o desfecho.
  - id: grammar-what-could-have-happened.struck
    type: gap
    prompt: Nobody was below when the liner fell, but a fitter could have ___ by it. (strike, passive)
    answerKey: been struck
    explanation: “Could have been” + participle describes harm that was possible but did not occur.
    translations:
      es:
        explanation: “Could have been” + participio describe un daño posible que no ocurrió.
      pt:
        explanation: “Could have been” + particípio descreve um dano possível que não ocorreu.
