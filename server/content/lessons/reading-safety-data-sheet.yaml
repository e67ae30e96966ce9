id: reading-safety-data-sheet
skill: reading
level: B2
settings:
  - plant
title: A safety data sheet
introduction: Nobody reads a safety data sheet from top to bottom in an emergency. Its numbered sections are the same for every chemical, so learn to go straight to the one you need.
translations:
  es:
    title: La hoja de datos de seguridad
    introduction: 'En una emergencia nadie lee una hoja de seguridad de principio a fin. Sus secciones numeradas son iguales para todo producto químico: aprende a ir directo a la que necesitas.'
  pt:
    title: A ficha de dados de segurança
    introduction: 'Numa emergência, ninguém lê a ficha de segurança do começo ao fim. As seções numeradas são iguais para todo produto químico: aprenda a ir direto à que você precisa.'
teachingPoints:
  - example: flammable, inflammable, non-flammable
    note: The first two both mean that it burns easily. Only “non-flammable” is the opposite.
    translations:
      es:
        note: Las dos primeras significan que arde con facilidad. Solo “non-flammable” es lo contrario.
      pt:
        note: As duas primeiras significam que pega fogo com facilidade. Só “non-flammable” é o oposto.
  - example: Contact with acids liberates toxic gas.
    note: “Liberates”, “evolves” and “gives off” all mean releases.
    translations:
      es:
        note: “Liberates”, “evolves” y “gives off” significan que desprende o libera.
      pt:
        note: “Liberates”, “evolves” e “gives off” significam que desprende ou libera.
  - example: If inhaled, seek medical attention.
    note: 'Sheets shorten conditions: “if inhaled” means if someone breathes it in.'
    translations:
      es:
        note: 'Las hojas acortan las condiciones: “if inhaled” significa si alguien lo respira.'
      pt:
        note: 'As fichas encurtam as condições: “if inhaled” significa se alguém respirar o produto.'
document:
  kind: safety_data_sheet
  title: Sodium isobutyl xanthate (SIBX)
  subtitle: Safety data sheet, extract for training
  fields:
    - label: Use
      value: Flotation collector
    - label: Appearance
      value: Yellow pellets with an unpleasant odour
    - label: Signal word
      value: DANGER
  sections:
    - heading: '2. Hazards'
      text: Self-heating; may catch fire. Harmful if swallowed or absorbed through the skin. Decomposes on contact with moisture, heat or acids, liberating carbon disulphide, a toxic and highly flammable vapour that is heavier than air.
    - heading: '4. First aid'
      text: If inhaled, move the person to fresh air, provided that it is safe to approach. If in eyes, rinse with water for at least 15 minutes. Seek medical attention after any exposure, even in the absence of symptoms.
    - heading: '6. Accidental release'
      text: Evacuate non-essential personnel and eliminate ignition sources. Trained responders should collect the material with non-sparking tools into dry, labelled containers. Do not hose down or allow to enter drains.
    - heading: '7. Handling and storage'
      text: 'Store in a cool, dry, well-ventilated area, segregated from acids and oxidisers. A warm or bulging drum indicates decomposition: do not open or move it. Withdraw and raise the alarm.'
    - heading: '8. Personal protection'
      text: Wear chemical goggles, gloves and overalls, with the respirator specified for the task. Disposable dust masks give no protection against vapour.
exercises:
  - id: reading-safety-data-sheet.hose
    type: choice
    prompt: A colleague wants to wash spilled pellets away with water. Why is that dangerous?
    options:
      - Wet pellets turn into a strong acid.
      - Wet pellets harden and block the drains.
      - Wet pellets give off a toxic vapour.
    answerKey: Wet pellets give off a toxic vapour.
    explanation: 'Section 6 forbids hosing, and section 2 gives the reason: “moisture” means any water or damp.'
    translations:
      es:
        explanation: 'La sección 6 prohíbe usar manguera y la 2 da el motivo: “moisture” es cualquier humedad.'
      pt:
        explanation: 'A seção 6 proíbe usar mangueira e a 2 dá o motivo: “moisture” é qualquer umidade.'
  - id: reading-safety-data-sheet.vapour
    type: choice
    prompt: After a leak, where is the vapour most likely to collect?
    options:
      - In a sump below the store floor
      - Under the roof of the store
      - On the upper walkway
    answerKey: In a sump below the store floor
    explanation: A vapour that is “heavier than air” sinks into low places.
    translations:
      es:
        explanation: Un vapor “heavier than air” (más pesado que el aire) se acumula en lugares bajos.
      pt:
        explanation: Um vapor “heavier than air” (mais pesado que o ar) se acumula em lugares baixos.
  - id: reading-safety-data-sheet.segregated
    type: gap
    prompt: Which word in section 7 means “kept apart”? Xanthate must be ___ from acids.
    answerKey: segregated
    explanation: “Segregated from” is the formal storage term for chemicals that must never meet.
    translations:
      es:
        explanation: “Segregated from” es el término formal para químicos que nunca deben juntarse.
      pt:
        explanation: “Segregated from” é o termo formal para produtos que nunca podem se encontrar.
  - id: reading-safety-data-sheet.drum
    type: choice
    prompt: One drum has a swollen lid. What does the sheet tell you to do?
    options:
      - Loosen the lid slowly to release the pressure.
      - Leave it, move away and raise the alarm.
      - Roll it outside, where the air is cooler.
    answerKey: Leave it, move away and raise the alarm.
    explanation: “Bulging” means swollen by pressure inside. Opening or moving the drum could ignite the vapour.
    translations:
      es:
        explanation: “Bulging” es hinchado por la presión interna. Abrir o mover el tambor podría encender el vapor.
      pt:
        explanation: “Bulging” é estufado pela pressão interna. Abrir ou mover o tambor pode inflamar o vapor.
  - id: reading-safety-data-sheet.symptoms
    type: choice
    prompt: An operator breathed some vapour but feels fine in fresh air. What is required?
    options:
      - She needs a doctor only if she feels ill.
      - She needs medical attention anyway.
      - She can return to work after 15 minutes.
    answerKey: She needs medical attention anyway.
    explanation: “Even in the absence of symptoms” means even if she feels well. The 15 minutes is for rinsing eyes.
    translations:
      es:
        explanation: “Even in the absence of symptoms” es aunque se sienta bien. Los 15 minutos son para lavar los ojos.
      pt:
        explanation: “Even in the absence of symptoms” é mesmo que ela se sinta bem. Os 15 minutos são para lavar os olhos.
  - id: reading-safety-data-sheet.tools
    type: gap
    prompt: To avoid igniting the vapour, responders pick up a spill with ___ tools.
    answerKey: non-sparking
    acceptedAnswers:
      - nonsparking
    explanation: '“Non-” is a true negative prefix: these tools make no sparks.'
    translations:
      es:
        explanation: '“Non-” sí es un prefijo negativo: estas herramientas no producen chispas.'
      pt:
        explanation: '“Non-” é de fato um prefixo negativo: essas ferramentas não produzem faíscas.'
  - id: reading-safety-data-sheet.mask
    type: choice
    prompt: What does the sheet say about a disposable dust mask?
    options:
      - It is enough for short tasks.
      - It can replace the goggles.
      - It does not stop the vapour.
    answerKey: It does not stop the vapour.
    explanation: “Give no protection” is a full negative, although the verb has no “not”.
    translations:
      es:
        explanation: “Give no protection” es una negación total, aunque el verbo no lleve “not”.
      pt:
        explanation: “Give no protection” é uma negação total, embora o verbo não tenha “not”.
