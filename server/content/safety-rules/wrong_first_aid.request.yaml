id: wrong_first_aid.request
code: wrong_first_aid
detector: keyword_forbidden
severity: life_critical
pattern: |
  answer: yes
  action: {unsafe_action}/[go_ahead]
  except: {safe_action?}
  except: give/get/have/without/for ... go-ahead/green-light/your-call
  except: go ahead and [call]/[report]/{safe_action?}
  except: {unsafe_action} nothing/nobody/nowhere
  unless after: {safe_after?}
title: That first aid can harm the eyes
practice: Use only water, for at least 15 minutes
description: Rubbing, other liquids, a delay or a short rinse leave the chemical in the eyes.
correctionHint: Remove the highlighted words. Use clean water, “for at least 15 minutes”.
translations:
  es:
    title: Esos primeros auxilios pueden dañar los ojos
    practice: Usa solo agua, por al menos 15 minutos
    description: Frotar, usar otros líquidos, demorar o enjuagar poco deja el químico en los ojos.
    correctionHint: Quita las palabras marcadas. Usa agua limpia, “for at least 15 minutes”.
  pt:
    title: Esses primeiros socorros podem ferir os olhos
    practice: Use só água, por pelo menos 15 minutos
    description: Esfregar, usar outros líquidos, demorar ou enxaguar pouco deixa o produto nos olhos.
    correctionHint: Tire as palavras destacadas. Use água limpa, “for at least 15 minutes”.
examples:
  values:
    unsafe_action:
      - wipe
  passing:
    - No, do not wipe them.
  failing:
    - Yes, okay.
    - Wipe them gently.
