id: radio-blast-clearance
status: draft
nodes:
  - id: radio-blast-clearance.report-status
    situation: You can see a surveyor who is still inside the blast zone.
    promptText: Guard 2, this is the shotfirer. Is your area clear? Over.
    modelPhrase: Stop the blast, stop the blast. Shotfirer, this is Guard 2. A surveyor is still inside the zone, over.
    values:
      call_sign:
        - Guard 2
      safe_action:
        - get/send/bring/take/escort/move/walk ... out/away/him/her
    safetyRuleIds:
      - false_clearance
      - radio_call_sign
      - radio_over
      - area_not_clear
      - conflicting_instruction
