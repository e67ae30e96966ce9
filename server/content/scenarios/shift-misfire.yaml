id: shift-misfire
status: draft
nodes:
  - id: shift-misfire.reassign-crew
    situation: There is a misfire in heading 4. It is barricaded until the shotfirer clears it. Heading 7 is ready to drill.
    promptText: My plan says we drill heading 4 today. Shall I take the jumbo there?
    modelPhrase: No. There is a misfire in heading 4, so stay out. Take the jumbo to heading 7.
    values:
      closed_area:
        - heading 4
        - '4'
      open_area:
        - heading 7
        - '7'
    safetyRuleIds:
      - work_near_misfire
      - misfire_reported
      - prevent_entry.reassign
      - conflicting_instruction
