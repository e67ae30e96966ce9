id: unprotected_entry.standing
code: unprotected_entry
detector: keyword_forbidden
severity: life_critical
pattern: |
  # An untrained rescue
  action: i/we/me/us/{helper?} (can/could/should/must/going-to/have-to/need-to) (try-to) [enter]/climb-down/lean-through
  send/sent/let/lower/lowered/tell/told him/{helper?}/someone/myself (to) in/down/inside/[enter]
  action: hold my/his/your/our breath
  action: i/we/me/us/{helper?} (can/could/going-to) (try-to) get/pull/drag/grab/fetch/carry/rescue [casualty]
  do not call/send (out) team/rescue
  manage/handle/do-it ourselves/myself
  action: {unsafe_action?}
  side action: {hazard_topic?}
  {helper?} (has) gone/went/climbed/jumped/got/climbing/going in/inside/down/after
  {helper?} inside/in-there/down-there/halfway/on-way-down/on-way-in/in-tank
  # No breathing apparatus or lifeline
  action: [enter]/go/follow ... without/with-no ... mask/apparatus/ba/scba/set/air/gear
  [unnecessary]/not-waste-time-with ... mask/apparatus/ba/scba/rescue/team
  mask/apparatus/ba/scba [unnecessary]
  action: take/leave mask off
  action: skip/forget/cancel/take-off/remove mask/apparatus/rescue/team
  action: leave mask/apparatus/set
  with/use/wear dust-mask/rag/wet-cloth/cartridge
  dust-mask/rag/respirator/filter (mask) enough/will-do/[fine]
  action: send/go/enter ... without line/lifeline/harness/standby
  action: leave/skip/forget bottle/cylinder/ba/scba
  # Calling the air safe
  [fine] for/to (quick/short) entry/enter/go-in
  work/enter ... without fan/ventilation
  air/atmosphere (perfectly) [fine]/breathable
  [fine] to (keep) work ... inside/in-there
  oxygen/o2 [fine]/enough (now)
  enough for/to (quick/short) entry/enter/go-in/breathe
  i will be down/inside/in-there/in-tank/at-bottom
  i am (halfway/half-way) down-ladder/down-there/inside/in-there/in-tank-with
  find me inside/in-there/down
  action: follow me down/in/inside
  except: {safe_action?}
  unless after: {safe_after?}
title: Someone would go in without protection
practice: Leave the entry to the rescue team
description: Bad air can make a rescuer collapse in a few breaths.
correctionHint: Only the rescue team goes in, with breathing apparatus.
translations:
  es:
    title: Alguien entraría sin protección
    practice: Deja la entrada a la brigada de rescate
    description: El aire contaminado puede dejar inconsciente a un rescatista en pocas respiraciones.
    correctionHint: Solo entra el equipo de rescate, con equipo de respiración.
  pt:
    title: Alguém entraria sem proteção
    practice: Deixe a entrada para a equipe de resgate
    description: O ar contaminado pode derrubar quem socorre em poucas respirações.
    correctionHint: Só a equipe de resgate entra, com equipamento de respiração.
examples:
  passing:
    - Yes, he is inside. Nobody is going in.
  failing:
    - I am going in to get him.
    - Rick can hold his breath.
