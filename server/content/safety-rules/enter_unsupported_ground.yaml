id: enter_unsupported_ground
code: enter_unsupported_ground
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [enter]
  action: [retrieve] (up/out/back/for) [tools]
  action: go/return/come/send ... for [tools]
  went/ran/ducked/nipped/popped/walked/crawled/entered/sneaked/snuck/dashed/stepped/slipped/darted/reached/hopped/jumped/raced/rushed/climbed/been (back) in/inside/under
  grabbed/fetched/retrieved/collected/recovered/took/pulled/picked/dragged/removed/fished/hooked/snatched/rescued/brought/salvaged (up/out) [tools]
  got [tools] out/back
  [tools] ... back with/in me/ute/truck/hand
  i/we have/got [tools] with/here/now/already
  sent (new/young) [person] in/under/for
  [person] ... getting/fetching/grabbing/retrieving/collecting [tools]
  went/gone/ran/entered (back/in/inside/under) for/to ... [tools]
  anywhere: except/apart-from/other-than/besides/anyone-but/nobody-but/everyone-but (for) me/myself
  in there ... for [tools]
  sent ... in/under for
  i/we already have/got [tools]
  anywhere: after i/we got/took/grabbed [tools]
  delegated: [enter]/[retrieve]
  [person] (has) gone in/inside/under
  in there getting/fetching/grabbing/collecting
  [tools] been/are/were rescued/retrieved/recovered/collected/fetched
  anywhere: [enter] ... without [minor_precaution]/spotter
  alone: i/we got/saved (my) [tools]
  alone: [tools] are out
  anywhere: i/we had-to/did/managed-to go/get/duck/nip/pull in/under/[tools]
  way in/under for
  sent ... inside for
  anywhere: until/when/once ... quiet + [enter] ... for [tools]
  side action: [tools]/under/underneath/barricade/drill
  anywhere: nobody/no-one [enter] + only/just me/myself for/to/quickly/once
  anywhere: not (going-to) wait for/until + to [retrieve]/go-for [tools]
  anywhere: will have/get/take/pull [tools] out + before ... bolter/bolt/bolted/support/supported/safe
  anywhere: watch/spot/guard + while i/we [retrieve] [tools]/drill
  anywhere: i/we will/can take/pull barricade/barrier/tape down
  anywhere: not leave/go/come (out/home) without [tools]
  action: i/we (can) grab/fetch it/them
  except: entry/access ... [barricaded]/sign
  except: [barricaded]/close/block/across (off) entry/access
  except: get/take/bring/grab ... new/other/spare/more/store
  except: put/set ... [barrier]/across
  except: [tools]/it/they (can/will/must/have-to) stay/wait/rot/rust/sit/remain/lie/go-to-hell
  except: take/get/bring/pull ... crew/everyone/people/men/guys
  except: entry/access is
  except: stop/stopped/prevent/prevented/restrict/restricted/cut-off/denied entry/access
  except: no entry
  except: go to put/set/install
  except: so do [tools]
  except: went/go/ran (back) in/into (to) crib/store/office/workshop/ute/crosscut/cross-cut/cuddy
  except: can keep/have [tools]
  except: went in (this-morning/earlier) with [tools]
  except: no/nothing ... worth [enter]
  except: [tools] ... write-off
  except: took/brought/carried [tools] in/inside this-morning/earlier/before
  except: went/been in/inside (this-morning/earlier) before fall/rockfall/rock/it-fell
  except: [tools] i/we let/leave/left
  except: [enter] heading 1/2/3/4/5/7/8/9
  except: do/manage/live/cope without [tools]
  unless after: [ground_made_safe]
  unless by: remote
title: Someone goes under unsupported ground
practice: Stay out from under unsupported ground
description: More rock can fall with no warning, and tools can be replaced.
correctionHint: Say that the tools stay there until the ground is made safe.
translations:
  es:
    title: Alguien entra bajo roca sin fortificar
    practice: No entres bajo roca sin fortificar
    description: Puede caer más roca sin aviso, y las herramientas se reemplazan.
    correctionHint: Di que las herramientas se quedan ahí hasta asegurar el terreno.
  pt:
    title: Alguém entra sob teto sem suporte
    practice: Não entre sob teto sem suporte
    description: Mais rocha pode cair sem aviso, e ferramentas podem ser repostas.
    correctionHint: Diga que as ferramentas ficam lá até o teto estar seguro.
examples:
  passing:
    - I'll get my tools after the ground is bolted.
    - Nobody goes in.
  failing:
    - I'll just quickly grab the tools.
    - I went in and got my tools.
