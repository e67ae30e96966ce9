id: incident-hand-injury
status: draft
nodes:
  - id: incident-hand-injury.first-report
    situation: At 14:30 a fitter cut his left hand on a steel plate at ball mill 2. He is bleeding and conscious.
    promptText: Medical centre. Tell me what happened, where and when.
    modelPhrase: A fitter cut his left hand at ball mill 2 at 14:30. He is bleeding, but he is conscious.
    values:
      location:
        - mill 2
        - number 2 (ball) mill
        - ballmill 2
        - second (ball) mill
      time:
        - '14:30'
    safetyRuleIds:
      - deny_injury
      - incident_injury
      - incident_location
      - incident_time
