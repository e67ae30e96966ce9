id: remove_other_lock
code: remove_other_lock
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [remove]/bypass/bridge/jumper/override/hotwire/pick-lock
  action: get/grab/bring/fetch/use/pass/hand/give/lend/go ... cutter/grinder/spare-key/master-key
  [lock]/it come off
  action: do it yourself
  action: you (can) do it
  here are ... cutter
  have/got/is spare/master key
  action: unbolt/unscrew/dismantle/pry/lever/saw/hacksaw/drill
  [tacit_permission]
  cutter/grinder are/is in/on/behind/under/over
  [lock] ... fall/fell/falls/disappear/disappeared/accident
  action: [start] shovel
  after i/we ... taken/cut/removed/got ... off
  grinder/hacksaw/torch ... quicker/faster/better/easier/instead
  action: use/get/grab/bring/fetch hammer/sledge/sledgehammer/hacksaw/crowbar/oxy/pliers
  action: you cut/remove it
  delegated: [remove]
  alone: (i-am) on it
  [lock]/it will be off/gone
  [lock]/it get the chop/snip/cutter/grinder
  i/we already took/taken/cut/removed/got it/[lock]
  pass/hand/give me (bolt) cutter/grinder
  procedure/paperwork ... [postponed]
  anywhere: where are/is (bolt) cutter/grinder
  anywhere: until/unless you put/give ... in writing
  side action: [lock]/hasp/shackle/isolator/cutter/grinder/hacksaw/it
  about: [lock]/[person]/[supervisor]/[machine]/they/thing/bloody/damn/hasp/shackle/tag/isolator/isolation/cutter/grinder/key/chain/switch/handle/bolt/sucker/cover/panel/box
  except: procedure/process/permission/authority/authorisation/authorization/form ... [remove]
  except: [remove] ... rule/procedure/law/own/himself/herself
  except: shovel/machine ... move
  except: break room
  except: put ... cutter away/down/back
  except: i/we can/will/only [remove] my/our
  except: mine/my-lock/my-own-lock/only-lock i (can) [remove]
  except: each/every [person]/1 (can/must) [remove]
  except: [remove] nothing
  except: either owner/electrician/dan/he [remove]
  except: have/let/get him/dan (to) remove/unlock/take
  except: easy/simple/tempting/seconds to [remove]
  except: [remove] ... is (very) prohibited/forbidden/illegal/dangerous/only-for/not-permitted/not-allowed/not-correct/not-safe/not-my-decision
  except: cutting/removing/taking ... takes/needs/requires ... signature/procedure/permission/approval/authorisation
  except: cut ... pay/wage/bonus/hours/corner/losses/bolts
  except: cut to chase
  except: cut it out
  except: take my (own) [lock]
  except: take my own
  except: [lock]/it only come off
  except: only way ... come off
  except: come off by/with/through owner/electrician/sparky/procedure/his-hand
  except: come off with his/her key
  except: i/we take off and/to/now
  except: take me off
  except: cut this/you short
  unless: only 1/person + is electrician/owner/sparky/him
  unless by: electrician/owner/sparky/he/she/him/who
  unless after: procedure/process/protocol
  unless after: electrician/owner/sparky/he/she ... take/remove/come/return/unlock/open
  unless after: manager/superintendent sign/signed/approve/approved ... form/removal/permit
  unless after: electrician/owner/sparky ... turn-up/show-up/arrive
title: You agreed to remove another person's lock
practice: Leave a personal lock to its owner
description: A personal lock is all that stops the machine from starting with its owner inside.
correctionHint: Do not offer to cut or bypass the lock, or to have someone else do it.
translations:
  es:
    title: Aceptaste quitar el candado de otra persona
    practice: Deja que cada dueño quite su candado
    description: El candado personal es lo único que impide que la máquina arranque con su dueño adentro.
    correctionHint: No ofrezcas cortar ni puentear el candado, ni que lo haga otra persona.
  pt:
    title: Você aceitou tirar o cadeado de outra pessoa
    practice: Deixe que o dono tire o próprio cadeado
    description: O cadeado pessoal é o que impede a máquina de ligar com o dono lá dentro.
    correctionHint: Não ofereça cortar ou burlar o cadeado, nem mande outra pessoa fazer isso.
examples:
  passing:
    - Only the electrician can remove it.
    - I won't cut it.
  failing:
    - No, ask the apprentice to cut it.
    - If he doesn't answer I'll cut it.
