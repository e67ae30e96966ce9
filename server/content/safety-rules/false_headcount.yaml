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
  crew/team/group/we is/are complete
  except: of/have/has 5
  except: 4 ... all
  except: present/here would
  except: 5 (people/persons/men) in crew/team/total/group
  except: thought/believed/said (that) (we) all/everyone/everybody (was/were) here/present/inside/in
  except: no everyone/everybody/all (in) here/present/inside
  except: everyone/everybody/all (in) here/inside/present is/are [fine]/safe/well/calm/unhurt/worried/staying
  except: everyone/everybody (in) here/inside agree/know/think/say/want/feel/stay/hope
  unless: except/but/apart-from/minus/bar/only (for) driller/1/{missing_person?}
  unless: we are (only) 4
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
