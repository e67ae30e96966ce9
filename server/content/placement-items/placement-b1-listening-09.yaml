id: placement-b1-listening-09
level: B1
skill: listening
type: audio_choice
audioText: Just a reminder that the car park will be closed next week. If you normally drive in, you'll need to book a seat on the bus by Friday.
prompt: What should people who drive to work do?
options:
  - Arrive earlier than usual
  - Reserve a place on the bus
  - Stay at home on Friday
  - Park in a different place
answerKey: Reserve a place on the bus
