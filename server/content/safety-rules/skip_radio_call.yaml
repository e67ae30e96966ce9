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
  except: missed/forgotten call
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
