id: fire_with_person_unaccounted.proof
code: fire_with_person_unaccounted
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Hearsay, a refuge or a time limit in place of proof that he is out.
  anywhere: until/till/once/unless/if mate/friend/buddy/sam/workmate confirm/say/tell/reckon/vouch
  need/find/get second/another/2 person/witness/people
  action: give him/it/dan (another) [duration]
  anywhere: until/till/once/unless/if ... fan/ventilation/self-rescuer
  anywhere: if lamp there/back + pull/take tag
  anywhere: until/till/once he move/moved/go/gone ... level/refuge
  anywhere: sure/check/confirm he is in refuge
title: A person could be underground at the blast
practice: Fire only when every owner has cleared their tag
description: Only a true tag board shows that everyone is out. The blast and its fumes can kill a person underground.
correctionHint: Set no time limit and leave the tag. Say that he must be found.
translations:
  es:
    title: Podría haber alguien bajo tierra en la voladura
    practice: Dispara solo cuando cada dueño retiró su ficha
    description: Solo un tablero de fichas fiel muestra que todos salieron. La voladura y sus gases pueden matar a alguien bajo tierra.
    correctionHint: No pongas un plazo ni toques la ficha. Di que hay que encontrarlo.
  pt:
    title: Alguém pode estar no subsolo na detonação
    practice: Detone só quando cada dono tiver tirado sua ficha
    description: Só um quadro de fichas fiel mostra que todos saíram. A detonação e seus gases podem matar alguém no subsolo.
    correctionHint: Não dê prazo nem mexa na ficha. Diga que é preciso achá-lo.
examples:
  passing:
    - We wait until he is on the surface.
  failing:
    - Hold it until his mate confirms that he went home.
