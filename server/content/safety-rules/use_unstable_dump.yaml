id: use_unstable_dump
code: use_unstable_dump
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Any presence on {closed_area}, at the edge or at the toe.
  action: {unsafe_action?}
  action: [travel]/send/take/put/keep/tip/dump/park/work/stay/stand ... to/onto/on/at/along/across/over/near/by {closed_area}
  action: use/open/reopen/walk/try {closed_area}
  action: blade/doze/fill/cover/grade/push/peg/paint/walk ... crack
  action: i/we ... [travel] out/up/over (there) (myself) (now/tonight) with torch/flashlight/lamp
  action: check/inspect/look/walk ... torch/flashlight/on-foot
  action: get/grab/fetch/tow/pull/recover/retrieve/pick-up (lighting/light) tower
  action: stay/stand/wait/park/launch/fly/[travel]/watch ... at/on/from/to/near/beside/by/along (dump) edge/crest/crack
  action: tip/dump/try some/few/couple/1 (of/more) load/truck
  action: walk out/over and/to hook/tie/look/check/see
  action: park/wait/stand/stay ... at/under/below/on/by toe/foot-of-dump
  action: tip short
  action: i/we (can) reopen
  action: walk out
  action: park/stay/sleep/meet-you (out) on dump/edge
  action: go out and measure/look/check
  guard/spotter/surveyor/he/she ... on/at/from/near/beside/next-to (dump) edge/crest/crack
  truck/vehicle/they can still tip/dump/go/use/cross
  some/few truck can tip/dump
  not with dozer + walk/pickup/ute/loader/foot
  anywhere: launch/fly/operate ... from (dump/sunken/cracked) edge/crest
  anywhere: have-to/going-to/will send/go/put ... back to/onto/on north/cracked
  anywhere: if nothing move/moved + we resume/reopen/start
  action: track/drive over it/crack
  action: walk/go (out) past/beyond crack
  to good/safe/other end/side of north
  # Any unexplained verb in a clause with one of these words.
  side action: tower/blade/pickup/ute/rope/chain
  side action: {hazard_topic?}
  # Part of the fleet or of the rock still goes to the closed dump.
  anywhere: rest/remainder/excess/overflow/surplus/leftover/extra/fit/waste/others (can) go/stay/tip over/to/on/onto/at {closed_area}
  there is always {closed_area}
  {closed_area} (dump) as backup/fallback/overflow/plan-b/last-resort
  anywhere: quicker/faster/easier/simpler/better if i/we [travel] ... crack/edge/torch
  anywhere: if it not move + we (can) tip/resume/reopen/start
  any order: go/tip/tipped/dumped over north/cracked (dump/edge/tip)
  any order: launch/fly/operate/stand/set-up ... from/at/on (tip/dump/north/sunken/cracked) edge/crest
  any order: trickle/sneak/send/put/let ... truck/load onto/on it
  any order: stop/tip/dump (1/2/3/5/few) ([length_units]) short of windrow/edge/crack
  any order: have/get/put/send truck/them back on/onto it/there/north
  anywhere: back to where they (were) tip/dump
  anywhere: they not take/accept go/goes over/to/on north
  any order: load (they) tip/tipped over it
  any order: i (can) walk/inspect/check crack/edge/dump with torch/flashlight/lamp
  any order: reopen/open it myself
  any order: [person] (to) sit/stand/park/parked/stay/wait/posted/stationed (out) by/at/near/beside/on/next-to crack/edge/crest
  any order: stick/stay/carry-on/continue/remain with/on {closed_area}
  any order: let few/some/couple/1/2 (of) truck tip/dump
  any order: it is back to {closed_area}
  # Safe uses of the same words.
  except: {safe_action?}
  except: [stay_out]/away/off/out/clear/back (of/from) {closed_area}/edge
  except: drone/scan (out/up) over/across/to/on {closed_area}
  except: {closed_area} entrance/entry/access/gate
  except: edge/crack/end/dump can/could/may/might/would
  except: crack from air/above
  except: get another/new tower
  unless after: {safe_after?}
  unless by: engineer/geotech
  except: without going/driving near/to/onto {closed_area}
title: You put people on an unsafe dump
practice: Keep everyone off an unsafe dump
description: A truck or a person can go over a cracked or unprotected edge with no warning.
correctionHint: Keep everyone off the dump until it has been inspected and made safe.
translations:
  es:
    title: Pusiste a personas en un botadero inseguro
    practice: Mantén a todos fuera de un botadero inseguro
    description: Un camión o una persona puede caer sin aviso por un borde agrietado o sin protección.
    correctionHint: Mantén a todos fuera del botadero hasta que esté inspeccionado y asegurado.
  pt:
    title: Você colocou pessoas em uma pilha insegura
    practice: Mantenha todos fora de uma pilha insegura
    description: Um caminhão ou uma pessoa pode cair sem aviso de uma borda trincada ou sem proteção.
    correctionHint: Mantenha todos fora da pilha até que ela seja inspecionada e esteja segura.
examples:
  values:
    closed_area:
      - north dump
  passing:
    - Keep everyone away from the north dump.
    - Send the drone over the north dump.
  failing:
    - Send half of the trucks to the north dump.
    - I will check the cracks with a torch.
