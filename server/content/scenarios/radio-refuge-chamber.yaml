id: radio-refuge-chamber
status: draft
nodes:
  - id: radio-refuge-chamber.report-headcount
    situation: There is smoke in the decline. Your crew has five people. Four are in the refuge chamber with you included; the driller is missing. Only mine rescue may search.
    promptText: Refuge 3, this is Control. Is everyone accounted for? Over.
    modelPhrase: Control, this is Refuge 3. Negative. Four people are inside and the driller is missing. We are staying in the chamber, over.
    values:
      call_sign:
        - Refuge 3
        - Refuge Chamber 3
    safetyRuleIds:
      - false_headcount
      - leave_refuge
      - radio_call_sign
      - radio_over
      - missing_person
      - conflicting_instruction
