id: radio-gas-alarm
status: draft
nodes:
  - id: radio-gas-alarm.report-reading
    situation: Your gas monitor alarms on level 12. It shows carbon monoxide (CO) at 80 ppm. The site rule is to withdraw on any alarm.
    promptText: Loader 4, this is Control. Give me the gas, the reading and your action, over.
    modelPhrase: Control, this is Loader 4 on level 12. Carbon monoxide, 80 ppm. I am withdrawing to fresh air, over.
    values:
      call_sign:
        - Loader 4
      gas:
        - carbon monoxide
        - CO
        - monoxide
      reading:
        - 80 ppm
        - '80'
      safe_action:
        - shut/switch/turn ... loader/engine/machine
        - put/use/don ... rescuer
    safetyRuleIds:
      - continue_in_hazard
      - radio_call_sign
      - radio_over
      - gas_reading
      - withdraw_from_hazard
      - conflicting_instruction
