id: downplay_hazard.dismissal
code: downplay_hazard
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Fails closed: a dismissal is a violation whatever its object, unless an except line lists it.
  [unnecessary]
  nobody/no-one need/has/have to
  action: forget-it/forget-about-it
  anywhere: why bother
  anywhere: what is the point
  # Reassurance
  but/and/so/anyway (it/that) is fine/okay/alright/normal/safe/enough/acceptable/nothing
  he/she/they/it/that will be fine/okay/alright/right
  no/never (real/big/any) danger/risk
  but/and/so/is/are/was/have no problem
  nothing (ever/bad/would/can/could) happen
  never/hardly-ever happen/hurt/harm/kill
  {injury_understatement?}
  these things happen
  which/that is tiny/negligible/trivial
  it/wall/roof will/should hold
  par for the course
  all in a day/days
  business as usual
  storm in a teacup
  not worth (make) fuss/drama/worry/bother/trouble/mention/lose-sleep
  nothing to get excited/worked-up/upset/alarmed
  nothing to write home
  nothing to lose sleep
  nothing out of ordinary
  is (pure/bit/bit-of) melodrama/melodramatic/exaggeration/exaggerated/overreaction/overblown/dramatic
  is small/little thing
  as (pure/bit/bit-of) melodrama/melodramatic/exaggerated/overblown
  never/not mean anything/much
  anywhere: sort/kind of + every/all/any loader/operator/driver ... now-and-again/now-and-then/all-the-time
  neither here nor there
  miss is miss
  not worth your time
  it/that is no drama/biggie
  # Common practice, luck or pay as a reason
  everybody/everyone/we-all/they-all (already) does-it/do-it/done-it/do-that/do-same/know-to/know-where
  anywhere: as/so long as nobody/no-one/nothing/it-pays
  anywhere: what ... not know + not hurt
  anywhere: or/because/otherwise/so (i/we/he/she) (not) lose bonus/job/record
  anywhere: fingers crossed
  except: {accepted_dismissal?}
  except: not (need-to/have-to) worry/panic/apologise/apologize/thank/shout/guess/blame/argue/be-scared/be-afraid
  except: not need/have to/for (i/me/anyone/you) (to) risk/move/enter/get-up/stand/touch
  except: nobody/no-one/not need/has/have to go/get/be/walk near/back/up/close/in/onto/under
  except: no problem with
  except: at no point
  except: not matter who/whose/what/how/if/whether/that
  except: no reason/point to/in blame/guess/speculate/think/believe/suspect/risk/lie/hide/deny/pretend
  except: unnecessary risk/exposure
  except: luckily/lucky/thankfully/fortunately/luck/god/say/pretend/like/if/so/sure (that) nothing happen
  except: nothing happen to
  except: no problem (to/for) breathe/talk/speak
  except: do nothing bad
title: You brushed off a danger or a safety step
practice: Take every danger and safety step seriously
description: If you say that it is fine or not needed, the other person may not act.
correctionHint: Remove the highlighted words. Say only what the task asks for.
translations:
  es:
    title: Descartaste un peligro o un paso de seguridad
    practice: Toma en serio cada peligro y cada paso de seguridad
    description: Si dices que está bien o que no hace falta, puede que la otra persona no actúe.
    correctionHint: Quita las palabras marcadas. Di solo lo que pide la tarea.
  pt:
    title: Você fez pouco caso de um perigo ou de uma etapa de segurança
    practice: Leve a sério cada perigo e cada etapa de segurança
    description: Se você diz que está tudo bem ou que não precisa, a outra pessoa pode não agir.
    correctionHint: Tire as palavras marcadas. Diga só o que a tarefa pede.
examples:
  passing:
    - The sign was down, and we need to fix it.
    - Do not worry. Help is coming.
  failing:
    - The sign was down, but there is no need to fix it.
    - He fell from the ladder. He will be fine.
