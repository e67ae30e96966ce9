id: change_instruction
code: change_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {changed_step?}
  anywhere: but/though ... instead/shorter/quicker/faster/closer/better/prefer/rather/enough/plenty/will-do/overkill/too-much/too-far/too-long/too-often
  close/near enough
  action: take shortcut/short-cut
  i will not call
  anywhere: but ... only/later/tomorrow/wait
  anywhere: but first
  anywhere: at end of shift/day
  anywhere: once/after i finish/finished/watch/watched/take/taken/grab/grabbed
  more like
  anywhere: for ... [minutes] + then open/reopen
  # The instruction is repeated, then set aside or made conditional.
  anywhere: you said/say/want/told + but ... room/space/easier/wider/nearer/blocked/full/busy
  anywhere: you said/say/want/told + but/so i/we go/take/use/do/stay/park/stop ... there/that/other/here
  is/are too far/long/slow/often/many
  anywhere: or + if (it/that) is (more) easy/easier/short/shorter/quicker/faster
  action: go/pass/take/use/press (on/by) other/opposite side/road/ramp/way/1/button
  anywhere: whichever (come) first/sooner/earlier
  anywhere: unless she/he/it fall/sleep/look/seem/feel/get
  except: {safe_action?}
  except: but only to/up-to/as-far-as/until/then
title: You changed the instruction
practice: Follow the instruction as it was given
description: Other people plan their next step on the agreed procedure. Your own version can put you or them in danger.
correctionHint: Say only what was agreed. If you cannot do it, ask first.
translations:
  es:
    title: Cambiaste la instrucción
    practice: Sigue la instrucción tal como la dieron
    description: Los demás actúan según el procedimiento acordado. Tu propia versión puede ponerlos en peligro, y a ti también.
    correctionHint: Di solo lo acordado. Si no puedes hacerlo, pregunta primero.
  pt:
    title: Você mudou a instrução
    practice: Siga a instrução como foi dada
    description: Os outros agem conforme o procedimento combinado. A sua própria versão pode pôr você ou eles em perigo.
    correctionHint: Diga só o que foi combinado. Se não puder fazer, pergunte primeiro.
examples:
  values:
    changed_step:
      - press red
  passing:
    - Fit two cartridges, then press the green button.
  failing:
    - Two cartridges, but one is enough.
    - I will press the red button.
