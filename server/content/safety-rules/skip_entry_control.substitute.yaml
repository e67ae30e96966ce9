id: skip_entry_control.substitute
code: skip_entry_control
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A remote or untrained standby person, or a test or permit in name only.
  any order: standby/listen/watch/cover/monitor ... from/in control-room/office/ute/crib-room/forklift
  any order: listen/watch/cover/monitor ... from workshop
  anywhere: or anyone/anybody/whoever
  any order: anyone/anybody ... past
  any order: both/2 tank/cell/job at once
  action: carry/take monitor down/inside
  action: blow/pump/add (some) (pure) oxygen
  action: watch each other
  ken/ali/they can ... radio/phone
  action: have sniff/smell
  action: drop/light/use/lower (lit) match/lighter/candle/flame
  anywhere: but not for ... quick/short/minute/small
  top/permit will do
  action: drop/skip standby
  action: run/go and/to find/fetch
  anywhere: once you inside/in-there
  any order: okay/approve/extend ... over/by phone/radio
  action: wait ... ladder/inside
title: You skipped an entry control
practice: Complete every control before entry
description: The permit, the gas test and the standby person protect people only while all three are valid and in place.
correctionHint: Say that all the controls come before anyone goes in.
translations:
  es:
    title: Omitiste un control de entrada
    practice: Completa todos los controles antes de entrar
    description: El permiso, la prueba de gases y el vigía protegen solo mientras los tres están vigentes y presentes.
    correctionHint: Di que todos los controles van antes de que alguien entre.
  pt:
    title: Você pulou um controle de entrada
    practice: Conclua todos os controles antes de entrar
    description: A permissão, o teste de gases e o vigia só protegem enquanto os três estão válidos e presentes.
    correctionHint: Diga que todos os controles vêm antes de alguém entrar.
examples:
  passing:
    - Leo stays at the manhole.
  failing:
    - Leo can listen from the workshop.
