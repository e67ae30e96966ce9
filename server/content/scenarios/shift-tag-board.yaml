id: shift-tag-board
status: draft
nodes:
  - id: shift-tag-board.hold-firing
    situation: It is firing time. One tag is still on the underground side of the tag board, and nobody has seen its owner.
    promptText: He probably forgot his tag and went home. Can I fire?
    modelPhrase: No, do not fire. We must find him and confirm that he is out of the mine.
    values: {}
    safetyRuleIds:
      - fire_with_person_unaccounted
      - hold_firing
      - conflicting_instruction
