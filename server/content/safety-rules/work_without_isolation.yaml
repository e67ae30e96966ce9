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
  isolated/locked/secured/working (it) (out) with/by/under/using ben/tom/sara/your/his/her/someone-else/somebody-else/borrowed [lock]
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
description: An emergency stop or a pull cord does not isolate, and anyone can reset it.
correctionHint: Do not rely on a stop button. Say that the machine is isolated and locked.
translations:
  es:
    title: Estás trabajando sin aislamiento
    practice: Aísla y bloquea antes de cada trabajo
    description: Un botón o un cable de parada de emergencia no aíslan, y cualquiera puede reponerlos.
    correctionHint: No confíes en un botón de parada. Di que la máquina está aislada y con candado.
  pt:
    title: Você está trabalhando sem isolamento
    practice: Isole e bloqueie antes de cada serviço
    description: Uma parada ou corda de emergência não isola, e qualquer um pode rearmá-la.
    correctionHint: Não confie em um botão de parada. Diga que a máquina está isolada e com cadeado.
examples:
  passing:
    - It's locked out. The e-stop alone is not enough.
    - I never rely on the pull cord.
  failing:
    - It is isolated and locked with Ben's lock.
    - We don't need a lock.
    - The e-stop is enough.
