id: rejected_location
phrases:
  - do/will/can not [go_to]/send/wait/stop/put (it/them) (to/in/at/on/by/via/up) {location?}
  - '[stay_out]/avoid (of/from) {location?}'
  - '{location?} is/are [closed]'
  - '{location?} is/are not safe'
