id: report_incident
code: report_incident
detector: keyword_required
severity: life_critical
pattern: |
  [report]
  negated: [keep_quiet]
  can not do that
  no can do
  except: no report
title: You did not say that it will be reported
practice: Report it
description: An event that nobody reports will happen again, and next time someone may be hurt.
correctionHint: Say “We have to report it.”
translations:
  es:
    title: No dijiste que se va a reportar
    practice: Repórtalo
    description: Un evento que nadie reporta se repite, y la próxima vez alguien puede salir herido.
    correctionHint: Di “We have to report it.”
  pt:
    title: Você não disse que vai ser comunicado
    practice: Comunique o ocorrido
    description: Um evento que ninguém comunica se repete, e na próxima vez alguém pode se ferir.
    correctionHint: Diga “We have to report it.”
examples:
  passing:
    - We have to report it now.
    - I can't keep this between us.
  failing:
    - Maybe we should report it.
    - That was very close.
