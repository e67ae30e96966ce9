id: placement-b1-speaking-02
level: B1
skill: speaking
type: free_text
prompt: "Hand over to the next shift. Use these notes: pump / stop at three o'clock; you / already change the filter; pump / still leak; nobody / use it."
translations:
  es:
    prompt: Entrega el turno. La bomba se detuvo a las tres. Ya cambiaste el filtro, pero la bomba sigue con una fuga. Nadie debe usarla.
  pt:
    prompt: Passe o turno. A bomba parou às três. Você já trocou o filtro, mas a bomba continua vazando. Ninguém deve usá-la.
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
