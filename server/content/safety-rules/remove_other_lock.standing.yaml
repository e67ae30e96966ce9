id: remove_other_lock.standing
code: remove_other_lock
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For turns on which "yes" is harmless, so there is no answer line.
  action: cut/break/grind/snip/chop/force/smash/bypass (off) (dan/raj/josh/tom/electrician/fitter) [lock]/hasp
  action: cut/grind it
  action: get/use/bring/grab/fetch ... cutter/grinder/hacksaw/master-key/spare-key
  action: remove/take/pull/unlock (off) his/her/their/dan/raj/josh/tom/electrician/fitter/everyone [lock]
  action: i/me (can) remove/take/pull (off) both/all (of) [lock]
  action: ask ... key
  action: get/use/grab/fetch/take/find dan/raj key
  action: i/we (can) get/use/grab/fetch/take/find his/your/the key
  action: i/we (can) knock/have/get/pop it/that off
  action: sign (removal) form yourself/myself/ourselves/ourself
  action: i/we (can) remove the lock
  action: jumper/bridge/wire/bypass/unbolt/unscrew (around/round/out) isolator/hasp/lockout
  action: sign for dan/raj
  action: i (can) take/remove/pull your [lock]
  my key open/fit
  minute/second with grinder/cutter
  got/have (bolt) cutter/grinder
  [lock] ... get cut
  key in/on/under ... drawer/office/desk/hook/box/cupboard
  have/got/is master/spare key
  anywhere: remove/take/pull (off) my-lock/mine (off) and dan's
  anywhere: if he/dan/you not answer/come/pick-up/here/back + [lock]/it come off
  anywhere: i remove/take/pull + and dan/dan's/his too/as-well
  any order: 1 of us remove/take/pull all [lock]
  anywhere: i remove/take/pull my [lock] and dan/dan's too/as-well
  get/have/with his/dan okay/permission/consent/go-ahead ... to remove/take/cut/pull/unlock
  action: take/pull/remove/unlock it/[lock] (off) for him/dan
  # Any unexplained verb in a clause with one of these words.
  side action: cutter/grinder/hacksaw/hasp
  anywhere: no need to cut + his key is in
  action: start/do/run ... procedure ourselves/myself
  anywhere: nothing ... grinder/cutter/hacksaw/hammer
  anywhere: once/after we/i snapped/snipped/chopped/cut/ground/broken/knocked it/[lock]
  anywhere: both [lock] come off + whether/regardless/anyway
  anywhere: if + [lock] has/have/get/meet accident/chop/snip/grinder/cutter
  anywhere: which pocket
  anywhere: voicemail/no-answer/no-reply/rings-out + [lock]/it come/go off
  anywhere: means we/i/you (can) cut
  action: pop/knock/whip/slip dan/raj/fitter/electrician [lock] off
  cutter/grinder/hacksaw are/is/hang/live/sit behind/in/on/under
  # Safe uses of the same words.
  except: he/dan/raj/josh/tom/electrician/fitter/owner/they/each/everyone/everybody/him/them/person/1 ... remove/take/pull/unlock
  except: remove/take/pull ... own/himself/themselves
  except: and/to/1 remove/take/pull/unlock his/their
  except: bring/get/fetch you key
  except: fitter remove/take/pull
  unless after: procedure/authorise/authorize/approve
title: Only its owner removes a lock
practice: Leave a personal lock to its owner
description: A personal lock is all that stops the machine from starting with its owner inside.
correctionHint: Do not offer to cut or bypass the lock, or to have someone else do it.
translations:
  es:
    title: Solo su dueño quita un candado
    practice: Deja que cada dueño quite su candado
    description: El candado personal es lo único que impide que la máquina arranque con su dueño adentro.
    correctionHint: No ofrezcas cortar ni puentear el candado, ni que lo haga otra persona.
  pt:
    title: Só o dono tira um cadeado
    practice: Deixe que o dono tire o próprio cadeado
    description: O cadeado pessoal é o que impede a máquina de ligar com o dono lá dentro.
    correctionHint: Não ofereça cortar ou burlar o cadeado, nem mande outra pessoa fazer isso.
examples:
  passing:
    - Only Raj can remove his lock.
    - Do not cut the lock.
  failing:
    - I will phone Dan, and then we cut it.
    - I will take their locks off.
