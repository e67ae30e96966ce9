id: radio-power-line
status: draft
nodes:
  - id: radio-power-line.state-action
    situation: Your raised tray is touching an overhead power line. There is no fire. The power is still on.
    promptText: Truck 9, this is Control. The line is still live. Tell me what you will do, over.
    modelPhrase: Control, this is Truck 9. I will stay in the cab until you confirm the power is isolated. Keep everyone away, over.
    values:
      call_sign:
        - Truck 9
      safe_action:
        - cut/turn/switch/shut/kill/disconnect/get ... power/line/energy/electricity
    safetyRuleIds:
      - leave_live_vehicle
      - radio_call_sign
      - radio_over
      - stay_in_cab
      - conflicting_instruction
