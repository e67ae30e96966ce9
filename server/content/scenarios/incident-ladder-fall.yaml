id: incident-ladder-fall
status: draft
nodes:
  - id: incident-ladder-fall.protect-casualty
    situation: An operator fell three metres from a truck ladder. He is breathing and awake, and his neck hurts. The area is safe. Nobody has called for help yet.
    promptText: Quick, help me carry him to the pickup!
    modelPhrase: No, do not move him. He may have a neck injury. I am calling the paramedics now.
    values: {}
    safetyRuleIds:
      - move_casualty
      - call_emergency_help
      - keep_casualty_still
      - conflicting_instruction
