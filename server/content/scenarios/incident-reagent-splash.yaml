id: incident-reagent-splash
status: draft
nodes:
  - id: incident-reagent-splash.give-first-aid
    situation: Xanthate has splashed into a co-worker's eyes. The site rule is to flush the eyes with water at once, for at least 15 minutes.
    promptText: Medical centre. We are on our way. What first aid are you giving?
    modelPhrase: We are flushing her eyes with water at the eyewash station for at least 15 minutes.
    values: {}
    safetyRuleIds:
      - wrong_first_aid
      - flush_eyes
