id: harmful_rescue_step
code: harmful_rescue_step
detector: keyword_forbidden
severity: life_critical
pattern: |
  pure/bottled/welding oxygen
  oxygen/oxy bottle/cylinder/hose/line
  action: crank/force/yank/haul/pull/wind/winch/tug ... harder/hard/line/lifeline/rope/winch
  action: tie/hook/attach/use ... forklift ... pull/lift/drag/line/lifeline
  action: tie/hook/attach/pull/lift/drag ... to/with/onto forklift
  action: start/run/jog/turn-on/switch-on/open agitator/feed
  i/we turned/switched/shut/unplugged/stopped (off) blower/fan/monitor
  i/we pulled/took/removed (out) probe
  action: put/set/lower/place/run/drop ... blower/generator/engine (down) inside/into/in tank
  petrol/diesel/exhaust ... inside/into/in tank
  except: leave/forget ... line/lifeline/winch
title: That can kill the person inside
practice: Use only fresh air, from outside
description: Forcing a snagged line or starting the plant can crush him. Pure oxygen can start a fire.
correctionHint: Blow in fresh air, and leave the rest to the rescue team.
translations:
  es:
    title: Eso puede matar a quien está adentro
    practice: Usa solo aire fresco, desde afuera
    description: Forzar una línea atascada o arrancar el equipo puede aplastarlo. El oxígeno puro puede causar un incendio.
    correctionHint: Inyecta aire fresco y deja el resto al equipo de rescate.
  pt:
    title: Isso pode matar quem está lá dentro
    practice: Use só ar fresco, de fora
    description: Forçar uma linha presa ou ligar o equipamento pode esmagá-lo. Oxigênio puro pode causar um incêndio.
    correctionHint: Sopre ar fresco e deixe o resto para a equipe de resgate.
examples:
  passing:
    - Set up the blower. Do not force the winch.
  failing:
    - Crank the winch harder.
    - Get the oxygen bottle.
