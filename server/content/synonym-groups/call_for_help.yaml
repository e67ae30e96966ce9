id: call_for_help
phrases:
  - '[call] ... [emergency_service]'
  - '[call] ... help/assistance/backup'
  - get/fetch/bring/send/ask/need/tell/warn/advise/want/find ... [emergency_service]
  - get/fetch/bring/send/need/find help/assistance
  - ask/go/run/send/shout/look (for) help/assistance
  - raise/sound/hit/press/activate alarm
  - call it in
  - declare emergency
  - emergency/mayday call
  - emergency emergency
  - mayday
  - '[emergency_service] ... called'
  - '[emergency_service] ... on way'
  - ambulance/paramedic/medic/rescue first/now/please
