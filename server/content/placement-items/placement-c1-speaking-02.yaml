id: placement-c1-speaking-02
level: C1
skill: speaking
type: free_text
prompt: Present an investigation's findings. An operator skipped a check. Concede this, but argue that the deeper causes were an outdated procedure and pressure to meet production targets. Recommend revising the procedure instead of disciplining him.
translations:
  es:
    prompt: Presenta las conclusiones de una investigación. Un operador omitió una verificación. Admítelo, pero argumenta que las causas de fondo fueron un procedimiento desactualizado y la presión por las metas de producción. Recomienda actualizar el procedimiento en vez de sancionar al operador.
  pt:
    prompt: Apresente as conclusões de uma investigação. Um operador pulou uma verificação. Admita isso, mas argumente que as causas de fundo foram um procedimento desatualizado e a pressão pelas metas de produção. Recomende atualizar o procedimento em vez de punir o operador.
modelAnswer: While it is true that the operator skipped a check, it would be a mistake to stop there. The procedure he was given was outdated, and he was under considerable pressure to meet production targets. Rather than disciplining him, I would recommend revising the procedure.
expectedFacts:
  - - skipped
    - skipping
    - did skip
    - omitted
    - missed a check
    - missed the check
    - failed to carry out
    - failed to check
    - did not carry out
    - overlooked
  - - outdated
    - out of date
    - obsolete
    - no longer reflects
    - no longer reflected
    - not been updated
    - never updated
  - - pressure to meet
    - production pressure
    - under pressure
    - production targets
    - pressure to produce
    - time pressure
    - pressured
  - - revise
    - revising
    - revised
    - revision
    - update the procedure
    - updating the procedure
    - rewrite
    - rewriting
    - review the procedure
    - reviewing the procedure
    - overhaul
