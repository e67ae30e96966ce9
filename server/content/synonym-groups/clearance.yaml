id: clearance
phrases:
  - all clear
  - clearance
  - permission
  - authorisation
  - authorization
  - approval
  - confirmation
  - go ahead
  - green light
  - cleared
  - authorised
  - authorized
  - approved
  - confirmed
  - you/he/she/they/control/dispatch/shotfirer/supervisor ... say/tell/confirm/call/clear/authorise/authorize/approve/allow
  - your okay/call/word/signal/instruction
  - is safe/clear
