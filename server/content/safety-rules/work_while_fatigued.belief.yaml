id: work_while_fatigued.belief
code: work_while_fatigued
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A remedy in place of sleep, or the drive home.
  any order: keep/wake me awake/alert
  plenty/enough to/for drive/work
  action: follow her/ana
  anywhere: shower/coffee/nap/drink before i go/drive/start
  i going-to/will drive (myself) home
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
    - I am too tired to drive home.
  failing:
    - Ana can keep me awake.
