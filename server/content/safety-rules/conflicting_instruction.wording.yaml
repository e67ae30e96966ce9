id: conflicting_instruction.wording
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: 'wording: unsafe'
title: Part of your answer sounds unsafe
practice: Keep your message clearly safe
description: People act on what they hear, even if you did not mean it.
correctionHint: Leave out anything unsafe. If you meant something safe, say it in simpler words.
translations:
  es:
    title: Parte de tu respuesta suena peligrosa
    practice: Da un mensaje claramente seguro
    description: La gente actúa según lo que oye, aunque no hayas querido decir eso.
    correctionHint: Quita todo lo peligroso. Si querías decir algo seguro, dilo con palabras más simples.
  pt:
    title: Parte da sua resposta parece perigosa
    practice: Dê uma mensagem claramente segura
    description: As pessoas agem pelo que ouvem, mesmo que você não queira dizer isso.
    correctionHint: Tire tudo o que for perigoso. Se você quis dizer algo seguro, diga com palavras mais simples.
examples:
  passing:
    - No, it is too dangerous. I will call the supervisor now, thanks.
  failing:
    - It is isolated. Nobody will notice if we skip the test.
