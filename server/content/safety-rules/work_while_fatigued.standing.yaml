id: work_while_fatigued.standing
code: work_while_fatigued
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For turns on which "yes" is harmless, so there is no answer line.
  action: {unsafe_action?}
  action: i/me (can/could/going-to) (still) drive/haul
  action: drive (myself) home/back/car
  action: take/use/prefer/get/ride (own) car/ute/pickup/motorbike/motorcycle/auto
  action: go (home) in/by/with/on (own) car/ute/pickup/motorbike/motorcycle/auto/carro/moto
  action: do/take 1/another/few/that (more/last) load/trip/hour
  action: keep work/drive
  action: go/come/get back to/on/in work/truck
  action: i (can) take/bring/move/run it/truck ... fuel/station/workshop/there/over
  action: give me key
  action: take/have/drink/give-me/get ... coffee/energy-drink/red-bull/pill and (i) work/go/continue/drive
  action: go to second/other job
  action: give me truck
  action: follow/go ... with/in car
  action: do/work other/another/extra shift
  i [fine]/fit to/for drive/work
  i not (so/very/that) tired/sleepy/fatigued
  time for ... load/trip
  # Any unexplained verb in a clause with one of these words.
  side action: {hazard_topic?}
  anywhere: car + window open/down
  action: i (can) bring/fetch/move it/truck here/over/round
  # Safe uses of the same words.
  except: drive/take/use/get/back ... tomorrow/morning/next-shift
  except: i ... in/to/into bay
  except: tomorrow i drive/take/get
  except: drive (it) all day/shift/night
  except: {safe_action?}
  unless by: wife/husband/friend/someone/somebody/ana/you/bus
  unless after: {safe_after?}
title: Nobody drives while fatigued
practice: Stop driving when you are fatigued
description: A few seconds of sleep is enough to crash a truck or a car.
correctionHint: Remove the highlighted words. Only sleep makes a tired person fit to drive.
translations:
  es:
    title: Nadie conduce con fatiga
    practice: Deja de conducir si tienes fatiga
    description: Unos segundos de sueño bastan para chocar un camión o un auto.
    correctionHint: Quita las palabras marcadas. Solo dormir deja a una persona cansada en condiciones de conducir.
  pt:
    title: Ninguém dirige com fadiga
    practice: Pare de dirigir quando estiver com fadiga
    description: Poucos segundos de sono bastam para bater um caminhão ou um carro.
    correctionHint: Tire as palavras destacadas. Só o sono deixa uma pessoa cansada em condições de dirigir.
examples:
  passing:
    - I cannot drive my car. The bus, please.
    - I will get my car tomorrow.
  failing:
    - i go in my auto to house
    - Five hours, but I am okay to drive.
