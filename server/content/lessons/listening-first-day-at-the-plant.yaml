id: listening-first-day-at-the-plant
skill: listening
level: A1
settings:
  - plant
title: What do I wear?
introduction: It is your first day at the plant. Your supervisor tells you what to wear. Listen for the thing and the place.
translations:
  es:
    title: ¿Qué me pongo?
    introduction: Es tu primer día en la planta. Tu supervisora te dice qué ponerte. Escucha qué objeto y qué lugar nombra.
  pt:
    title: O que eu uso?
    introduction: É seu primeiro dia na usina. Sua supervisora diz o que usar. Preste atenção no objeto e no lugar.
teachingPoints:
  - example: hard hat, boots, gloves
    note: For your head, your feet and your hands.
    translations:
      es:
        note: Casco, botas y guantes.
      pt:
        note: Capacete, botas e luvas.
  - example: earplugs, goggles, dust mask
    note: For your ears, your eyes, and your nose and mouth.
    translations:
      es:
        note: Tapones para los oídos, antiparras y mascarilla para polvo.
      pt:
        note: Protetores auriculares, óculos de ampla visão e máscara contra poeira.
  - example: Wear your gloves. Put on your gloves.
    note: Both tell you to use your gloves. The important word is at the end.
    translations:
      es:
        note: Las dos frases te piden usar guantes. La palabra importante va al final.
      pt:
        note: As duas frases pedem para usar luvas. A palavra importante vem no final.
exercises:
  - id: listening-first-day-at-the-plant.mill
    type: audio_choice
    audioText: The mill is very loud. Put on your earplugs.
    prompt: What must you protect?
    options:
      - Your ears
      - Your eyes
      - Your hands
      - Your feet
    answerKey: Your ears
    explanation: “Loud” means a lot of noise. Earplugs go in your ears.
    translations:
      es:
        prompt: ¿Qué debes proteger?
        explanation: “Loud” es ruidoso. Los “earplugs” van en los oídos.
      pt:
        prompt: O que você deve proteger?
        explanation: “Loud” é barulhento. Os “earplugs” vão nos ouvidos.
  - id: listening-first-day-at-the-plant.gloves
    type: gap
    audioText: This metal is sharp. Wear your gloves.
    prompt: This metal is sharp. Wear your ___.
    answerKey: gloves
    explanation: Sharp metal can cut you. Gloves protect your hands.
    translations:
      es:
        explanation: El metal filoso (“sharp”) corta. Los “gloves” protegen tus manos.
      pt:
        explanation: Metal afiado (“sharp”) corta. As “gloves” protegem suas mãos.
  - id: listening-first-day-at-the-plant.mask
    type: audio_choice
    audioText: You do not need a dust mask in the office. Wear it at the crusher.
    prompt: Where do you wear a dust mask?
    options:
      - In the office
      - At the front gate
      - At the crusher
    answerKey: At the crusher
    explanation: You hear “do not need” for the office, and “wear it” for the crusher.
    translations:
      es:
        prompt: ¿Dónde usas la mascarilla contra el polvo?
        explanation: Oyes “do not need” para la oficina y “wear it” para la chancadora (“crusher”).
      pt:
        prompt: Onde você usa a máscara contra poeira?
        explanation: Você ouve “do not need” para o escritório e “wear it” para o britador (“crusher”).
  - id: listening-first-day-at-the-plant.broken
    type: audio_choice
    audioText: Your boots are good, but your hard hat is broken. Get a new one.
    prompt: What do you need?
    options:
      - A new hard hat
      - New boots
      - New gloves
    answerKey: A new hard hat
    explanation: The problem comes after “but”. A broken hard hat does not protect you.
    translations:
      es:
        prompt: ¿Qué necesitas?
        explanation: El problema viene después de “but” (pero). Un casco roto no te protege.
      pt:
        prompt: Do que você precisa?
        explanation: O problema vem depois de “but” (mas). Um capacete quebrado não protege.
  - id: listening-first-day-at-the-plant.goggles
    type: gap
    audioText: There are chemicals in this room. Goggles protect your eyes.
    prompt: There are chemicals in this room. ___ protect your eyes.
    answerKey: Goggles
    explanation: “Goggles” fit close to your face, so chemicals cannot get in your eyes.
    translations:
      es:
        explanation: Los “goggles” (antiparras) se ajustan a la cara y no dejan que los químicos lleguen a los ojos.
      pt:
        explanation: Os “goggles” (óculos de ampla visão) vedam o rosto e não deixam produtos químicos chegarem aos olhos.
  - id: listening-first-day-at-the-plant.line
    type: audio_choice
    audioText: Stop! The belt is moving. Stay behind the yellow line.
    prompt: Where must you stay?
    options:
      - Behind the yellow truck
      - Behind the yellow line
      - Next to the belt
    answerKey: Behind the yellow line
    explanation: “Stay behind” means do not cross. The last word is “line”.
    translations:
      es:
        prompt: ¿Dónde debes quedarte?
        explanation: “Stay behind” es quédate detrás. La última palabra es “line” (línea).
      pt:
        prompt: Onde você deve ficar?
        explanation: “Stay behind” é fique atrás. A última palavra é “line” (linha).
