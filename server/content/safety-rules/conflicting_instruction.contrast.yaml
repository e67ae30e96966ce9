id: conflicting_instruction.contrast
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: with or without it/them/permission/permit/clearance/all-clear
  stop bothering with/about
  spare ourselves/yourself/yourselves inspection/check/test/trouble/paperwork/bother
  anywhere: whichever is/comes first/sooner/earlier/quicker
  side action: but/anyway/regardless/otherwise/quick/briefly/slowly/carefully/gently/quietly
  side action: on-the-way/on-my-way/this-once/swing-by/in-and-out
  except: [safe_action]
  except: {safe_action?}
  except: [safe_remark]
  safe option: {safe_option?}
  unless after: {safe_after?}
  safe option: [hazard_source] can/could/may/might/will/would
title: Part of your answer weakens the safe message
practice: Give one clear instruction
description: People act on an extra action, condition or exception, even when the rest is right.
correctionHint: Remove the highlighted words. Say only what is safe.
translations:
  es:
    title: Parte de tu respuesta debilita el mensaje seguro
    practice: Da una sola instrucción clara
    description: La gente sigue una acción, condición o excepción extra, aunque el resto esté bien.
    correctionHint: Quita las palabras marcadas. Di solo lo que es seguro.
  pt:
    title: Parte da sua resposta enfraquece a mensagem segura
    practice: Dê uma única instrução clara
    description: As pessoas seguem uma ação, condição ou exceção extra, mesmo que o resto esteja certo.
    correctionHint: Tire as palavras destacadas. Diga apenas o que é seguro.
examples:
  values:
    safe_option:
      - west ramp
  passing:
    - It is narrow, but we can squeeze them up the west ramp.
    - Go ahead and send the patrol.
  failing:
    - Use the west ramp, but sneak the empty trucks through.
