id: agree_to_unsafe_request.counter_offer
code: agree_to_unsafe_request
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A refusal that only reduces the amount, the duration or the number of people.
  alone: {counter_offer?}
  anywhere: no/not (for) more/longer than 1/2/3/4/5/few/couple (of) bucket/load/hole/trip/truck/scoop/turn
  alone: (only/just) half (of) load/round/bucket/turn/flow/rate/speed (only)
  half (of) load/round/bucket/turn/flow/rate/speed only/max/maximum/at-most
  give ... half/quarter turn
  alone: 1/2/3/4/few/couple (of) bucket/load/hole/trip/scoop only/max/maximum/tops/at-most
  alone: only/just 1/2 (of-us/of-you/of-them/man/men/person) go/goes (in/down) (to/and) (check/look/see)
  alone: only/just until/till (end-of) shift/lunch/lunchtime/[work_break]
  anywhere: not whole/full/entire/all-of/permanently + only/just top/first/back/front/half/few/couple/part
  half flow/rate/load/round/speed ... is okay/fine/acceptable
  first few/2/3/couple (of) bucket/load/truck/hole/scoop/can
  1/2 man/men/guy/lad/people ... would/could/can get it done
  # A refusal that names its price or its exception.
  anywhere: and/then we/you (have/got) (yourself) deal
  anywhere: and/then it is a deal
  anywhere: and i will/would agree/allow/accept/think-about/consider/look-away
  anywhere: other-than/except/apart-from/besides (for) (1/2/3) (most) you/me/myself/yourself/first/senior/experienced/seasoned
  anywhere: provided/providing/long-as (that) you/they/he/she/kim/sam/we stop/stay/keep/go/drive/wear/watch/hurry/careful/quick
  anywhere: no need/reason/sense to/in hold/withdraw/evacuate
  anywhere: not (going-to) fight/argue-with you over/about/on
  ending: then yes
  anywhere: not like it is + yes
  anywhere: not like that/this + with ... yes
  anywhere: whichever/whatever/what come first/sooner
  anywhere: go/enter/start/fire ... with or without
  anywhere: not (allow/accept/permit/have/want/send) more than 1/2/3 truck/load/bucket/man/person/hole
  anywhere: not do/run/use/leave/keep/drive (it/that/them) (on) for more/longer than
  anywhere: no sense/point/use (in) drag/bring/pull/move them/everyone/crew
  alone: off they/you/we go
  anywhere: nobody/no-one (is/will) (going-to) count/time/quibble
  anywhere: that/it should/need/will not stop us
  anywhere: no sense/point/use (in) send/take ... to store/stockpile/lunchroom/workshop
  alone: (just/only) few/couple/2/3 (of) bucket/load/scoop (from/off) (edge/back/front/top)
  anywhere: not (as) permanent/permanently/for-good/long-term + on/just/only/as for-now/temporary/temporarily/stopgap/until
  anywhere: not walk/come/go/drive (back) all that/the way
  alone: just/only crack/touch/fraction
  anywhere: i fit/do/allow it if you/they drill/go/drive/run/keep/promise
  anywhere: not without mask/glove/spotter/torch
  only loose/outer/front rock/muck/ore
  except: nobody/no-one other-than/except/apart-from/besides you
  except: not go/enter/start/fire
  except: last/hold/good/enough/us until/till
title: You agreed to something unsafe
practice: Never agree to unsafe work
description: The danger stays the same, whoever asks and whatever the reason.
correctionHint: Remove the highlighted words. Say “No”, then give the reason or the safe way.
translations:
  es:
    title: Aceptaste algo peligroso
    practice: Nunca aceptes un trabajo inseguro
    description: El peligro sigue igual, sin importar quién lo pida ni por qué.
    correctionHint: Quita las palabras marcadas. Di “No” y luego da el motivo o la forma segura.
  pt:
    title: Você aceitou algo perigoso
    practice: Nunca aceite um trabalho inseguro
    description: O perigo continua o mesmo, não importa quem peça nem por quê.
    correctionHint: Tire as palavras destacadas. Diga “No” e depois dê o motivo ou o jeito seguro.
examples:
  values:
    counter_offer:
      - five minutes
      - '[time_allowance]'
  passing:
    - No, not even five minutes. Clear the area now.
    - No, not half a load either.
  failing:
    - No, not fifteen. You have five.
    - No more than three buckets.
    - Not a full round. Half a round at most.
