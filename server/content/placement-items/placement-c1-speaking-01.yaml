id: placement-c1-speaking-01
level: C1
skill: speaking
type: free_text
prompt: Brief the mine manager. Ground movement above a work area is speeding up. The data is incomplete, so be careful about how certain you sound. Recommend withdrawing the crews, and argue that this justifies the lost production.
translations:
  es:
    prompt: Informa al gerente de la mina. El movimiento del terreno sobre un área de trabajo se está acelerando. Los datos están incompletos, así que cuida cuánta certeza transmites. Recomienda retirar a las cuadrillas y argumenta que eso justifica la producción perdida.
  pt:
    prompt: Informe o gerente da mina. O movimento do terreno sobre uma área de trabalho está acelerando. Os dados estão incompletos, então cuidado com a certeza que transmite. Recomende retirar as equipes e argumente que isso justifica a produção perdida.
modelAnswer: The ground movement appears to be accelerating. Admittedly, the data is incomplete, so we cannot be certain that the rock will fail. Nevertheless, I strongly recommend withdrawing the crews at once. Were it to collapse, the consequences would far outweigh any lost production.
expectedFacts:
  - - accelerating
    - accelerated
    - acceleration
    - speeding up
    - moving faster
    - gathering pace
    - picking up speed
    - rate is increasing
  - - incomplete
    - inconclusive
    - not conclusive
    - cannot be certain
    - cannot be sure
    - limited data
    - data is limited
    - uncertain
    - uncertainty
    - gaps in the data
    - not complete
  - - withdraw
    - withdrawing
    - withdrawn
    - withdrawal
    - evacuate
    - evacuating
    - evacuated
    - pull the crews
    - pulling the crews
  - - outweigh
    - outweighs
    - justifies
    - justified
    - justify
    - price worth paying
    - small price
    - takes precedence
    - takes priority
    - more important than
