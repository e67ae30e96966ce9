id: placement-b1-speaking-02
level: B1
skill: speaking
type: free_text
prompt: "Hand over to the next shift. Use these notes: pump / stop at three o'clock; you / already change the filter; pump / still leak; nobody / use it."
modelAnswer: The pump stopped at three o'clock. I have already changed the filter, but the pump is still leaking, so nobody should use it.
expectedFacts:
  - - stopped at three
    - stopped at 3
    - stopped working at three
    - broke down at three
    - stopped the pump at three
    - pump stopped
  - - changed the filter
    - replaced the filter
    - changed its filter
    - filter has been changed
    - filter was changed
    - filter has been replaced
    - put in a new filter
  - - still leaking
    - still leaks
    - still has a leak
    - still a leak
    - continues to leak
    - keeps leaking
  - - nobody should use
    - nobody must use
    - nobody can use
    - no one should use
    - no one must use
    - no one can use
    - do not use
    - must not use
    - must not be used
    - should not be used
    - out of service
