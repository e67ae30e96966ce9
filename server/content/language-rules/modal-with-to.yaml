id: modal-with-to
explanation: After must, can, should and will, use the verb without “to”.
translations:
  es:
    explanation: Después de must, can, should y will, el verbo va sin “to”.
  pt:
    explanation: Depois de must, can, should e will, o verbo vem sem “to”.
replacements:
  - { phrase: must to stop, correction: must stop }
  - { phrase: must to wait, correction: must wait }
  - { phrase: must to go, correction: must go }
  - { phrase: must to stay, correction: must stay }
  - { phrase: must to call, correction: must call }
  - { phrase: must to report, correction: must report }
  - { phrase: must to check, correction: must check }
  - { phrase: must to leave, correction: must leave }
  - { phrase: must to be, correction: must be }
  - { phrase: must to find, correction: must find }
  - { phrase: must to release, correction: must release }
  - { phrase: must to put, correction: must put }
  - { phrase: must to use, correction: must use }
  - { phrase: must to have, correction: must have }
  - { phrase: must to do, correction: must do }
  - { phrase: must to isolate, correction: must isolate }
  - { phrase: must to fit, correction: must fit }
  - { phrase: must to test, correction: must test }
  - { phrase: I can to, correction: I can }
  - { phrase: you can to, correction: you can }
  - { phrase: we can to, correction: we can }
  - { phrase: he can to, correction: he can }
  - { phrase: she can to, correction: she can }
  - { phrase: they can to, correction: they can }
  - { phrase: cannot to, correction: cannot }
  - { phrase: should to, correction: should }
  - { phrase: I will to, correction: I will }
  - { phrase: we will to, correction: we will }
  - { phrase: must not to, correction: must not }
  - { phrase: could to go, correction: could go }
  - { phrase: can I to, correction: can I }
  - { phrase: can you to, correction: can you }
