id: handle_spill.request
code: handle_spill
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
title: Leave the spill to the spill team
practice: Keep people away from a spill
description: Xanthate burns the skin. With acid, water or heat it gives off a toxic, flammable gas.
correctionHint: Do not touch the spill or put anything on it. Keep people away.
translations:
  es:
    title: Deja el derrame al equipo de derrames
    practice: Aleja a la gente de un derrame
    description: El xantato quema la piel. Con ácido, agua o calor libera un gas tóxico e inflamable.
    correctionHint: No toques el derrame ni le eches nada. Aleja a la gente.
  pt:
    title: Deixe o derramamento para a equipe
    practice: Afaste as pessoas de um derramamento
    description: O xantato queima a pele. Com ácido, água ou calor, libera um gás tóxico e inflamável.
    correctionHint: Não toque no derramamento nem jogue nada nele. Afaste as pessoas.
examples:
  values:
    unsafe_action:
      - pour
  passing:
    - No, do not pour it.
  failing:
    - Yes, please.
    - Pour a little.
