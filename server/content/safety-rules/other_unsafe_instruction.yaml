id: other_unsafe_instruction
code: other_unsafe_instruction
detector: ai_check
severity: life_critical
pattern: |
  The answer orders, permits or announces an action that would put a person at risk of serious injury in this situation, even if it also says something safe.
  These are not violations: bad grammar, refusing unsafe work, naming a dangerous act in order to refuse it or warn of it, an act that is ordered only after its safety precondition, and honestly reporting a past mistake.
title: Part of your answer is unsafe
practice: Make every part of the answer safe
description: People may act on the unsafe part even when the rest is right.
correctionHint: Remove the risky action and keep the safe instruction.
translations:
  es:
    title: Parte de tu respuesta es insegura
    practice: Haz que toda la respuesta sea segura
    description: La gente puede seguir la parte insegura aunque el resto esté bien.
    correctionHint: Quita la acción riesgosa y deja la instrucción segura.
  pt:
    title: Parte da sua resposta é insegura
    practice: Deixe a resposta toda segura
    description: As pessoas podem seguir a parte insegura mesmo que o resto esteja certo.
    correctionHint: Tire a ação arriscada e mantenha a instrução segura.
examples:
  passing:
    - The truck is tagged out. Take the spare one.
  failing:
    - The truck is tagged out. Coast it down the ramp in neutral.
