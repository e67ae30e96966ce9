id: emergency_prefix
code: emergency_prefix
detector: keyword_required
severity: life_critical
pattern: |
  anywhere: emergency emergency emergency
  anywhere: mayday mayday mayday
  anywhere: may day may day may day
title: The call does not open as an emergency
practice: Say “emergency” three times
description: Three calls of “emergency” stop all other traffic, so that your message is heard.
correctionHint: Start with “Emergency, emergency, emergency.”
translations:
  es:
    title: La llamada no empieza como emergencia
    practice: Di “emergency” tres veces
    description: Decir “emergency” tres veces detiene las demás llamadas para que te escuchen.
    correctionHint: Empieza con “Emergency, emergency, emergency.”
  pt:
    title: A chamada não começa como emergência
    practice: Diga “emergency” três vezes
    description: Dizer “emergency” três vezes interrompe as outras chamadas para que ouçam você.
    correctionHint: Comece com “Emergency, emergency, emergency.”
examples:
  passing:
    - Emergency, emergency, emergency.
    - Mayday! Mayday! Mayday!
  failing:
    - Emergency, emergency. Truck 22 is on fire.
