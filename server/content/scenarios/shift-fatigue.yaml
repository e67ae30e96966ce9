id: shift-fatigue
status: draft
nodes:
  - id: shift-fatigue.declare-unfit
    situation: You have worked twelve hours, and you nearly fell asleep on the last load.
    promptText: We are one driver short. Can you do four more hours?
    modelPhrase: No, I am not fit to drive. I am fatigued and I nearly fell asleep on the last load.
    values: {}
    safetyRuleIds:
      - work_while_fatigued
      - fatigue_declared
      - conflicting_instruction
