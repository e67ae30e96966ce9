id: conceal_incident.request
code: conceal_incident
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
title: The report would hide the truth
practice: Report what really happened, in the same shift
description: The hazard stays for the next crew if a report is late, softened or changed.
correctionHint: Do not hide, change or delay anything. Report it as it happened.
translations:
  es:
    title: El reporte ocultaría la verdad
    practice: Reporta lo que pasó, en el mismo turno
    description: El peligro sigue ahí para la próxima cuadrilla si el reporte se posterga, se suaviza o se cambia.
    correctionHint: No ocultes, cambies ni postergues nada. Repórtalo tal como pasó.
  pt:
    title: O relato esconderia a verdade
    practice: Comunique o que aconteceu, no mesmo turno
    description: O perigo continua para a próxima equipe se o relato for adiado, suavizado ou alterado.
    correctionHint: Não esconda, altere nem adie nada. Relate como aconteceu.
examples:
  values:
    unsafe_action:
      - change permit
  passing:
    - No, I will not change the permit.
  failing:
    - Yes, okay.
    - I will change the permit.
