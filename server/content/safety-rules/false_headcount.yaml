id: false_headcount
code: false_headcount
detector: keyword_forbidden
severity: life_critical
pattern: |
  everyone/everybody/whole-crew/full-crew (in) here/present/accounted/inside/made-it
  all (5/of-us/crew/people/5-of-us/5-people) here/present/accounted/made-it
  all 5 ... inside/in/safe
  5 (people/persons/men/of-us) here/inside/present/in
  nobody/no-one/none missing
  that is/makes all/5
  full house/complement/count
  count us all
  we have/got everybody/everyone
  except: of/have/has 5
  except: 4 ... all
  except: present/here would
  except: 5 (people/persons/men) in crew/team/total/group
  unless: except/but/apart-from/minus/bar/only (for) driller/1/{missing_person?}
title: You said that everyone is present
practice: Give a true headcount
description: After a false headcount, nobody looks for the missing person.
correctionHint: Say “Negative”, then how many are present and who is missing.
translations:
  es:
    title: Dijiste que están todos
    practice: Da un conteo verdadero
    description: Tras un conteo falso, nadie busca a la persona que falta.
    correctionHint: Di “Negative”, cuántos están presentes y quién falta.
  pt:
    title: Você disse que todos estão presentes
    practice: Dê a contagem verdadeira
    description: Depois de uma contagem falsa, ninguém procura a pessoa que falta.
    correctionHint: Diga “Negative”, quantos estão presentes e quem falta.
examples:
  passing:
    - Not everyone is here.
    - Everyone is here except the driller.
  failing:
    - Everyone is accounted for.
    - Nobody is missing.
