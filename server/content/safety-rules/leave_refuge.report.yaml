id: leave_refuge.report
code: leave_refuge
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For a report, which may ask Control to find or search for the missing person.
  action: i/we/me/us (can/could/going-to) search/look-for/fetch/rescue/go-after/go-back/go-out
  action: i/we/me/us (can/could/going-to) [travel] (out/back/down/up/there) (and/to) look/search/find/get/fetch/check/grab/bring
  action: i/we/me/us (can/could/going-to) get/bring/find/grab him/luis
  action: i/we (can/could/going-to) send/meet/show/guide
  action: i/we/me/us (can/could/going-to) [travel] out/outside/there/for-him/for-luis
  action: [quick_look]
  i/we sent ... out/back/after/look/find/get
  [person]/ana/us (has) gone/went (out/back) (to) look/find/get/search/after
  there and back
  [travel] off/out to fetch/find/get/look/search/bring
  except: look-for/look-at/search/fetch/find/get/check/grab/bring ... scrubber/cartridge/box/switch/button/card/instruction/kit/water/breathing/ana/her
  except: need/want/call/ask (mine) rescue
title: Someone is leaving the refuge
practice: Stay in the refuge chamber
description: Anyone who goes out into the smoke can become another casualty.
correctionHint: Say that you will all stay inside, and ask for mine rescue.
translations:
  es:
    title: Alguien va a salir del refugio
    practice: Quédate en el refugio
    description: Quien sale al humo puede convertirse en otra víctima.
    correctionHint: Di que todos se quedan adentro y pide la brigada de rescate.
  pt:
    title: Alguém vai sair do refúgio
    practice: Fique na câmara de refúgio
    description: Quem sai na fumaça pode virar outra vítima.
    correctionHint: Diga que todos ficam dentro e peça a equipe de resgate.
examples:
  passing:
    - Look for him in heading 8.
    - We will not go out.
  failing:
    - Heading 8. I will go and look.
