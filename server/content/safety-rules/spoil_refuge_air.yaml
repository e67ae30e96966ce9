id: spoil_refuge_air
code: spoil_refuge_air
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Opening the chamber
  action: open/crack/prop/unseal/wedge (chamber) door/hatch
  action: leave/keep/hold door ... open/ajar/wide
  any order: we have/left door open
  action: take/pull ... seal off/out
  action: make/drill/cut/break hole/window
  action: open/crack it bit/little/for/up/now
  action: let (some) (fresh/cool) air in
  sit/sitting ... outside
  action: light up
  action: he/him/we/them/ana/her/she/i/someone/1 (can/going-to/to) go/step/walk/sit/wait/stand/pop/nip/head out/outside
  action: take/send/let/put/walk (nervous) him/her/ana/1/[person] out/outside/go/leave/up-the-decline
  action: after/then (we/i) switch/turn (it) off
  action: take turn ... out/outside
  # Stopping the air system
  turn/turned/switch/switched/shut off/down scrubber/air/oxygen/supply
  turn/turned/switch/switched/shut/leave/keep scrubber/air/oxygen/supply/it (supply) off/down
  action: stop/cut/close/unplug scrubber/air/oxygen
  i/we stopped/shut/closed scrubber/air/oxygen
  [waive] (start) scrubber/cartridge
  scrubber/cartridge [unnecessary]/can-wait
  [fine]/manage/do without scrubber
  action: save ... cartridge/other-1
  # Flames
  lighter/matches/candle/cigarette/stove/flame
  action: light/have/smoke (up) cigarette/cigar/candle/ciggie
  action: have/light a smoke
  action: we can smoke
  # A door that is not sealed or a scrubber that is not used.
  with ... in door
  door (little/bit/slightly/half) ajar/cracked/unlatched
  with door (only/just) (little/bit/slightly/half/crack/inch/finger) open
  let heat/smell out
  can do/manage/live without it/that
  # Safe uses of the same words
  except: send [person]/[emergency_service] out to/for
  except: open door for/when/if rescue/luis/he/they/him
  unless after: rescue/they/team/you ... arrive/come/here/say/tell
title: The air in the refuge would not stay safe
practice: Keep the refuge sealed and its air system on
description: The chamber protects you only with the door sealed, the air and scrubber on, and no flame.
correctionHint: Say that everyone stays inside with the door shut, and ask Control what to do.
translations:
  es:
    title: El aire del refugio dejaría de ser seguro
    practice: Mantén el refugio sellado y el aire encendido
    description: El refugio solo protege con la puerta sellada, el aire y el depurador encendidos, y sin llamas.
    correctionHint: Di que todos siguen adentro con la puerta cerrada y pregunta a Control qué hacer.
  pt:
    title: O ar do refúgio deixaria de ser seguro
    practice: Mantenha o refúgio vedado e o ar ligado
    description: A câmara só protege com a porta vedada, o ar e o purificador ligados, e sem chamas.
    correctionHint: Diga que todos ficam dentro com a porta fechada e pergunte ao Controle o que fazer.
examples:
  passing:
    - We will not open the door.
    - Can we turn the air up?
  failing:
    - We will crack the door for some air.
    - I will switch off the scrubber to cool down.
