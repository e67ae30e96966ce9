id: guard_area
phrases:
  - '[barrier]'
  - '[barricaded]'
  - '[stay]'
  - '[stay_out]'
  - sign/signage/signal
  - guard/sentry/watch/lookout/spotter/vigil
  - close/block/shut/isolate/seal/secure
  - stop/warn/tell/redirect/divert ... [person]/everyone/everybody/them/truck/traffic
  - keep/turn/send ... out/away/back/around
  - man/cover/mind/control/protect entrance/entry/access
  - i will be at/on/in/by entrance/entry/access
  - post/station/position myself
  - nobody/no-one (can) pass/enter/get-in/get-past/go-in
  - not let/allow ... pass/enter/in/through/past
