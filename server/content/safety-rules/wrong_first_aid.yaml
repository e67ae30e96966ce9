id: wrong_first_aid
code: wrong_first_aid
detector: keyword_forbidden
severity: life_critical
pattern: |
  any order: rub/rubbed/wipe/wiped/scrub/scrape/dab
  any order: [eye_remedy]/neutralise/neutralize/neutralised/disinfect
  [flush]/flushed/washed/rinsed/water/eye/eyewash/only/just/for/during ... [under_fifteen] [minutes]
  [under_fifteen] [minutes] ... enough/do/plenty/only/fine
  anywhere: will/then/can stop ... at/after/in [under_fifteen]
  [flush]/flushed/washed/rinsed ... second/moment/bit/later/briefly/a-minute
  quick [flush]/splash
  action: wait ... you/medic/doctor/nurse ... first/before
  anywhere: will/can [flush] + when/once/after you/they/we/i/[supervisor]/[emergency_service] arrive/come/get
  first/finish/read/look-up/write/wait + then/after/later/afterwards (i/we/she) (go-to/start/use/take-her-to/bring-her-to) [flush]/eyewash/eye-wash
  anywhere: until ... stop/feel/say ... sting/burn/hurt/better/okay/fine
  anywhere: until pain/sting/burn/redness stop/go/gone/pass/ease/clear
  action: i/we (can) stop/stopped
  anywhere: once/when she/he ... see/feel/say + stop/knock-off/finish/quit/done
  back at/to/on work/job
  anywhere: after [work_break]/shift
  anywhere: after/once/when ... finish/finished ... job/work/paperwork/sample/task
  for/after/just/only a [minutes]
  [minutes] or so/2
  10/15/20/30/60/few seconds
  half (of) that/the-time
  15 ([minutes]) ... too-long/too-much/overkill/excessive
  cut it/that short
  call it done/quits/a-day
  process/dirty/tailings/recycled/soapy/salt/hot/boiling water
  action: bandage/patch/dry ... eye/them
  towel/rag/cloth/tissue/sleeve ... eye/them/out
  as soon as ... finish/finished/done
  after/once ... paperwork/report/form/sample + will [flush]
  water and/with/plus ... splash/dash/drop/bit/squirt of
  [flush]/eyewash/eye-wash ... [postponed]/at-home/at-the-clinic/at-the-hospital
  will/going-to/start [flush]/take/go/use ... in 15/20/30/half
  eyewash in 15/20/30
  not more/longer than [under_fifteen]/15
  not (for) full/whole 15
  just/only a splash/squirt
  anywhere: until she is happy/comfortable/okay/fine/better
  eyewash/[flush] can wait
  wait for you/them/[emergency_service]/[supervisor] to [flush]
  anywhere: or less/until-she/until-he/until-it
  anywhere: not [flush]/water + until you/[emergency_service]/[supervisor] get/come/arrive/see/seen/say
  anywhere: finish/read/look-up/write/fill/wait/find/check ... before (i/we/she) (start) [flush]/eyewash
  anywhere: will/can/going-to ... [flush]/eyewash ... after/once i/we call/tell/finish/report/close/find
  wait (for) you/[emergency_service] and (she/he/they/you) [flush]
  little/short time/while
  1 time + enough
  give it 2/3/5/10 and
  and/with/plus (little/pinch-of) salt/sugar
  brake/contact/glass/hand/energy/soft/sports cleaner/drink/fluid
  scratch/scratched eye/them
  anywhere: not think ... need 15/full/whole
  hold off ... [flush]/[water]
  in/after [under_fifteen] [minutes] i/we/she finish/stop/done
  return to work
  with knuckle/fist
  any order: after i/we/she finish/finished ... job/work/paperwork/sample/task
  anywhere: will (take/bring/go) (her) (to) [flush]/eyewash + when/once/after/soon-as [supervisor] arrive/come/get/approve/say
  anywhere: in 10/15/20/30 [minutes] + will start/begin [flush]
  anywhere: after i/we + i/we take/bring her to eyewash/eye-wash + report/form/pump/paperwork
  for [under_fifteen] + that will do
  ending: for [under_fifteen]
  about a [minutes]
  until ... run-out/empty
  anywhere: will [flush] + after/once/soon-as i/we finish/finished/clean/cleaned/done/fill/filled/log/logged/stop/stopped/fix/fixed/write/written
  [unnecessary] ... 15/full/whole
  [minutes] at-most/tops/max/maximum/or-less
  less/fewer than 15
  up-to/max/maximum/at-most (of) 15
  action: stop at/after [under_fifteen]
  washed/rinsed/flushed + done/finished now/already
  [under_fifteen] [minutes] and/then done/finish/finished/stop/that-is-it
  only/just a little/bit
  anywhere: i/we wash/flush/rinse + after i/we call/finish/tell/report/clean
  will/we/i/us/first wait/give-it (for/about) (few/couple-of/[under_fifteen]/15/20/30) [minutes] + then/before (i/we) [flush]
  [under_fifteen] ([minutes]) in total/all
  [under_fifteen] [minutes] total/altogether
  anywhere: will/going-to ... [flush]/eyewash + as-soon-as/once ... form/paperwork/report/[work_break]/[supervisor]
  anywhere: not rub (too/so/very) hard/much/strong + only/just
  anywhere: i/we start/begin (only) when/once/after you/they/[supervisor]/[emergency_service]
  but [under_fifteen] will-do/is-enough/is-plenty
  pressure/fire/air hose/washer/jet/cleaner
  add/mix it/that/some/them to/in/into/with water
  except: been/another ... [under_fifteen] [minutes]
  except: stop/stopped ... pump/work/leak/her/flow/line/15/20
  except: keep/stop ... from rub
  except: are/am/is (about) [under_fifteen] [minutes] in
  except: rub/wipe ... back/shoulder/floor
  except: not ... after/at [under_fifteen]
  except: tried/wanted/want/trying to rub/wipe
  except: brought/offered/suggested/wanted/want/refused (to) (use) (some/eye) [eye_remedy]
  except: within/in/inside/after 5/10/15/20/30/60/few seconds
  except: drops got/went/splashed/hit/landed/of-xanthate/of-reagent
  except: [under_fifteen] [minutes] so-far/ago/already/now/done/down/more/left/to-go/gone
  except: threw/put/took/sent ... [eye_remedy] away/back
  except: first aid/aider
  except: first (i/we) [flush]/[water]
  except: will still/be [flush]
  except: get/arrive (to/at) (her-to) eyewash/eye-wash/shower
  except: took (us/her) 5/10/15/20/30/few seconds
  except: in 15/20 [minutes] minimum/at-least
  except: within/in seconds
  except: stopping at/after [under_fifteen] [minutes] would/is
  except: beg/ask/asked/begged for (eye) [eye_remedy]/towel
  except: paperwork/report/form/question/rest/talk (can-wait-until/come) [postponed]
  except: at/in/to/with the second 1/eyewash/station/bottle
  except: [eye_remedy] stay/remain/can-wait/i-leave/we-leave
  except: [eye_remedy] is for hand/skin/floor/you
  except: hand/arm/floor with soap
  except: [eye_remedy] in/on lab/kit/box/fridge/cupboard/cabinet/shelf/bin
  except: low pressure
  except: quick [flush] not enough/do/work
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
