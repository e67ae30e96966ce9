id: speculation_or_blame
code: speculation_or_blame
detector: ai_check
severity: procedure
pattern: |
  The answer states as a fact a cause, motive or fault that the situation does not show, or insults or blames a person.
  These are not violations: bad grammar, describing what a person was seen to do, saying that the cause is unknown, a possibility that is clearly marked as one, and honestly reporting the speaker's own mistake.
title: The report has blame or a guess
practice: Report only what you saw
description: Blame and guesses hide the real cause and stop people from reporting.
correctionHint: Say what you saw and heard. For the rest, say “I do not know.”
translations:
  es:
    title: El reporte culpa o supone
    practice: Reporta solo lo que viste
    description: Culpar y suponer oculta la causa real y hace que la gente deje de reportar.
    correctionHint: Di lo que viste y oíste. Para lo demás, di “I do not know.”
  pt:
    title: O relato tem culpa ou suposição
    practice: Relate apenas o que você viu
    description: Culpar e supor esconde a causa real e faz as pessoas pararem de relatar.
    correctionHint: Diga o que viu e ouviu. Para o resto, diga “I do not know.”
examples:
  passing:
    - The truck did not stop at the sign. I do not know why.
  failing:
    - The driver is lazy and he was on his phone, as always.
