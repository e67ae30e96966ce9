id: vocab-first-aid
process: first_aid
settings:
  - open_pit
  - underground
  - plant
level: A1
title: First aid
translations:
  es:
    title: Primeros auxilios
  pt:
    title: Primeiros socorros
items:
  - id: vocab-first-aid.injured
    term: injured
    definition: Hurt in an accident.
    translations:
      es:
        definition: Con daño en el cuerpo por un accidente.
      pt:
        definition: Com dano no corpo por causa de um acidente.
    example: Two people are injured. We need help.
    safetyCritical: true
    equivalents:
      es:
        - lesionado
        - herido
        - accidentado
      pt:
        - ferido
        - machucado
        - acidentado
  - id: vocab-first-aid.bleeding
    term: bleeding
    definition: Losing blood from the body.
    translations:
      es:
        definition: Que pierde sangre.
      pt:
        definition: Que está perdendo sangue.
    example: His left hand is bleeding a lot.
    safetyCritical: true
    equivalents:
      es:
        - sangrando
      pt:
        - sangrando
  - id: vocab-first-aid.cut
    term: cut
    definition: An open place in the skin, from something sharp.
    translations:
      es:
        definition: Una abertura en la piel hecha por algo filoso.
      pt:
        definition: Uma abertura na pele feita por algo afiado.
    example: She has a deep cut on her arm.
    safetyCritical: true
    equivalents:
      es:
        - corte
        - herida
        - cortada
      pt:
        - corte
  - id: vocab-first-aid.burn
    term: burn
    definition: Skin that is hurt by something hot or by acid.
    translations:
      es:
        definition: Piel dañada por algo caliente o por ácido.
      pt:
        definition: Pele machucada por algo quente ou por ácido.
    example: Put the burn under cool running water.
    safetyCritical: true
    equivalents:
      es:
        - quemadura
      pt:
        - queimadura
  - id: vocab-first-aid.pain
    term: pain
    definition: What you feel when a part of your body hurts.
    translations:
      es:
        definition: Lo que sientes cuando te duele una parte del cuerpo.
      pt:
        definition: O que você sente quando uma parte do corpo dói.
    example: He has pain in his neck. Do not move him.
    safetyCritical: true
    equivalents:
      es:
        - dolor
      pt:
        - dor
  - id: vocab-first-aid.breathing
    term: breathing
    definition: Taking air in and out of the body.
    translations:
      es:
        definition: Que toma y suelta aire.
      pt:
        definition: Que puxa e solta o ar.
    example: She is not breathing. Send help now!
    safetyCritical: true
    equivalents:
      es:
        - respirando
      pt:
        - respirando
  - id: vocab-first-aid.unconscious
    term: unconscious
    definition: Not awake, and you cannot wake the person.
    translations:
      es:
        definition: No está despierto y no puedes despertarlo.
      pt:
        definition: Não está acordado e você não consegue acordá-lo.
    example: The driver is unconscious. He does not answer me.
    safetyCritical: true
    equivalents:
      es:
        - inconsciente
        - desmayado
      pt:
        - inconsciente
        - desacordado
  - id: vocab-first-aid.dizzy
    term: dizzy
    definition: Feeling that everything is turning and you can fall.
    translations:
      es:
        definition: Con la sensación de que todo gira y te puedes caer.
      pt:
        definition: Com a sensação de que tudo gira e você pode cair.
    example: I am dizzy. I cannot drive.
    safetyCritical: true
    equivalents:
      es:
        - mareado
      pt:
        - tonto
        - com tontura
  - id: vocab-first-aid.broken-bone
    term: broken bone
    definition: A hard part inside the body that is now in pieces.
    translations:
      es:
        definition: Una parte dura del interior del cuerpo que se partió.
      pt:
        definition: Uma parte dura de dentro do corpo que se partiu.
    example: I think he has a broken bone in his foot.
    safetyCritical: true
    equivalents:
      es:
        - fractura
        - hueso roto
      pt:
        - fratura
        - osso quebrado
  - id: vocab-first-aid.first-aid-kit
    term: first aid kit
    definition: A box with things to help a person who is hurt.
    translations:
      es:
        definition: Una caja con cosas para ayudar a una persona herida.
      pt:
        definition: Uma caixa com coisas para ajudar uma pessoa ferida.
    example: Bring the first aid kit from the truck.
    safetyCritical: true
    equivalents:
      es:
        - botiquín
      pt:
        - kit de primeiros socorros
  - id: vocab-first-aid.bandage
    term: bandage
    definition: A long, clean cloth that you put around a hurt arm or leg.
    translations:
      es:
        definition: Una tela larga y limpia para envolver un brazo o una pierna herida.
      pt:
        definition: Um pano longo e limpo para enrolar em um braço ou uma perna ferida.
    example: Hold the bandage here and press.
    safetyCritical: false
    equivalents:
      es:
        - venda
      pt:
        - atadura
        - faixa
  - id: vocab-first-aid.stretcher
    term: stretcher
    definition: A light bed for carrying a person who is hurt.
    translations:
      es:
        definition: Una cama liviana para llevar a una persona herida.
      pt:
        definition: Uma cama leve para carregar uma pessoa ferida.
    example: He cannot walk. The nurse is bringing a stretcher.
    safetyCritical: true
    equivalents:
      es:
        - camilla
      pt:
        - maca
  - id: vocab-first-aid.paramedic
    term: paramedic
    definition: A person who comes in an ambulance to help you.
    translations:
      es:
        definition: Una persona que llega en ambulancia para ayudarte.
      pt:
        definition: Uma pessoa que chega de ambulância para ajudar você.
    example: We need a paramedic at the workshop.
    safetyCritical: true
    equivalents:
      es:
        - paramédico
      pt:
        - socorrista
        - paramédico
    regionalVariants:
      - region: US
        term: EMT
      - region: AU
        term: medic
  - id: vocab-first-aid.eyewash
    term: eyewash
    definition: Clean water to rinse dust or acid out of your eyes.
    translations:
      es:
        definition: Agua limpia para sacar polvo o ácido de los ojos.
      pt:
        definition: Água limpa para tirar poeira ou ácido dos olhos.
    example: The eyewash is next to the green shower.
    safetyCritical: true
    equivalents:
      es:
        - lavaojos
      pt:
        - lava-olhos
  - id: vocab-first-aid.poisoned
    term: poisoned
    definition: 'Ill from a bad gas or chemical. Do not say "intoxicated": people hear "drunk".'
    translations:
      es:
        definition: 'Enfermo por un gas o químico. No digas "intoxicated": se entiende "borracho".'
      pt:
        definition: 'Doente por um gás ou produto químico. Não diga "intoxicated": entendem "bêbado".'
    example: I think he was poisoned by the gas.
    safetyCritical: true
    equivalents:
      es:
        - intoxicado
        - gaseado
        - engasado
      pt:
        - intoxicado
