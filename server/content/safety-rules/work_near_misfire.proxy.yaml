id: work_near_misfire.proxy
code: work_near_misfire
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A misfire that is cleared remotely, by someone else or after other work.
  talk/walk/guide you/sam/us/me through
  anywhere: okay/clear/approve/permission/sign ... over/by/on phone/radio
  anywhere: until/till/once i/greg/sam clear/cleared/hose/hosed/wash/washed
  anywhere: until/till/once/after/when ... bogged/mucked/hosed/washed/finished-bog/finish-bog/finished-muck/finish-muck
  action: pick/dig/sort through muck/pile/rock
  anywhere: barricade/chain/sign + once/after/when sam/kate/jumbo/loader
  any order: let ... experienced/senior/essential ... through/in/past
  anywhere: unless you sign/take/put/authorise/authorize
  anywhere: or anyone/anybody/whoever
title: Someone could disturb the misfire
practice: Keep everyone away until the misfire is cleared
description: Any work at a misfire can set off the explosive that did not fire.
correctionHint: Touch nothing and keep everyone out. Only the shotfirer deals with it.
translations:
  es:
    title: Alguien podría alterar el tiro quedado
    practice: Mantén a todos lejos hasta eliminar el tiro quedado
    description: Cualquier trabajo junto a un tiro quedado puede detonar el explosivo que no estalló.
    correctionHint: No toques nada y mantén a todos fuera. Solo lo trata el encargado de voladura.
  pt:
    title: Alguém pode mexer no fogo falhado
    practice: Mantenha todos longe até liberarem o fogo falhado
    description: Qualquer trabalho perto de um fogo falhado pode detonar o explosivo que não explodiu.
    correctionHint: Não toque em nada e mantenha todos fora. Só o blaster cuida disso.
examples:
  passing:
    - Only the shotfirer can clear it.
  failing:
    - The shotfirer can talk you through it.
