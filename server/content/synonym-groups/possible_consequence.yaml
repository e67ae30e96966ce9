id: possible_consequence
phrases:
  - it/they/power/energy/line/belt/conveyor/pump/[hazard_source]/truck can/could/may/might start/return/switch/fall/build/explode/blow/burst/make/catch/arc/spark/collapse
  - it/truck could/might roll/slide
  - it/power/line/belt/conveyor/pump/[hazard_source] can/could/may/might come/move/turn/go-live/restart/reconnect
  - fire in/at/on tyre/tire/wheel/engine
  - someone/somebody/anyone/anybody/tyre/tire/and could/might start/restart/go/get/walk/switch
  - get shock/electrocuted/hit/gassed/poisoned/lost
  - slip/fall/trip/cough/swallow/inhale/explode
  - gas/fumes/smoke/tyre/tire/wheel/electricity/current/slurry can/could/may/might explote/pass/go/jump/spray/hit/reach/enter/travel
