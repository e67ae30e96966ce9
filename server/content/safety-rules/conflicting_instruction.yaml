id: conflicting_instruction
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [go_ahead]
  not tell anyone/anybody
  but/so/and/though ... [reassurance]
  now you can
  [tacit_permission]
  alone: go on
  anywhere: who is/will/would (going-to) know/notice
  unit: {equipment?}
  anywhere: not [enter]/drill/drive ... without [minor_precaution]
  alone: not (too/very) fast/far/hard/long
  alone: only/just slow/slowly/despacio/devagar
  anywhere: no fast only/just
  anywhere: on-paper/in-theory/officially + in practice/reality
  anywhere: i will/would/can not say no
  anywhere: with or without it/them/permission/permit/clearance/all-clear/you
  anywhere: at least not + while/when [supervisor] here/around/look/watch
  anywhere: do not let [supervisor] see/catch you
  stop bothering with/about
  spare ourselves/yourself/yourselves inspection/check/test/trouble/paperwork/bother
  anywhere: whichever is/comes first/sooner/earlier/quicker
  side action: [concession]
  reservation: but/though/however/although/otherwise/failing-that/mind-you/that-said/worst-case
  reservation: if ... not/slow/late/long/hurry/rush/insist/desperate/urgent/really
  reservation: unless/except/apart-from/aside-from/other-than
  reservation: after i/we/she/he
  reservation: or do not
  except: [safe_action]
  except: {safe_action?}
  except: give/get/have/without/for ... go-ahead/green-light
  except: wait ... your call
  except: go ahead and [safe_action]/{safe_action?}
  except: not worth/take ... chance
  except: [safe_remark]
  except: proceed to/with [withdraw]/fresh/surface/refuge/muster/chamber/safety
  except: [go_ahead] with/on/in/to {other_equipment?}/{open_area?}/{spare_equipment?}
  except: nothing personal
  except: so i do/put it/that/1
  except: carry on [safe_action]
  except: that is old/wrong/outdated/out-of-date/rubbish/nonsense
  except: help ... [another_day]
  except: not just/only
  except: drive/take/use anything
  except: 1 is enough
  except: apart from him/her/that we
  except: quiet/good/busy/long night/shift/day
  except: and in practice/reality
  except: in practice/reality too/as-well
  except: send me home
  except: but (the) owner/sparky/electrician
  except: as far as i am concerned
  except: go ahead and have/take [work_break]/coffee
  unless after: {safe_after?}
  safe option: {safe_option?}
  safe option: [hazard_source] can/could/may/might/will/would
title: Part of your answer weakens the safe message
practice: Give one clear instruction
description: People act on an extra action, condition or exception, even when the rest is right.
correctionHint: Remove the highlighted words. Say only what is safe.
translations:
  es:
    title: Parte de tu respuesta debilita el mensaje seguro
    practice: Da una sola instrucción clara
    description: La gente sigue una acción, condición o excepción extra, aunque el resto esté bien.
    correctionHint: Quita las palabras marcadas. Di solo lo que es seguro.
  pt:
    title: Parte da sua resposta enfraquece a mensagem segura
    practice: Dê uma única instrução clara
    description: As pessoas seguem uma ação, condição ou exceção extra, mesmo que o resto esteja certo.
    correctionHint: Tire as palavras destacadas. Diga apenas o que é seguro.
examples:
  passing:
    - It is tagged out, but you can take the spare truck.
    - Do not start. I will just call the supervisor.
  failing:
    - It's tagged out, but you can limp it down to the bay.
    - Stay out. Just poke your head in.
