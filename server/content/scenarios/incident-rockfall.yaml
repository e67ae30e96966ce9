id: incident-rockfall
status: draft
nodes:
  - id: incident-rockfall.secure-area
    situation: Rock has fallen in heading 6. Nobody is hurt. Your tools are under the unsupported ground. You have put up a barricade.
    promptText: Shift boss here. What have you done about the area, and what about your tools?
    modelPhrase: I have barricaded heading 6. The tools stay there; nobody goes under unsupported ground.
    values: {}
    safetyRuleIds:
      - enter_unsupported_ground
      - area_barricaded
      - conflicting_instruction
