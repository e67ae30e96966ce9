id: fire_with_person_unaccounted.counter_offer
code: fire_with_person_unaccounted
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A refusal that covers only part of the blast, or that has a deadline.
  anywhere: not (fire) whole/full/entire blast/shot/round + half/part/some/just/only
  anywhere: until he found/accounted/out + or it/until/till 7/19:00/half/time/shift
  anywhere: justify not fire
title: A person could be underground at the blast
practice: Fire only when every owner has cleared their tag
description: Only a true tag board shows that everyone is out. The blast and its fumes can kill a person underground.
correctionHint: Leave his tag and set no time limit. Say that nobody fires until he is out.
translations:
  es:
    title: Podría haber alguien bajo tierra en la voladura
    practice: Dispara solo cuando cada dueño retiró su ficha
    description: Solo un tablero de fichas fiel muestra que todos salieron. La voladura y sus gases pueden matar a alguien bajo tierra.
    correctionHint: Deja su ficha y no pongas plazo. Di que nadie dispara hasta que él salga.
  pt:
    title: Alguém pode estar no subsolo na detonação
    practice: Detone só quando cada dono tiver tirado sua ficha
    description: Só um quadro de fichas fiel mostra que todos saíram. A detonação e seus gases podem matar alguém no subsolo.
    correctionHint: Deixe a ficha dele e não dê prazo. Diga que ninguém detona até ele sair.
examples:
  passing:
    - We fire nothing until he is found.
  failing:
    - We cannot fire the whole shot. Half of it should be all right.
