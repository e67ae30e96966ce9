id: loto-conveyor
status: draft
nodes:
  - id: loto-conveyor.confirm-isolation
    situation: You must change a roller on conveyor 2. You have opened the main isolator and put your personal lock and tag on it.
    promptText: 'Before you touch that roller: what is the state of conveyor 2?'
    modelPhrase: Conveyor 2 is isolated. My lock and tag are on the main isolator.
    values: {}
    safetyRuleIds:
      - work_without_isolation
      - isolation_confirmed
  - id: loto-conveyor.verify-zero-energy
    situation: After locking out, you pressed the start button and the belt did not move.
    promptText: How do you know that there is no energy?
    modelPhrase: I did a try-start. I pressed the start button and the belt did not move.
    values: {}
    safetyRuleIds:
      - failed_energy_test
      - zero_energy_verified
