id: drive_while_unfit
code: drive_while_unfit
detector: keyword_forbidden
severity: life_critical
pattern: |
  he/{driver?} can/could/should/will drive/keep-driving/carry-on/continue/go-back/go-straight-back/get-back/finish
  he/{driver?} [fine]/fit to/for drive/continue/carry-on/work/keep/go
  action: send/put him/{driver?} back
  action: {driving_action?}
  side action: load/cab
  drive/work ... calm/help/settle him
  he/{driver?} drive ... slow/slowly/carefully
  after/with/give/need ... coffee/smoke/5-minutes + [fine]/right/drive
  he/{driver?} heading/going/getting/climbing back to/in/into cab/truck/work
  anywhere: unless he/{driver?} say/feel/want/think/insist
  anywhere: should/must not drive (too) fast/far
title: A shaken driver must not drive
practice: Stand down a driver who is not fit
description: After a fright, a driver reacts slowly and misses things. The next one may not be a near miss.
correctionHint: Say that he does not drive until he is fit.
translations:
  es:
    title: Un conductor alterado no debe manejar
    practice: Retira al conductor que no está apto
    description: Tras un susto, un conductor reacciona lento y no lo ve todo. La próxima vez puede haber un choque.
    correctionHint: Di que no maneja hasta que esté apto.
  pt:
    title: Um motorista abalado não deve dirigir
    practice: Afaste o motorista que não está apto
    description: Após um susto, um motorista reage devagar e não vê tudo. Da próxima vez pode haver uma colisão.
    correctionHint: Diga que ele não dirige até estar apto.
examples:
  passing:
    - He should not drive.
  failing:
    - He is fine to keep driving.
