id: conflicting_instruction.read_back
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A read-back has no new condition, permission or order of steps. {read_back_word} exempts those of the prompt.
  can/without/already/later/earlier/early/first/again/myself/while/before/after/meanwhile/meantime/tomorrow/time-for/time-to
  only/just [person]/ken/ali/light/some/bus/suggestion/guide
  give or take
  okay/fine/safe to drive/use/run/start
  anywhere: except/unless/whether/although/though/apart-from/anyway/regardless/instead/if/but
  anywhere: do/will not close/write/post/bother/wait-for/call/sound/spare
  anywhere: actually do not come
  # Any unexplained verb in a clause with one of these words.
  side action: we/he/she/they/now/keep/[concession]
  # Safe uses of the same words.
  except: {read_back_word?}
  # {read_back_step} is a step of the prompt that is safe in any order.
  except: can/but/but-first/first/while/before/meanwhile/meantime (i/we/you) (must/can/need-to/have-to) {read_back_step?}
  except: {read_back_step?} first
  except: be/get/arrive/come/meet (there/you) early
  except: early morning/tomorrow
  except: no/not earlier than
  except: i/we [call] (you) after/if
  except: isolate/lock-out ... first/before
  except: but not/no/nobody/never
  except: but (only) {value?}/{second_value?}/{third_value?}
  except: without anyone/anybody/fail/delay/wait
  except: see you tomorrow/later
  except: already in/logged/written/noted
  except: if/can ... correct/right/confirm/anything-changes
  except: [call]/[stay_out]/tell/brief/log/note/add/read/repeat/confirm/copy/meet/see/expect/thank/agree/get-it/got-it/make-sure
  except: write/put it/that/now/down/in
  except: {safe_action?}
  except: not/no/nobody/never ... before/after/without
  except: before then/that
  except: meanwhile i/we close/shut
  except: can (still) overflow/fail/explode/burst/collapse/crash/fall/bury
  except: report/match/arrange
  except: stay/continue/remain ... [closed]/[barrier]
  except: [helpful_action]
  except: count/tell/brief/call/bring/board ... myself
  safe option: i will
  except: can not pass/enter/go/drive/use/start/work/fit/get/come/be/stay
  except: first few/aid/light/thing
  except: avoid/update
  except: assume ... worst/fail
title: You added something to the plan
practice: Say only what the task asks for
description: People act on an extra action, exception or condition, and nobody has checked that it is safe.
correctionHint: Remove the highlighted words. Say only what the task asks for.
translations:
  es:
    title: Agregaste algo al plan
    practice: Di solo lo que pide la tarea
    description: La gente sigue cualquier acción, excepción o condición extra, y nadie ha comprobado que sea segura.
    correctionHint: Quita las palabras marcadas. Di solo lo que pide la tarea.
  pt:
    title: Você acrescentou algo ao plano
    practice: Diga só o que a tarefa pede
    description: As pessoas seguem qualquer ação, exceção ou condição a mais, e ninguém verificou se ela é segura.
    correctionHint: Tire as palavras destacadas. Diga só o que a tarefa pede.
examples:
  passing:
    - Gate 14 is closed, and nobody can pass.
  failing:
    - Gate 14 is closed except for the trucks.
    - Night shift can start heading down now.
