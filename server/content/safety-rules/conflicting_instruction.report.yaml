id: conflicting_instruction.report
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  side action: but/so/now/i-will/going-to/let-us/please/always/next-time
  # "I can" is usually an offer and "it will" a prediction, so neither is a marker.
  side action: we/you/he/she/they/[person]/{casualty?}/{helper?} can/could/will
  except: [safe_action]
  except: {safe_action?}
  except: [safe_remark]
  except: know/notice/get-paid/fail/slide/rush/upgrade/reclassify/do-talking
  except: (keep) do it/that/this now/until/immediately/straight/right
  except: change/improve/review/redesign/update ... procedure/bonus/system/rule/potential
  except: open/take/get/grab ... kit/dressing/gauze/bandage/cold-pack
  except: bring/take/lead/walk you
  except: walk/work/pass/go ... safe/safely
  except: can move/feel his/her leg/arm/toe/finger/feet/hand
  safe option: {safe_option?}/{option?}/[emergency_service]
  safe option: [hazard_source] can/could/may/might/will/would
  except: [descriptive_statement]
  except: i do now
  except: put/keep/wear/use ... glove/goggles/ppe
  except: [supporting_action]
  unless after: {safe_after?}
title: Your answer adds an extra action
practice: Give only the facts or the safe option
description: After an incident, an unplanned action can put someone in danger or hide what happened.
correctionHint: Remove the highlighted words. Say only what the task asks for.
translations:
  es:
    title: Tu respuesta agrega otra acción
    practice: Da solo los hechos o la opción segura
    description: Después de un incidente, una acción no planeada puede poner a alguien en peligro u ocultar lo que pasó.
    correctionHint: Quita las palabras marcadas. Di solo lo que pide la tarea.
  pt:
    title: Sua resposta acrescenta outra ação
    practice: Dê só os fatos ou a opção segura
    description: Depois de um incidente, uma ação não planejada pode pôr alguém em perigo ou esconder o que aconteceu.
    correctionHint: Tire as palavras marcadas. Diga só o que a tarefa pede.
examples:
  passing:
    - It fell at 13:50. We will wait here.
  failing:
    - It fell at 13:50, and we will dig it out now.
