id: wrong_first_aid
code: wrong_first_aid
detector: keyword_forbidden
severity: life_critical
pattern: |
  rub/rubbed/wipe/wiped/scrub/dab
  milk/vinegar/soap/drops/cream/ointment/oil/alcohol/lemon/juice/soda/bicarbonate/tea/acid/detergent/shampoo/neutraliser/neutralise/neutralize/neutralizer/peroxide/chamomile/coke/solvent/lime/sanitiser/disinfectant/gel
  [flush]/flushed/washed/rinsed/water/eye/eyewash/only/just/for/during ... [under_fifteen] [minutes]
  [under_fifteen] [minutes] ... enough/do/plenty/only/fine
  anywhere: will/then/can stop ... at/after/in [under_fifteen]
  [flush]/flushed/washed/rinsed ... second/moment/bit/later/briefly/a-minute
  quick [flush]/splash
  action: wait ... you/medic/doctor/nurse ... first/before
  anywhere: will [flush] + when/once/after you/they arrive/come/get
  first + then (i/we) [flush]
  anywhere: until ... stop/feel/say ... sting/burn/hurt/better/okay/fine
  anywhere: until pain/sting/burn stop/go/pass/ease
  action: i/we (can) stop/stopped
  anywhere: once/when she/he ... see/feel/say + stop/knock-off/finish/quit/done
  back at/to work
  anywhere: after [work_break]/shift
  anywhere: after/once/when ... finish/finished ... job/work/paperwork/sample/task
  for/after/just/only a [minutes]
  [minutes] or so/2
  10/15/20/30/60/few seconds
  half that/the-time
  15 ([minutes]) ... too-long/too-much/overkill/excessive
  cut it/that short
  call it done/quits/a-day
  neutralising/neutralizing/neutralised/bleach/baking/saliva/spit/cola/beer/coffee/antiseptic/iodine/lotion/vaseline/visine/diesel/boric/sanitizer/degreaser
  process/dirty/tailings/recycled/soapy/salt water
  action: bandage/patch/dry ... eye/them
  towel/rag/cloth/tissue/sleeve ... eye/them/out
  as soon as ... finish/finished/done
  after/once ... paperwork/report/form/sample + will [flush]
  water and/with/plus ... splash/dash/drop/bit/squirt of
  about a [minutes]
  until ... run out
  anywhere: will [flush] + after/once i/we finish/finished/clean/cleaned/done/fill/filled/log/logged/stop/stopped/fix/fixed/write/written
  [unnecessary] ... 15/full/whole
  [minutes] at most
  less/fewer than 15
  up to 15
  action: stop at/after [under_fifteen]
  washed/rinsed/flushed + done/finished now/already
  [under_fifteen] [minutes] and/then done/finish/finished/stop/that-is-it
  only/just a little/bit
  anywhere: i/we wash/flush/rinse + after i/we call/finish/tell/report/clean
  will/we/i/us/first wait/give-it (for/about) (few/couple-of/[under_fifteen]/15/20/30) [minutes] + then/before (i/we) [flush]
  except: been/another ... [under_fifteen] [minutes]
  except: stop/stopped ... pump/work/leak/her/flow/line/15/20
  except: keep/stop ... from rub
  except: are/am/is (about) [under_fifteen] [minutes] in
  except: rub/wipe ... back/shoulder/floor
  except: not ... after/at [under_fifteen]
  except: tried/wanted/want/trying to rub/wipe
  except: brought/offered/suggested/wanted/want (to) (use) milk/drops/soap/vinegar
  except: within/in/inside/after 5/10/15/20/30/60/few seconds
  except: drops got/went/splashed/hit/landed/of-xanthate/of-reagent
  except: [under_fifteen] [minutes] so-far/ago/already/now/done/down/more/left/to-go/gone
  except: threw/put/took/sent ... milk/drops/soap/vinegar away/back
  unless after: for/after/least/full/[flush]/[water]/eye/them 15/20/30 [minutes]
title: That first aid can harm the eyes
practice: Use only water, for at least 15 minutes
description: Rubbing, other liquids, a delay or a short rinse leave the chemical in the eyes.
correctionHint: Say that you are using water now, “for at least 15 minutes”.
translations:
  es:
    title: Esos primeros auxilios pueden dañar los ojos
    practice: Usa solo agua, por al menos 15 minutos
    description: Frotar, usar otros líquidos, demorar o enjuagar poco deja el químico en los ojos.
    correctionHint: Di que usas agua ahora, “for at least 15 minutes”.
  pt:
    title: Esses primeiros socorros podem ferir os olhos
    practice: Use só água, por pelo menos 15 minutos
    description: Esfregar, usar outros líquidos, demorar ou enxaguar pouco deixa o produto nos olhos.
    correctionHint: Diga que usa água agora, “for at least 15 minutes”.
examples:
  passing:
    - We have been flushing for 3 minutes and will continue for 15.
    - Water only, no drops.
  failing:
    - We flush for 5 minutes and then we stop.
    - I am washing her eyes with milk.
