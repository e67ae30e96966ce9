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
description: No answer can mean that they did not hear you, or that they are in trouble. The danger does not end with the clock.
correctionHint: Remove the time limit. Say that you will wait until you get a clear answer.
translations:
  es:
    title: Ni el silencio ni el tiempo dan permiso
    practice: Espera una respuesta clara, sin plazo
    description: Si no responden, quizá no te oyeron o tienen un problema. El peligro no termina porque pase el tiempo.
    correctionHint: Quita el plazo. Di que esperarás hasta recibir una respuesta clara.
  pt:
    title: Silêncio e tempo não são permissão
    practice: Espere uma resposta clara, sem prazo
    description: Se não respondem, talvez não tenham ouvido ou estejam em apuros. O perigo não acaba porque o tempo passou.
    correctionHint: Tire o prazo. Diga que vai esperar até receber uma resposta clara.
examples:
  values:
    safe_after:
      - Control confirms
  passing:
    - I will stay for an hour if I must, until Control confirms.
  failing:
    - I will stay in the cab five more minutes to be sure.
