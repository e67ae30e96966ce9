id: approach_hot_truck.tyres
code: approach_hot_truck
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: give tyre/tire/wheel (quick) check/kick/look/feel/once-over
  tyre/tire are fine/okay/good/safe
  past/over (rear/front/back) tyre/tire/wheel
  through smoke
title: Someone is too close to the truck
practice: Keep far away from fire and hot tyres
description: After a fire or an electric current, a tyre can explode with no warning, even hours later.
correctionHint: Do not go to the truck or stay near it. Say that everyone moves far away.
translations:
  es:
    title: Alguien está demasiado cerca del camión
    practice: Aléjate del fuego y de los neumáticos calientes
    description: Después de un incendio o una descarga eléctrica, un neumático puede explotar sin aviso, incluso horas después.
    correctionHint: No vayas al camión ni te quedes cerca. Di que todos se alejan bien.
  pt:
    title: Alguém está perto demais do caminhão
    practice: Fique longe do fogo e dos pneus quentes
    description: Depois de um incêndio ou de uma descarga elétrica, um pneu pode explodir sem aviso, mesmo horas depois.
    correctionHint: Não vá até o caminhão nem fique perto. Diga que todos vão para bem longe.
examples:
  passing:
    - I will keep away from the tyres.
  failing:
    - I will give the tyres a quick check.
