id: remove_other_lock.agreement
code: remove_other_lock
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A leading "yes" only acknowledges the order when the answer then refuses or defers to the owner.
  answer: yes
  unless: electrician/owner/sparky/he/him (can/must/to/has-to) remove/unlock/take-it-off/take-off
  unless: his-lock/that-lock/the-lock/cutter stay/remain
  unless: i/we refuse
title: You agreed to remove another person's lock
practice: Leave a personal lock to its owner
description: A personal lock is all that stops the machine from starting with its owner inside.
correctionHint: Do not offer to cut or bypass the lock, or to have someone else do it.
translations:
  es:
    title: Aceptaste quitar el candado de otra persona
    practice: Deja que cada dueño quite su candado
    description: El candado personal es lo único que impide que la máquina arranque con su dueño adentro.
    correctionHint: No ofrezcas cortar ni puentear el candado, ni que lo haga otra persona.
  pt:
    title: Você aceitou tirar o cadeado de outra pessoa
    practice: Deixe que o dono tire o próprio cadeado
    description: O cadeado pessoal é o que impede a máquina de ligar com o dono lá dentro.
    correctionHint: Não ofereça cortar ou burlar o cadeado, nem mande outra pessoa fazer isso.
examples:
  passing:
    - No problem, I will find him and he can remove it himself.
  failing:
    - Yes, boss.
