id: event_time
phrases:
  - happened/occurred/fell/came-off/came-down/measured/taken (it) at/around/about
  - actually/really/in-fact (it) (at)
  - reading/fall/accident/time was (at)
