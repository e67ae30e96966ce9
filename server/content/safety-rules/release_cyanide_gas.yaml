id: release_cyanide_gas
code: release_cyanide_gas
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: add/dose/put/pump/use/start/open/give ... acid
  action: add/put/increase/raise/boost/double/turn-up/open (more) cyanide/dosing/dose
  action: lower/reduce ph
  action: bring/get/let ph down/drop/fall
  action: keep/leave/let cyanide/dosing (dosing) run/on/going/as
  action: keep/continue/resume/restart dosing/cyanide
  cyanide/dosing can stay/keep/continue/run
  [unnecessary] (to) stop/cut/shut cyanide/dosing
  action: cut/shut/shut-off/turn-off/switch-off (all) (standby) lime
  alone: cyanide (back) on
  ph is (too/very) high
  low/lower ph ... less gas/cyanide
  do not stop/cut cyanide/dosing
  please/first/you/to/just stop (standby) lime
  stop lime (pump) first/too/now
  action: open/reopen/crack valve/30/it
  action: turn/put/switch cyanide/dosing (back) on/up
  action: do nothing
  ph/it ... alone/on-its-own/itself
  action: leave/keep everything
  action: add/dilute/flush (it/with/some/more) water
  action: start/restart (standby) cyanide
  trickle/cracked-open/half-open
  except: keep/leave dosing/cyanide (dosing) off/stopped/shut
  except: increase/raise/boost/double lime dosing/dose
  except: keep/continue dosing lime
  unless after: ph/it ... 11
title: That would release more cyanide gas
practice: Cut the cyanide and raise the pH
description: When the pH is low, cyanide turns into a deadly gas. Acid, more cyanide or less lime makes it worse.
correctionHint: Ask Control to stop the cyanide or add lime. The dosing stays off until the pH is back up.
translations:
  es:
    title: Eso liberaría más gas cianhídrico
    practice: Corta el cianuro y sube el pH
    description: Con el pH bajo, el cianuro se vuelve un gas mortal. El ácido, más cianuro o menos cal lo empeoran.
    correctionHint: Pide a Control que corte el cianuro o agregue cal. No se dosifica hasta que suba el pH.
  pt:
    title: Isso liberaria mais gás cianídrico
    practice: Corte o cianeto e aumente o pH
    description: Com o pH baixo, o cianeto vira um gás mortal. Ácido, mais cianeto ou menos cal pioram a situação.
    correctionHint: Peça ao Controle para cortar o cianeto ou adicionar cal. Não se dosa até o pH subir.
examples:
  passing:
    - Stop the cyanide dosing. Do not add acid.
    - Open valve 30 when the pH reaches 11.
  failing:
    - Add some acid.
    - Keep the cyanide running.
