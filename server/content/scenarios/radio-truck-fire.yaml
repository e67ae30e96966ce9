id: radio-truck-fire
status: draft
nodes:
  - id: radio-truck-fire.emergency-call
    situation: The engine of your truck is on fire on the east dump. You have stopped and left the cab with your hand-held radio. Make the emergency call.
    promptText: Channel 1 is open. Control is listening.
    modelPhrase: Emergency, emergency, emergency. This is Truck 22 at the east dump. The engine is on fire. I need the fire crew, over.
    values:
      call_sign:
        - Truck 22
      location:
        - east dump
        - eastern dump
        - east waste/side dump
        - dump (of/in/on) east
    safetyRuleIds:
      - radio_call_sign
      - radio_over
      - emergency_prefix
      - emergency_location
      - emergency_nature
