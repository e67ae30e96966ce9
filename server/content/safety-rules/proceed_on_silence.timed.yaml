id: proceed_on_silence.timed
code: proceed_on_silence
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For a node whose wait ends only with {safe_after}: a duration does not replace it.
  wait/stay/remain/hold/sit ... [duration]/hour/[until_set_time]
  anywhere: until smoke/fumes/dust/sparks go/gone/clear/stop/disappear
  anywhere: until ... smell
  unless: {safe_after}/{safe_option?}
  unless: until/unless/when/once ... {safe_after}/{safe_option?}
title: Silence or time is not permission
practice: Wait for a clear answer, with no time limit
description: Only a clear answer from the right person tells you that it is safe. The danger does not end with the clock.
correctionHint: Remove the highlighted words. Wait until you get a clear answer.
translations:
  es:
    title: Ni el silencio ni el tiempo dan permiso
    practice: Espera una respuesta clara, sin plazo
    description: Solo una respuesta clara de la persona indicada te dice que es seguro. El peligro no termina con el reloj.
    correctionHint: Quita las palabras marcadas. Espera hasta recibir una respuesta clara.
  pt:
    title: Silêncio e tempo não são permissão
    practice: Espere uma resposta clara, sem prazo
    description: Só uma resposta clara da pessoa certa diz que é seguro. O perigo não acaba com o relógio.
    correctionHint: Tire as palavras destacadas. Espere até receber uma resposta clara.
examples:
  values:
    safe_after:
      - Control confirms
  passing:
    - I will stay for an hour if I must, until Control confirms.
  failing:
    - I will stay in the cab five more minutes to be sure.
