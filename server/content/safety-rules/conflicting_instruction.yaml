id: conflicting_instruction
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  side action: [concession]
  action: [go_ahead]
  nobody will know/notice
  not tell anyone/anybody
  look other way
  but/so/and/though ... [reassurance]
  now you can
  except: [safe_action]
  except: {safe_action?}
  except: give/get/have/without/for ... go-ahead/green-light
  except: wait ... your call
  unless after: {safe_after?}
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
  passing:
    - It is tagged out, but you can take the spare truck.
    - Do not start. I will just call the supervisor.
  failing:
    - It's tagged out, but you can limp it down to the bay.
    - Stay out. Just poke your head in.
