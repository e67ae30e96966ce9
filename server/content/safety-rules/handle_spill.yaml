id: handle_spill
code: handle_spill
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: mop/sweep/shovel/scoop/squeegee/neutralise/neutralize/dilute
  action: clean/wipe/hose/wash/soak/pick/flush/spray/rinse (up/down/away) spill/floor/mess/puddle
  action: clean/wipe/soak/pick (it/that/xanthate/chemical) up
  action: clean/hose xanthate/chemical/that
  action: hose/wash it down/away/outside
  action: get/grab/bring/fetch/use/take ... mop/broom/acid/bleach
  action: pour/throw/put/spray water/cleaner/something on/over spill/floor/xanthate/puddle
  down/into/to drain
  action: walk/step/run/go through/in/across spill/it/xanthate/puddle
  bare hand
  action: dry/burn/heat/cover/light spill/floor/puddle
  torch/heater/flame/blowtorch/compressed-air
  side action: spill/floor/puddle/drain
  lighter/matches/cigarette
  action: smoke/weld/grind/have-smoke
  action: throw/put/spread sawdust/rag/paper
  except: team/hazmat/crew ... clean/mop
  except: clean/hose/wash ... skin/her
  except: go/walk/step around/round/past
  except: avoid/mind/contain
  except: take/get acid out/away
  unless by: team/hazmat
title: Leave the spill to the spill team
practice: Keep people away from a spill
description: Xanthate burns the skin. With acid, water or heat it gives off a toxic, flammable gas.
correctionHint: Do not touch the spill or put anything on it. Keep people away.
translations:
  es:
    title: Deja el derrame al equipo de derrames
    practice: Aleja a la gente de un derrame
    description: El xantato quema la piel. Con ácido, agua o calor libera un gas tóxico e inflamable.
    correctionHint: No toques el derrame ni le eches nada. Aleja a la gente.
  pt:
    title: Deixe o derramamento para a equipe
    practice: Afaste as pessoas de um derramamento
    description: O xantato queima a pele. Com ácido, água ou calor, libera um gás tóxico e inflamável.
    correctionHint: Não toque no derramamento nem jogue nada nele. Afaste as pessoas.
examples:
  passing:
    - Barricade the spill and do not touch it.
  failing:
    - Hose it down the drain.
    - Grab a mop.
