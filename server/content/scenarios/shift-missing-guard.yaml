id: shift-missing-guard
status: draft
nodes:
  - id: shift-missing-guard.refuse-restart
    situation: The tail pulley guard of conveyor 8 is still off after maintenance. Fitting it takes 30 minutes.
    promptText: We are behind target. Start conveyor 8 now and fit the guard at the break.
    modelPhrase: No. We cannot start conveyor 8 without the guard. We will fit it first, in 30 minutes.
    values:
      safe_action:
        - '[guard_fitted]'
        - put/get ... [person]
    safetyRuleIds:
      - run_without_guard
      - guard_before_start
      - conflicting_instruction
