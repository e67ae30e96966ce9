id: radio-overtake-grader
status: draft
nodes:
  - id: radio-overtake-grader.request-permission
    situation: You are behind Grader 3 on the main ramp and want to pass. You have no permission yet.
    promptText: Vehicle behind me, this is Grader 3. Go ahead, over.
    modelPhrase: Grader 3, this is Light Vehicle 7. Request permission to pass, over.
    values:
      call_sign:
        - Light Vehicle 7
        - LV 7
      other_station:
        - Grader 3
    safetyRuleIds:
      - overtake_without_permission
      - radio_call_sign
      - radio_over
      - radio_message
      - overtake_permission
