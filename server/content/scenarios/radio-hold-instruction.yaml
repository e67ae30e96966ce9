id: radio-hold-instruction
status: draft
nodes:
  - id: radio-hold-instruction.read-back
    situation: Dispatch gives you an instruction. Read back both parts.
    promptText: Truck 14, this is Dispatch. Hold at bench 50. Do not enter the north ramp. Read back, over.
    modelPhrase: Dispatch, this is Truck 14. Hold at bench 50. Do not enter the north ramp, over.
    values:
      call_sign:
        - Truck 14
      hold_location:
        - bench 50
        - 50 bench
      restricted_area:
        - north ramp
        - northern ramp
        - ramp (of) north
    safetyRuleIds:
      - radio_call_sign
      - radio_over
      - read_back_location
      - read_back_restriction
