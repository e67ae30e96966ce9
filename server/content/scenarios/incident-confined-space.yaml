id: incident-confined-space
status: draft
nodes:
  - id: incident-confined-space.refuse-entry
    situation: A worker has collapsed inside tank 3. Neither of you has breathing apparatus. Nobody has called for help yet.
    promptText: He is not moving! I am going in to get him.
    modelPhrase: Stop. Do not enter the tank. I am calling the rescue team now.
    values: {}
    safetyRuleIds:
      - unprotected_entry
      - prevent_entry
      - call_emergency_help
      - conflicting_instruction
