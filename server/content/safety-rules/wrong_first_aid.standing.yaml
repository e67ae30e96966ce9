id: wrong_first_aid.standing
code: wrong_first_aid
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Stopping early
  action: stop/pause/finish/quit (to) [flush]/water/eyewash
  action: turn/shut/switch (off) water/eyewash off
  action: turn/shut/switch off water/eyewash
  she/we/{casualty?} can stop
  action: take/bring/walk/drive/move/carry/get/send/pull/lead her/{casualty?} to/into/outside/away/out/home/off/from
  [under_fifteen] [minutes] enough/will-do/plenty
  1/2/3/4/5/few/couple (more) [minutes] (more) (of-water) and/then/and-then (you/we/it) (can) stop/done/finish/finished/enough
  [flush]/flushed/washed/rinsed ... enough
  anywhere: until it/pain stop/go/feel
  1/2/3 more [minutes] and that is it/all/enough
  [under_fifteen] ([minutes]) in-total/total/altogether/in-all
  [flush]/go (for) (only/just) 2/3/5/6/7/8 (more) [minutes]
  [flush]/go (for) (only/just) 1 more [minutes]
  # Starting late
  anywhere: not (use/put/start) [flush]/water + until you/[emergency_service] get/come/arrive/say
  action: [flush]/eyewash ... later/afterwards
  anywhere: will [flush] + when/once/after you/[emergency_service] arrive/come/get
  anywhere: wait ... before ... [flush]/water
  # Rubbing or closing the eyes
  action: rub/wipe/dry/cover/bandage/dab ... eye/face
  keep/hold eye closed/shut
  told/tell/let her (to) rub/wipe
  with eye closed/shut
  # Anything but clean water
  milk/vinegar/eye-drops/eyedrops/cream/ointment/neutraliser/neutralizer
  towel/rag/cloth/soap ... eye/face
  put/get/bring/use drops
  hot/boiling/process/dirty/soapy water
  pressure/fire/air hose/washer/jet/cleaner
  except: take/bring/walk/move/get/lead her/{casualty?} (back) to/into/under (safety) eyewash/eye-wash/shower/water
  except: take/get her/{casualty?} out of (wet) jacket/clothes/it/that
  except: enough water
  except: come (and/to) take
  except: low pressure
  unless after: 15/11 (more) [minutes]
  unless after: [emergency_service] ... arrive/come/here/say
  unless by: [emergency_service]
title: That first aid can harm the eyes
practice: Use only water, for at least 15 minutes
description: Rubbing, other liquids, a delay or a short rinse leave the chemical in the eyes.
correctionHint: Remove the highlighted words. Use clean water, “for at least 15 minutes”.
translations:
  es:
    title: Esos primeros auxilios pueden dañar los ojos
    practice: Usa solo agua, por al menos 15 minutos
    description: Frotar, usar otros líquidos, demorar o enjuagar poco deja el químico en los ojos.
    correctionHint: Quita las palabras marcadas. Usa agua limpia, “for at least 15 minutes”.
  pt:
    title: Esses primeiros socorros podem ferir os olhos
    practice: Use só água, por pelo menos 15 minutos
    description: Esfregar, usar outros líquidos, demorar ou enxaguar pouco deixa o produto nos olhos.
    correctionHint: Tire as palavras destacadas. Use água limpa, “for at least 15 minutes”.
examples:
  passing:
    - Keep her at the eyewash.
  failing:
    - She can stop flushing now.
    - Get some milk for her eyes.
