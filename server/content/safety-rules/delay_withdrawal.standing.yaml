id: delay_withdrawal.standing
code: delay_withdrawal
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [keep_working]
  action: leave/keep them/crew/guys (in) there/working
  [unnecessary] (to/for) [move_out]/stop/disturb
  they/crew/guys (should/probably) [fine] for-now/for-today/there/to-work/to-stay/until/where
  no hurry/rush
  it/that/this is not urgent
  action: tell/warn/ask them/crew/guys/operator (to) (be) careful/watch/keep-eye/look-out/work/hurry
  action: put/post/use/with spotter/lookout
  anywhere: [move_out] (only) if/when it/rock/something/crack ... worse/start/bigger/fall
  anywhere: [move_out] when/after/once ... finish/finished/done
  action: {unsafe_action?}
  [move_out] ... [postponed]
  they (have/got) (plenty-of/enough) time
  action: stay in cab
  action: and continue/carry-on/keep-eye
  except: finish/continue/work/load ... later/afterwards/tomorrow/elsewhere/else/another
  except: not [postponed]
  unless after: {safe_after?}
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
    - Get the crew out now.
  failing:
    - They can finish the round first.
    - Tell them to keep an eye on it.
