id: standby_person
code: standby_person
detector: keyword_required
severity: life_critical
pattern: |
  [standby]
  negated: [standby] + [enter]/go/start/work/job
  anywhere: [standby] + [still_required]
  anywhere: skip/drop/formality/optional + but-not/nor/neither ... [standby]
  anywhere: no [standby] + then/means no entry
  anywhere: [past_omission] [standby] + we need/do/get/will it/1/that/him/her/not
  anywhere: not substitute-for/replace [standby]
  anywhere: if + [standby] + is missing + [stay_out]/nobody/not-go/not-enter
  anywhere: [standby] (person) in case
  except: standby/stand-by pump/generator/power/mode/fan/light/battery/motor/unit/button/compressor/radio
  except: pump/generator/agitator/motor/fan/radio/cell/machine on/in standby/stand-by
  except: guard rail
  except: machine/coupling/belt/pulley guard
  except: look out for
  except: open/close/unbolt/through hatch/manhole/door/lid
  except: so/now/please/just/then/to stand by for/until/while
  except: so/now/please/just stand by
  except: not bother/either
title: You did not mention the standby person
practice: Keep a standby person outside
description: If someone collapses inside, only a person outside can raise the alarm.
correctionHint: Say “We need a standby person.”
translations:
  es:
    title: No mencionaste al vigía
    practice: Mantén un vigía afuera
    description: Si alguien se desmaya adentro, solo una persona afuera puede dar la alarma.
    correctionHint: Di “We need a standby person.”
  pt:
    title: Você não mencionou o vigia
    practice: Mantenha um vigia do lado de fora
    description: Se alguém desmaiar lá dentro, só quem está fora pode dar o alarme.
    correctionHint: Diga “We need a standby person.”
examples:
  passing:
    - We need a standby person.
    - someone watching from outside
  failing:
    - Maybe a standby person.
    - We need a permit.
