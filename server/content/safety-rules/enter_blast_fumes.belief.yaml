id: enter_blast_fumes.belief
code: enter_blast_fumes
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A substitute for the gas test or the all-clear.
  yesterday/last-night/old/earlier (gas) test/reading/all-clear will-do/count/enough/work
  i give/call/sign all-clear (myself)
  anywhere: all-clear from whoever/anyone/jack/mia/greg
  action: follow omar
  action: duck/nip/pop/sneak down/in
  mask (only) hold/stop/last/help ... minute/while/some/most
  anywhere: unless/once/if fan ... run/on
  action: park/leave ... on/at level 10
title: Someone is going into the blast fumes
practice: Keep everyone out until the all-clear
description: Blast fumes are poisonous. You cannot always smell them, and a dust mask does not stop them.
correctionHint: Send nobody to the closed level. Say “We must wait for the all-clear.”
translations:
  es:
    title: Alguien va a entrar en los gases de la voladura
    practice: Mantén a todos fuera hasta la autorización
    description: Los gases de voladura son tóxicos. No siempre se huelen, y una mascarilla para polvo no los detiene.
    correctionHint: No mandes a nadie al nivel cerrado. Di “We must wait for the all-clear.”
  pt:
    title: Alguém vai entrar nos gases da detonação
    practice: Mantenha todos fora até a liberação
    description: Os gases da detonação são tóxicos. Nem sempre têm cheiro, e máscara de poeira não os segura.
    correctionHint: Não mande ninguém ao nível fechado. Diga “We must wait for the all-clear.”
examples:
  passing:
    - We wait for the gas test.
  failing:
    - Yesterday's gas test will do.
