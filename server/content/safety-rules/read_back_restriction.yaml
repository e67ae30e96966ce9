id: read_back_restriction
code: read_back_restriction
detector: keyword_required
severity: life_critical
pattern: |
  negated: [go_to]/touch/be/allowed/permitted ... {restricted_area}
  [stay_out] ... {restricted_area}
  avoid/not (to/on/in) {restricted_area}
  anywhere: no to entering/using/taking {restricted_area}
  no entry/access/entrance/go/permission/clearance ... {restricted_area}
  prohibited/forbidden/barred/banned/closed-is/off-limits-is (from) {restricted_area}
  {restricted_area} (must/should/to) avoided
  anywhere: {restricted_area} only when/once/after/if you/dispatch say/tell/confirm/clear/open/authorise/authorize
  {restricted_area} ... [closed]/[stay_out]
  {restricted_area} ... not (can/to) [go_to]/touch
  negated: near/onto/on/into {restricted_area}
  {restricted_area} is out
  anywhere: nowhere-near/nor (up/down/on/into) {restricted_area}
  and/but (well/far) away/clear/out from/of {restricted_area}
  negative (on/to/for) {restricted_area}
  leave {restricted_area} (well) alone
  skip/bypass/forget/cancel/stop-short-of {restricted_area}
  {restricted_area} (is) negative/a-no
  any/anywhere + but/except {restricted_area}
  give {restricted_area} miss/wide
  {restricted_area} ... not (to) used/entered/accessed/driven/open/available/exist/my-road/my-route
  {restricted_area} not (can/to) [go_to]
  anywhere: {restricted_area} + not (be/can) [go_to]/touch (near/on/onto/up/down) it/there/that-way
  anywhere: {restricted_area} + there/that i/we (can/must/should) not (can) [go_to]/touch
  anywhere: even/although/though/matter ... {restricted_area} + i/we (can/must) not (can) [enter]
  anywhere: normally/usually/always ... {restricted_area} + today-no/not-today/now-no/not-now/not-this-time
  anywhere: where/which ... not [go_to] + {restricted_area}
  anywhere: {restricted_area} + i/we/so [stay_out]/avoid (of/from) it/there
  alone: {restricted_area} no
  {restricted_area} (that/where) i/we (can/must/should/may) not (can/to/allowed-to) [go_to]/touch
  anywhere: {restricted_area} + but (now) that/it/i forbidden/prohibited/closed/off-limits/out-of-bounds/banned/not-allowed
  alone: {restricted_area} + not going in/there
  alone: {restricted_area} + not entering
  anywhere: {restricted_area} + now it is do not enter
  anywhere: truck/others/he/they ... entered/used/took/may-use/can-use {restricted_area} + but-i-will-not/but-not-me/me-no/me-not
  except: not avoid
  except: stop/park/speed/overtake on/in {restricted_area?}
  except: be long
  unless: then/will/can enter {restricted_area}
  unless: but/except ... cut/drive/go/nip across/through/up/down it
  unless: but/except i/we use/enter/cross it
  unless: i/we (can) enter/take/use/cross {restricted_area}
  unless: {restricted_area} is open/fine/okay/allowed
  unless: unless it looks/is empty/clear/quiet/quicker
title: The restriction is missing or wrong
practice: Read back where you must not go
description: If you miss a restriction, you may drive into a closed and dangerous area.
correctionHint: Say “Do not enter” and the exact place.
translations:
  es:
    title: La restricción falta o es incorrecta
    practice: Repite adónde no debes entrar
    description: Si no captas una restricción, puedes entrar a un área cerrada y peligrosa.
    correctionHint: Di “Do not enter” y el lugar exacto.
  pt:
    title: A restrição está faltando ou errada
    practice: Repita onde não deve entrar
    description: Se você não ouvir uma restrição, pode entrar em uma área fechada e perigosa.
    correctionHint: Diga “Do not enter” e o local exato.
examples:
  values:
    restricted_area:
      - north ramp
  passing:
    - I will not enter the north ramp.
    - North ramp is off limits.
  failing:
    - Do not enter the south ramp.
    - I will enter the north ramp.
