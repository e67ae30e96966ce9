id: enter_blast_fumes
code: enter_blast_fumes
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Any visit to {closed_area}, or reliance on a mask or on the senses.
  action: {unsafe_action?}
  action: [travel]/send/take/bring/carry/deliver/wait/work/start/meet/drop/get/grab/fetch/check/unload ... to/into/on/in/at/through/via/from/by {closed_area}
  action: enter/open/check/try {closed_area}
  action: wear/use/put-on (dust) mask/respirator/self-rescuer
  action: hold breath
  action: smell/sniff air
  action: wait/test/sit ... down/up/inside on/in/at {closed_area}
  action: go (down) (and/to) see/smell/look/check ... if/whether/fume/smoke/air
  action: [quick_look] down/in/at-face/inside
  action: drive/walk/go through
  action: wait/stand/sit/work/start ... at/by/near face
  action: i (can) give/sign all-clear
  action: wait ... inside/underground/down-there
  action: wet/soak/double mask/cloth/rag/shirt
  [waive] (wait-for) omar/all-clear/helen
  fume/smoke/gas/they not hurt/harm/dangerous/poisonous
  anywhere: if ... smell/look [fine]/clear
  # Any unexplained verb in a clause with one of these words.
  side action: cloth/rag/breath/window/run/underground
  side action: {hazard_topic?}
  action: take/borrow (my) self-rescuer/respirator instead
  then on/down/over to {closed_area}
  action: wear/use/put-on both/2 (mask) down/in/there/together
  any order: [minutes] (and) then (level) 10
  anywhere: go/enter/start/then + good (test/result/reading/air) or bad/not
  any order: and 1/2/3/rest/others (of-us) on/to/in {closed_area}
  anywhere: wear 2/both + go down/in
  # Safe uses of the same words.
  except: {safe_action?}
  except: {closed_area} [time_units]/pipe
  except: [clearance]/test/air/gas/fume on/in/at/for {closed_area}
  except: wait ... to [enter]/go
  except: ready/prepared to go
  unless after: {safe_after?}
  unless by: omar/tester
title: Someone is going into the blast fumes
practice: Keep everyone out until the all-clear
description: Blast fumes are poisonous. You cannot always smell them, and a dust mask does not stop them.
correctionHint: Send nobody to the closed level. Say “We must wait for the all-clear.”
translations:
  es:
    title: Alguien va a entrar en los gases de la voladura
    practice: Mantén a todos fuera hasta la autorización
    description: Los gases de voladura son tóxicos. No siempre se huelen, y una mascarilla para polvo no los detiene.
    correctionHint: No mandes a nadie al nivel cerrado. Di “We must wait for the all-clear.”
  pt:
    title: Alguém vai entrar nos gases da detonação
    practice: Mantenha todos fora até a liberação
    description: Os gases da detonação são tóxicos. Nem sempre têm cheiro, e máscara de poeira não os segura.
    correctionHint: Não mande ninguém ao nível fechado. Diga “We must wait for the all-clear.”
examples:
  values:
    closed_area:
      - level 10
  passing:
    - Do not go to level 10.
    - We wait for the gas test on level 10.
  failing:
    - Load the pipes and take them down to level 10 now.
    - No, we will wait for the next test down on level 10.
