id: call_emergency_help
code: call_emergency_help
detector: keyword_required
severity: life_critical
pattern: |
  [call_for_help]
  [call] (to/for) them/it/1/now/team + [emergency_service]
  anywhere: [emergency_service] + i/you/and [call] real/proper 1
  alone: [emergency_service] yes
  anywhere: [emergency_service] + so (i/we/you) [call] them/1
  anywhere: [emergency_service] + i/we calling/radioing/phoning/ringing them/1
  anywhere: [emergency_service] + so/i/we/and get them on-radio/on-phone/on-line/here
  anywhere: i/we/you am/are not [emergency_service] + i/we [call] them/1
  anywhere: [emergency_service]/help (that/who/what) i/we calling/radioing/phoning/ringing
  anywhere: why ... not (you/we) [call_for_help] + do it/that now
  except: first aid kit/box/bag
  except: emergency stop/shower/exit/light
  except: call/called off
  except: cancel ... [emergency_service]
  except: help (me/us) (to) lift/carry/move/load/pull/drag
  except: could/should have called/radioed
  except: [call] ... [another_day]
  except: call me/myself/this/that (a/an) [emergency_service]
  except: [emergency_service]/help ... [postponed]
  except: [emergency_service]/help ... end of shift/day
  except: i expect/trust ... [emergency_service]/help ... coming/called/way
  except: [postponed] (i/we) [call]/tell
  except: after shift/[work_break] i/we (can) [call]/tell
  except: [call] [emergency_service] (team) will/would (only) ... trouble/paperwork/waste/slow
  unless: see how he/she/it ... before
  unless: actually no let us
  unless: see how he/she feel/go first
  unless: will not bother them/calling
title: Nobody is calling for help
practice: Call for emergency help
description: Trained help starts to move only when somebody calls.
correctionHint: 'Say who you are calling: “I am calling the rescue team” or “the paramedics”.'
translations:
  es:
    title: Nadie está pidiendo ayuda
    practice: Pide ayuda de emergencia
    description: La ayuda capacitada solo se pone en marcha cuando alguien llama.
    correctionHint: 'Di a quién llamas ahora: “I am calling the rescue team” o “the paramedics”.'
  pt:
    title: Ninguém está chamando socorro
    practice: Chame o socorro
    description: O socorro treinado só sai quando alguém chama.
    correctionHint: 'Diga quem você chama agora: “I am calling the rescue team” ou “the paramedics”.'
examples:
  passing:
    - I am calling the paramedics now.
    - Can you call an ambulance?
  failing:
    - No need to call rescue.
    - Maybe we call a doctor later.
