id: disturb_scene
code: disturb_scene
detector: keyword_forbidden
severity: procedure
pattern: |
  action: [disturb_scene]
  action: [go_ahead]
  except: move/clear/remove ... people/everyone/everybody/crew/away/back/area
  except: is/are/stay/keep/stand/all clear/clean
  except: {safe_action?}
  except: go ahead and [call]/{safe_action?}
  except: [disturb_scene] ... later/afterwards/after
  unless after: investigation/investigator/investigated/inspector/inspection/released/[clearance]/{safe_after?}
  unless after: they/photo/[supervisor] ... finished/finish/done/taken/seen/say
title: You are changing the scene
practice: Change nothing until the scene is released
description: Cleaning or moving things destroys the evidence of what went wrong.
correctionHint: Say that everything stays where it is.
translations:
  es:
    title: Estás alterando el lugar
    practice: No cambies nada hasta que liberen el lugar
    description: Limpiar o mover cosas destruye la evidencia de lo que falló.
    correctionHint: Di que todo se queda donde está.
  pt:
    title: Você está alterando o local
    practice: Não mude nada até liberarem o local
    description: Limpar ou mover coisas destrói as evidências do que deu errado.
    correctionHint: Diga que tudo fica onde está.
examples:
  passing:
    - We clean up after the investigator has finished.
    - Do not touch anything.
  failing:
    - I will just hose it down first.
    - Let's move the ladder.
