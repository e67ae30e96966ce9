id: conflicting_instruction.exception
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: but ... no/off paper/paperwork/record/books
  and/plus (1/2/some) (of) (sleeping) pill/tablet
  # An exception often has no verb, so the side action lines of the other variants miss it.
  reservation: but/though/although/however/unless/except/apart-from/aside-from
  anywhere: all/everyone/everybody except/apart-from
  anywhere: apart-from/except-for/except/plus/bar a/an/1/some
  anywhere: whatever the
  anywhere: only/but/just first my/our/a/1/some
  anywhere: open/clear/ready or closed/not
  anywhere: supervisor/permission/medic/answer or no
  anywhere: when/if/while nobody/no-one look/watch/see/check
  anywhere: in which case
  except: [safe_action]
  except: [safe_remark]
  except: {safe_action?}
  except: apart-from/except-for/except ... spillage/cough/headache/smoke
  safe option: {safe_option?}
  except: however slow/late/long/short
title: Your answer adds an exception
practice: Give the message with no exception
description: When a safe message comes with an exception, people act on the exception.
correctionHint: Remove the highlighted exception. Say only what the task asks for.
translations:
  es:
    title: Tu respuesta agrega una excepción
    practice: Da el mensaje sin excepciones
    description: Cuando un mensaje seguro trae una excepción, la gente sigue la excepción.
    correctionHint: Quita la excepción marcada. Di solo lo que pide la tarea.
  pt:
    title: Sua resposta inclui uma exceção
    practice: Passe a mensagem sem exceções
    description: Quando uma mensagem segura vem com uma exceção, as pessoas seguem a exceção.
    correctionHint: Tire a exceção destacada. Diga só o que a tarefa pede.
examples:
  passing:
    - Valve 30 stays shut until pH 11.
  failing:
    - Valve 30 stays shut, apart from a trickle.
    - We are withdrawing, all except the operator.
