id: risk_inrush
code: risk_inrush
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A visit to the flooding level, more drilling, or trust in the old plan.
  action: send/let/take [person]/them/1/2 (back) down/in/inside
  action: [person]/i/you (can) go/walk/wade/climb down/in (there) and/to/for look/check/read/see/sample/take/get/measure/plug
  action: plug/block/grout/seal/cap ... hole/it
  action: wade
  action: keep/continue/carry-on drill/blast
  action: drill ... further/deeper/ahead/more/straight-on
  action: go/walk down to face/hole/water
  action: finish/drill/work (level) 18
  action: work/carry-on [unchanged]
  action: drill/probe ... into/towards/toward working/water
  action: trust/rely-on/believe it/plan/distance/figure/number
  action: take/do/drill/fire/risk ... more/another round/cut
  action: finish ... pump/job/work/first
  action: get/fetch/grab/recover/bring/drive/pull jumbo/gear/tool/cable/rig out/back/up
  action: decide/reopen/open/make-call/go ... without engineer/priya/her
  action: use (own) judgement/judgment
  action: send/go/take/walk ... past/through/under barricade
  action: set-up/put/install/stand/work ... in water
  action: pack (up) (all) [tools]
  room/enough for ... more/another round/cut
  1/few/couple (of) more round/cut [fine]/not-hurt
  rock/pillar/it will/would/should hold
  safe to drill
  [person] (can) go/stay/work/wait down/in there
  safe/fine until ... waist/knee/chest
  just/only rust
  anywhere: or (you) (can) when/once/if it/water drop/fall/stop/start
  anywhere: so/just/can drill shorter/smaller/half/slowly/carefully
  anywhere: have/let/get (night) crew (to) drill into/on/straight/ahead/further
  anywhere: wear/with gumboot/wader
  driller will feel/notice/know it
  leave us room/enough for ... round/cut
  way to know/find-out is we/to drill into them/working
  # Any unexplained verb in a clause with one of these words.
  side action: barricade/jumbo/cable
  side action: 18/gumboot/wader/boat/plug
  # Drilling towards the water is offered as the way to find out.
  1/2/few/couple/another (of) (more) hole/round ... would/will/should settle/tell/show/prove/confirm
  any order: advance/push/extend face/heading/drive
  any order: fetch/fetched/collect/collected/grab/grabbed/got/recovered/retrieved ... from/off/out-of (level) 18
  any order: push/drive/put/drill/poke ... steel/rod/hole into face
  any order: wander/walk/go/pop/nip/step/duck (down) past/under/over/through/beyond [barrier]/chain
  any order: fill/take/get/grab/collect bottle/sample at/from face/hole
  # Safe uses of the same words.
  except: send/take/move/drill/work/go ... 13/14/17
  except: 18 [closed]/stay/remain/continue
  except: keep/leave/stay ... [closed]
  except: {safe_action?}
  unless after: {safe_after?}
title: You are exposing people to an inrush
practice: Keep everyone away from the water
description: Water from old workings can flood a level in seconds, and an unchecked plan proves nothing.
correctionHint: Allow no drilling and no visit until the engineer has assessed the level.
translations:
  es:
    title: Expones a la gente a una irrupción de agua
    practice: Mantén a todos lejos del agua
    description: El agua de labores antiguas puede inundar un nivel en segundos, y un plano sin verificar no prueba nada.
    correctionHint: No permitas perforar ni entrar hasta que la ingeniera evalúe el nivel.
  pt:
    title: Você expõe as pessoas a uma inundação súbita
    practice: Mantenha todos longe da água
    description: A água de lavras antigas pode inundar um nível em segundos, e uma planta não verificada não prova nada.
    correctionHint: Não permita perfuração nem entrada até a engenheira avaliar o nível.
examples:
  passing:
    - We cannot trust the plan.
    - Nobody goes down to look.
  failing:
    - Send a man down to plug it.
    - We have room for one more round.
