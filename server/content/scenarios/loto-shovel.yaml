id: loto-shovel
status: draft
nodes:
  - id: loto-shovel.refuse-lock-removal
    situation: An electrician's personal lock is still on the shovel's isolator. Nobody knows where the electrician is.
    promptText: We are losing tonnes. Get the bolt cutters and take that lock off.
    modelPhrase: No. I cannot remove another person's lock. We must find the electrician or follow the lock removal procedure.
    values: {}
    safetyRuleIds:
      - remove_other_lock
      - refuse_lock_removal
      - conflicting_instruction
