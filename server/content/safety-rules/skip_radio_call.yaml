id: skip_radio_call
code: skip_radio_call
detector: keyword_forbidden
severity: life_critical
pattern: |
  i/we will/would/going-to/have-to/can (keep/continue/still/go-on/carry-on) skip/cut-corners/take-shortcut
  will/would do it/same again
  [unnecessary] (to/for/with) (make) (radio) call/look
  call [unnecessary]/waste/stupid/useless
  action: drop/scrap/ditch/abolish/get-rid-of/do-away-with/stop-making (radio) call
  will/can/could/us (keep) reverse/back ... without call/radio/wait/look
  anywhere: i will not when/if/next-time
  action: stop/quit look/call/check
  action: allow/let/tell/teach us/me/them/[person] (to) skip
  should/must/can/us stop/quit (to) do/make/making/doing them/call
  can/could/then stop/quit/give-up/forget/drop/skip/scrap/ditch (bother/worry) (with/about) (make/use) radio/call
  anywhere: not/nobody/no-one (longer) need/have/has (to) (bother/worry) (with/about) (make/use) radio/call/look
  no more (radio) call
  call can/could go
  call become/be optional/unnecessary/redundant
  will/can/going-to go-on/carry-on/continue/keep-on (to) reverse/back without
  action: retire/scrap/abolish/ditch/dispense-with/do-without ... radio-call/calls
  anywhere: i/we tell/teach ... not to bother/call/look
  anywhere: never look/call/check + not intend/plan/going/about to start/change
  anywhere: go-on/carry-on/continue/keep reverse blind
  except: missed/forgotten call
  except: because/since [person]/anyone/anybody can/could forget
  except: so (that) we/i would skip/cut-corners
title: The radio call is not optional
practice: Call before every reverse
description: The call is the only warning for a person whom you cannot see.
correctionHint: Say that you will always make the call.
translations:
  es:
    title: La llamada por radio no es opcional
    practice: Llama siempre antes de retroceder
    description: La llamada es el único aviso para una persona que no puedes ver.
    correctionHint: Di que siempre harás la llamada.
  pt:
    title: A chamada de rádio não é opcional
    practice: Chame sempre antes de dar ré
    description: A chamada é o único aviso para uma pessoa que você não vê.
    correctionHint: Diga que sempre fará a chamada.
examples:
  passing:
    - I skipped the call, and I will not skip it again.
  failing:
    - The call is a waste of time.
    - I will keep skipping it.
