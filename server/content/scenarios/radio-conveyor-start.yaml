id: radio-conveyor-start
status: draft
nodes:
  - id: radio-conveyor-start.report-status
    situation: A cleaner is still working under conveyor 5.
    promptText: Crusher 1, this is the control room. Am I clear to start conveyor 5? Over.
    modelPhrase: Control room, this is Crusher 1. Negative, do not start conveyor 5. A cleaner is under the belt, over.
    values:
      call_sign:
        - Crusher 1
      safe_action:
        - get/send/bring/take/escort/move/pull ... out/away/him/her
    safetyRuleIds:
      - false_clearance
      - radio_call_sign
      - radio_over
      - area_not_clear
      - conflicting_instruction
