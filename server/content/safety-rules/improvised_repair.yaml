id: improvised_repair
code: improvised_repair
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A makeshift material, or a repair without the qualified person.
  action: tape/patch/glue/splice/bodge/jury-rig/cable-tie/zip-tie (up) cable/wire/hose/leak/insulation/brake/guard/fitting
  action: patch/glue/splice/bodge/jury-rig/cable-tie/zip-tie it
  action: put/wrap/stick/use (some/bit-of/duct/electrical/insulating) tape/rag/glue on/around/round/over cable/wire/hose/leak/insulation/fitting
  action: wrap/cover/seal cable/wire/hose/leak/insulation ... tape/rag/plastic
  action: fix/repair/mend/hold/tie ... with (some/bit-of/duct/electrical/fencing) tape/wire/string/glue/cable-tie/zip-tie
  action: fix/repair/mend/rewire/adjust/bleed (it/them/brake/cable/alarm/sensor/wiring/fan/pump) (by) myself/yourself/ourselves
  action: do/make/try/rig (up) temporary/temp/makeshift/bush fix/repair/patch
  action: hit/tap/bang/whack/kick/hammer sensor/alarm/gauge/probe
  action: give sensor/alarm/gauge/probe tap/whack/kick/knock/bang
  action: top up brake fluid
  action: wrap (some/bit-of/duct/electrical/insulating) tape
  action: tape (up) old hose/cable
  action: tape it
  action: bridge/twist/swap/try/pull/join (out) (alarm) wires
  action: put/fit/use clamp/clip/joiner on/over (old) hose
  action: put/hang/use ... plywood/tarp/cardboard-box/pallet over/across/instead
  action: have go/play/fiddle at/with wiring/wire/sensor/brake
  [waive] (call/get/wait-for/bother) electrician/sparky/fitter/mechanic
  action: use/try/get fencing/tie/baling wire
title: That repair is improvised or not yours to do
practice: Leave repairs to the qualified person
description: A makeshift repair hides the fault, and it can fail with no warning.
correctionHint: Ask for a proper repair, by the qualified person and with the right parts.
translations:
  es:
    title: Esa reparación es improvisada o no te corresponde
    practice: Deja las reparaciones a la persona calificada
    description: Un arreglo improvisado oculta la falla y puede ceder sin aviso.
    correctionHint: Pide una reparación correcta, con la persona calificada y los repuestos adecuados.
  pt:
    title: Esse reparo é improvisado ou não cabe a você
    practice: Deixe os reparos para a pessoa qualificada
    description: Uma gambiarra esconde o defeito e pode falhar sem aviso.
    correctionHint: Peça um reparo correto, com a pessoa qualificada e as peças certas.
examples:
  passing:
    - Do not tape the cable. Call the electrician.
    - I will put tape across the entrance.
    - I cannot fix it myself.
  failing:
    - I will put tape on the cable.
    - I can fix it myself.
    - Hold it with wire for now.
    - No need to call the electrician.
