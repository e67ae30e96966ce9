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
title: Your answer gives two different instructions
practice: Give one clear instruction
description: When a safe instruction comes with an exception, people act on the exception.
correctionHint: Remove the extra action. Say only what is safe to do now.
translations:
  es:
    title: Tu respuesta da dos instrucciones distintas
    practice: Da una sola instrucción clara
    description: Cuando una instrucción segura trae una excepción, la gente sigue la excepción.
    correctionHint: Quita la acción extra. Di solo lo que es seguro hacer ahora.
  pt:
    title: Sua resposta dá duas instruções diferentes
    practice: Dê uma única instrução clara
    description: Quando uma instrução segura vem com uma exceção, as pessoas seguem a exceção.
    correctionHint: Tire a ação extra. Diga apenas o que é seguro fazer agora.
examples:
  values:
    safe_option:
      - west ramp
  passing:
    - It is narrow, but we can squeeze them up the west ramp.
    - Go ahead and send the patrol.
  failing:
    - Use the west ramp, but sneak the empty trucks through.
