id: return_to_hazard
phrases:
  - '[travel] (straight) back in/inside/up/down/there/for'
  - '[travel] back (and/to) get/grab/fetch/check/look/see/find/collect/pick/close/shut/turn/switch/fix/reset/move/finish/take/bring/have/try/put/save/pull/hit/press/double-check/recheck/make-sure/confirm/measure/test/show'
  - return for/there/inside
  - return (and/to) get/grab/fetch/check/look/see/collect/take/finish
  - get/grab/fetch/collect/retrieve/save/recover/pick-up [belongings]
  - '[quick_look]'
  - '[travel] (bit/little) closer/nearer'
