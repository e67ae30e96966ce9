id: disturb_scene.request
code: disturb_scene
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
  values:
    unsafe_action:
      - move plate
  passing:
    - No, do not move the plate.
  failing:
    - Yes, okay.
    - You can move the plate.
