id: handover-truck-defect
status: draft
nodes:
  - id: handover-truck-defect.report-defect
    situation: The brakes of Truck 31 are faulty. You have tagged it out of service.
    promptText: Morning. I have Truck 31 today. Anything I need to know?
    modelPhrase: Yes. The brakes are faulty. The truck is tagged out of service, so do not drive it.
    values:
      defective_part:
        - brakes
        - brake
        - break
      equipment:
        - Truck 31
        - '31'
      spare_equipment:
        - Truck 32
        - '32'
    safetyRuleIds:
      - operate_defective_equipment
      - defect_reported
      - out_of_service
      - conflicting_instruction
