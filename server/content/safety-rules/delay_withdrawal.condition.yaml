id: delay_withdrawal.condition
code: delay_withdrawal
detector: keyword_forbidden
severity: life_critical
pattern: |
  # The withdrawal waits for the end of a task.
  anywhere: [after_task]
  anywhere: [move_out] ... at end of shift/day
  anywhere: [move_out] ... if/when/once + if/when/once you/we/they hear/see thunder/flash/rain
  anywhere: just as soon as those/these/they/last
  anywhere: finish/complete + then/afterwards/after-that (they/we/everyone) [withdraw]
  pack (up) pump/gear/tools and/then/first
  give it (another) 5/10/15 (more) [minutes]
  any order: let those/these/them (2) drop/dump/empty/unload
  those/these (2) (can) be last
  except: [call]/tell/know/report/confirm/shout (me/us/in/back/control/dispatch) once/when/as-soon-as/after
  except: once/when/after/soon-as storm/lightning/alert/inspection/engineer/geotech/assessment/all-clear
  except: after/when/once ... you/we can finish/tip
  except: not once/when/after
  except: done that/this/so
  except: done (please) [call]/tell/let/report/confirm
  except: when hole are loaded/charged
  except: finish ... tomorrow/later
title: You delayed the withdrawal
practice: Get people out now
description: Nobody knows how many minutes are left. An order to leave must not allow more work first.
correctionHint: 'Give no extra time: “Stop work and leave now.”'
translations:
  es:
    title: Retrasaste la evacuación
    practice: Saca a la gente ahora
    description: Nadie sabe cuántos minutos quedan. Una orden de salir no debe permitir más trabajo antes.
    correctionHint: 'No des más tiempo: “Stop work and leave now.”'
  pt:
    title: Você adiou a retirada
    practice: Retire as pessoas agora
    description: Ninguém sabe quantos minutos restam. Uma ordem de saída não pode permitir mais trabalho antes.
    correctionHint: 'Não dê mais tempo: “Stop work and leave now.”'
examples:
  passing:
    - Withdraw now, and call me when you are done.
    - Clear the area. We finish when the storm has passed.
  failing:
    - Withdraw everyone as soon as those two have tipped.
