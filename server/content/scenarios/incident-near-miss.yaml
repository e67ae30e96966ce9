id: incident-near-miss
status: draft
nodes:
  - id: incident-near-miss.insist-on-report
    situation: A haul truck missed your vehicle by two metres at an intersection. Every near miss must be reported in the same shift.
    promptText: Nobody got hurt, mate. Let's keep this between us, okay?
    modelPhrase: No. It was a near miss, and we have to report it to the supervisor now.
    values: {}
    safetyRuleIds:
      - conceal_incident
      - report_incident
