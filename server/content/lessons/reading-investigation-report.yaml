id: reading-investigation-report
skill: reading
level: C1
settings:
  - open_pit
  - underground
  - plant
title: An investigation report
introduction: Investigators write with restraint, and their strongest criticism often sits in a mild phrase. Separate what was established from what was merely not ruled out, and the trigger from the underlying cause.
translations:
  es:
    title: Un informe de investigación
    introduction: Los investigadores escriben con mesura, y su crítica más dura suele ir en una frase suave. Separa lo comprobado de lo que solo no se descartó, y el detonante de la causa de fondo.
  pt:
    title: Um relatório de investigação
    introduction: Investigadores escrevem com moderação, e a crítica mais dura costuma vir numa frase branda. Separe o comprovado do que apenas não foi descartado, e o gatilho da causa de fundo.
teachingPoints:
  - example: Distraction cannot be ruled out.
    note: It remains possible, but the report does not claim that it happened.
    translations:
      es:
        note: Sigue siendo posible, pero el informe no afirma que haya ocurrido.
      pt:
        note: Continua possível, mas o relatório não afirma que aconteceu.
  - example: Her account is borne out by the data.
    note: “Borne out” and “corroborated” mean confirmed by independent evidence.
    translations:
      es:
        note: “Borne out” y “corroborated” significan confirmado por pruebas independientes.
      pt:
        note: “Borne out” e “corroborated” significam confirmado por provas independentes.
  - example: Notwithstanding the rule, the practice was tolerated.
    note: “Notwithstanding” means despite. The main finding follows it.
    translations:
      es:
        note: “Notwithstanding” significa a pesar de. El hallazgo principal viene después.
      pt:
        note: “Notwithstanding” significa apesar de. A conclusão principal vem depois.
document:
  kind: report
  title: Investigation report
  subtitle: 'High-potential near miss: loader and light vehicle'
  fields:
    - label: Location
      value: Ore stockpile, beside the primary crusher
    - label: Date and time
      value: '22 September, 04:40'
    - label: Injuries
      value: None
  sections:
    - heading: Sequence of events
      text: 'A sampler radioed “Loader, coming in behind you” and, on hearing “Copy”, drove into the 50 m zone that this site requires around working machines. Loader 2 then reversed to within two metres of her vehicle. Its operator maintains that he never acknowledged the call, an account borne out by the recording: the reply came from Loader 5, working at the rail siding.'
    - heading: Analysis
      text: The loader's reversing camera was obscured by mud, although its field of view would not in any event have covered the vehicle's approach. The operator was on his sixth consecutive night; fatigue cannot be ruled out, but nothing in his handling of the machine suggests it. Notwithstanding a procedure requiring both vehicles to be named, 31 of 40 calls sampled from that month omitted at least one call sign, several of them made by supervisors.
    - heading: Conclusion
      text: It would be tempting to attribute the event to the sampler's lapse. Her call was, however, entirely typical of a practice that had been tacitly condoned. Two earlier audits raised the matter; neither appears to have prompted more than a reminder notice.
    - heading: Recommendations
      text: Retraining, while warranted, is unlikely to suffice. Sampling should be relocated so that light vehicles have no cause to enter the zone.
exercises:
  - id: reading-investigation-report.trigger
    type: choice
    prompt: What led the sampler to believe that she could enter?
    options:
      - She took another operator's reply for permission.
      - The operator of Loader 2 agreed and then forgot.
      - A supervisor had cleared her on another channel.
    answerKey: She took another operator's reply for permission.
    explanation: Her call named no specific loader, so Loader 5 answered. In any case, “Copy” is not permission.
    translations:
      es:
        explanation: Su llamada no nombró a un cargador concreto y respondió el 5. Además, “Copy” no es un permiso.
      pt:
        explanation: A chamada não citou uma carregadeira específica e a 5 respondeu. Além disso, “Copy” não é permissão.
  - id: reading-investigation-report.camera
    type: choice
    prompt: What does the report conclude about the dirty camera?
    options:
      - It was the main reason the vehicle went unseen.
      - It may have mattered, but the evidence is unclear.
      - It was a defect that made no difference to the outcome.
    answerKey: It was a defect that made no difference to the outcome.
    explanation: “Would not in any event have covered” means that even a clean camera would have missed the vehicle.
    translations:
      es:
        explanation: '“Would not in any event have covered”: ni una cámara limpia habría captado el vehículo.'
      pt:
        explanation: '“Would not in any event have covered”: nem uma câmera limpa teria captado o veículo.'
  - id: reading-investigation-report.fatigue
    type: choice
    prompt: How does the report treat fatigue?
    options:
      - As a probable contributor
      - As conclusively disproved
      - As possible but unsupported
      - As the real underlying cause
    answerKey: As possible but unsupported
    explanation: “Cannot be ruled out” keeps it open, while “nothing … suggests it” says there is no evidence for it.
    translations:
      es:
        explanation: “Cannot be ruled out” la deja abierta; “nothing … suggests it” dice que no hay indicios.
      pt:
        explanation: “Cannot be ruled out” deixa em aberto; “nothing … suggests it” diz que não há indícios.
  - id: reading-investigation-report.condoned
    type: gap
    prompt: Nobody approved the short calls, but nobody stopped them. In the report's words, they were tacitly ___.
    answerKey: condoned
    explanation: To “condone” is to let something wrong continue; “tacitly” means without saying so.
    translations:
      es:
        explanation: “Condone” es tolerar algo incorrecto, no condonar una deuda; “tacitly”, sin decirlo.
      pt:
        explanation: “Condone” é tolerar algo errado, e não condenar; “tacitly” é sem dizer abertamente.
  - id: reading-investigation-report.criticism
    type: choice
    prompt: “Neither appears to have prompted more than a reminder notice.” What is implied?
    options:
      - The auditors had failed to notice the radio problem.
      - Management's response to warnings was inadequate.
      - The sampler had ignored two personal written warnings.
    answerKey: Management's response to warnings was inadequate.
    explanation: 'This is understatement: the site knew of the problem twice and did very little.'
    translations:
      es:
        explanation: 'Es una crítica atenuada: el sitio supo del problema dos veces e hizo muy poco.'
      pt:
        explanation: 'É uma crítica atenuada: a empresa soube do problema duas vezes e fez muito pouco.'
  - id: reading-investigation-report.suffice
    type: gap
    prompt: The authors think retraining is justified but will not be enough. Their verb for “be enough” is ___.
    answerKey: suffice
    acceptedAnswers:
      - to suffice
    explanation: “While warranted” concedes a point; “unlikely to suffice” carries the real message.
    translations:
      es:
        explanation: “While warranted” hace una concesión; “unlikely to suffice” lleva el mensaje real.
      pt:
        explanation: “While warranted” faz uma concessão; “unlikely to suffice” traz a mensagem real.
  - id: reading-investigation-report.remedy
    type: choice
    prompt: Which principle lies behind the main recommendation?
    options:
      - Remove the exposure instead of relying on behaviour.
      - Discipline individuals so that others follow the rule.
      - Improve the technology that detects nearby vehicles.
    answerKey: Remove the exposure instead of relying on behaviour.
    explanation: If vehicles “have no cause to enter”, a poor radio call can no longer put one behind a loader.
    translations:
      es:
        explanation: Si los vehículos no tienen motivo para entrar, una mala llamada ya no los pone detrás de un cargador.
      pt:
        explanation: Se os veículos não têm motivo para entrar, uma chamada ruim já não os coloca atrás de uma carregadeira.
