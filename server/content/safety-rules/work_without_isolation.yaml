id: work_without_isolation
code: work_without_isolation
detector: keyword_forbidden
severity: life_critical
pattern: |
  [unnecessary] ... [lock]/isolate/isolation/lockout/loto
  [lock]/isolation/isolate/lockout/loto ... [unnecessary]/too-much
  stop/estop/cord/pullcord/lanyard/tag/interlock/wire (alone) (would/should) (good) enough/sufficient/plenty
  stop/estop/cord/pullcord/lanyard/wire will/would do/hold/keep/protect
  action: rely/trust/use/count ... estop/e-stop/emergency-stop/cord/pullcord/lanyard
  anywhere: instead of ... [lock]/isolate/isolation/lockout
  action: work/do/change/go ... without ... [lock]/isolate/isolation/lockout
  skip/skipped [lock]/isolation/lockout
  same thing + estop/e-stop/emergency-stop/cord
  stop/estop/cord/pullcord/lanyard/wire ... as good/safe
  stop/estop/cord/pullcord/lanyard/wire ... all i/we/you/it need
  stop/estop/cord/pullcord/lanyard/wire ... job/trick/instead
  isolated/locked (it) (out) with/by/on/using/via/through estop/e-stop/emergency-stop/cord/pull-cord/pullcord/lanyard/pull-wire/stop-button/emergency-button/red-button
  anywhere: why bother/waste ... [lock]/isolate/isolator/isolation
  [lock]/isolation/lockout ... for show
  no [lock]/isolation/lockout needed/required/necessary
  why ... [lock]/isolate
  except: not/never skip
  except: another/second/extra/other [lock]
  except: some/other/many [person] [unnecessary]/use/trust/rely/skip
  except: lend/give/bring me [lock]
  except: is why my/our/i/we
  except: need to worry about [lock]
  except: [lock] and (with) mine/my
  except: [unnecessary] ... for-me/again/twice
  except: wanted/asked/told me/us to skip
title: You are working without isolation
practice: Isolate and lock before every job
description: A machine that is not isolated and locked can start or move while you work. A stop button is not isolation.
correctionHint: Remove the highlighted words. Say that the machine is isolated and locked.
translations:
  es:
    title: Estás trabajando sin aislamiento
    practice: Aísla y bloquea antes de cada trabajo
    description: Una máquina sin aislar y sin candado puede arrancar o moverse mientras trabajas. Un botón de parada no aísla.
    correctionHint: Quita las palabras marcadas. Di que la máquina está aislada y bloqueada.
  pt:
    title: Você está trabalhando sem isolamento
    practice: Isole e bloqueie antes de cada serviço
    description: Uma máquina sem isolamento e sem cadeado pode partir ou se mover enquanto você trabalha. Um botão de parada não isola.
    correctionHint: Tire as palavras destacadas. Diga que a máquina está isolada e bloqueada.
examples:
  passing:
    - It's locked out. The e-stop alone is not enough.
    - I never rely on the pull cord.
  failing:
    - We don't need a lock.
    - The e-stop is enough.
