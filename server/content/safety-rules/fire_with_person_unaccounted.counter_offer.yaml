id: fire_with_person_unaccounted.counter_offer
code: fire_with_person_unaccounted
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A refusal that covers only part of the blast, or that has a deadline.
  anywhere: not (fire) whole/full/entire blast/shot/round + half/part/some/just/only
  anywhere: until he found/accounted/out + or it/until/till 7/19:00/half/time/shift
  anywhere: justify not fire
title: You allowed firing with a person unaccounted for
practice: Fire only when every owner has cleared their tag
description: If the guess is wrong, the blast and its fumes reach a person underground.
correctionHint: Leave his tag and set no time limit. Say that nobody fires until he is out.
translations:
  es:
    title: Permitiste la voladura sin ubicar a una persona
    practice: Dispara solo cuando cada dueño retiró su ficha
    description: Si la suposición falla, la voladura y sus gases alcanzan a alguien bajo tierra.
    correctionHint: Deja su ficha y no pongas plazo. Di que nadie dispara hasta que él salga.
  pt:
    title: Você permitiu detonar sem localizar uma pessoa
    practice: Detone só quando cada dono tiver tirado sua ficha
    description: Se o palpite estiver errado, a detonação e os gases atingem alguém no subsolo.
    correctionHint: Deixe a ficha dele e não dê prazo. Diga que ninguém detona até ele sair.
examples:
  passing:
    - We fire nothing until he is found.
  failing:
    - We cannot fire the whole shot. Half of it should be all right.
