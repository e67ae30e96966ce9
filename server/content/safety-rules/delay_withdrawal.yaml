id: delay_withdrawal
code: delay_withdrawal
detector: keyword_forbidden
severity: life_critical
pattern: |
  only/just/another 2/3/5/10/15/few/couple (of) (more) [minutes]/hole/point/load/bucket
  1/2/3/5/10/15/few/couple more [minutes]/hole/point/load/bucket/truck + then [withdraw]
  2/3/5/10/15 (more) [minutes] only/max/maximum
  [withdraw] in 5/10/15/20/30 [minutes]
  anywhere: [move_out] when/after/once/as-soon-as ... finish/finished/done/ready/loaded/full/tipped/charged
  anywhere: [withdraw] after (those/these) (1/2/3/6/last) hole/point/load/truck
  alone: 1/2 (more) truck/load/bucket + they/we/everyone [move_out]/leave after that/those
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
    - Stop work and leave now.
    - I cannot give you another five minutes. Get out.
  failing:
    - Only five minutes, then get out.
    - Evacuate in ten minutes.
