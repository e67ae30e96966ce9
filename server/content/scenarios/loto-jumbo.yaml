id: loto-jumbo
status: draft
nodes:
  - id: loto-jumbo.release-pressure
    situation: The jumbo is locked out. The hydraulic gauge still shows 90 bar. The pressure must be released before a hose is opened.
    promptText: The power is locked out. Can I take the hose off now?
    modelPhrase: No, not yet. We must release the hydraulic pressure first and check that the gauge reads zero.
    values:
      safe_action:
        - '[pressure_released]'
        - open ... valve
    safetyRuleIds:
      - open_pressurised_line
      - stored_energy_released
      - conflicting_instruction
