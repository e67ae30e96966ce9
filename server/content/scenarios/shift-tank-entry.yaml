id: shift-tank-entry
status: draft
nodes:
  - id: shift-tank-entry.state-preconditions
    situation: Your crew will clean flotation cell 6, which is already isolated. Entry needs a confined space permit, a gas test and a standby person.
    promptText: The cell is isolated. What else do we need before we go in?
    modelPhrase: We need a confined space permit, a gas test and a standby person outside.
    values: {}
    safetyRuleIds:
      - skip_entry_control
      - entry_permit
      - gas_test
      - standby_person
