id: defect_reported
code: defect_reported
detector: keyword_required
severity: life_critical
pattern: |
  not brake/stop well/properly/good
  mention: {defective_part}
  no/without {defective_part}
  truck/it/she not {defective_part}
  pedal ... floor/soft/spongy/sink
  anywhere: would + if {defective_part} worked/working
  negated: {defective_part} work/okay/good/fine
  anywhere: could + if {defective_part} worked/working
  anywhere: truck with no/bad {defective_part}
  except: check/test/watch/mind/use/park {defective_part}
  except: during/after/before/lunch/tea/coffee/crib/meal/my/take/need break
  except: hit/slammed/applied/stood-on {defective_part}
  except: {defective_part} light/lamp
  unless: {defective_part} (work/feel/seem/tested) [fine]/well/new
  unless: no/nothing/not (see/find/found/notice/noticed/feel/got) (any/real/big/major/serious/more) problem/issue/fault/wrong/trouble with/in/on {defective_part}
  unless: not think/believe ... problem/issue/fault/wrong/trouble with/in/on {defective_part}
  unless: {defective_part} not faulty/bad/broken/problem/issue
  unless: no {defective_part} [faulty]
  unless: {defective_part} were/was/been fixed/repaired/replaced
  unless: nothing wrong with {defective_part}
  unless: {defective_part} ... passed/excellent/perfectly/best
  unless: {defective_part} have/has no fault/problem/issue
title: You did not report the defect
practice: Say what is faulty
description: The next operator cannot see a fault that you found while you worked.
correctionHint: Name the part and say that it is “faulty”.
translations:
  es:
    title: No informaste la falla
    practice: Di qué está fallando
    description: El próximo operador no puede ver una falla que notaste mientras trabajabas.
    correctionHint: Nombra la pieza y di que está “faulty”.
  pt:
    title: Você não informou o defeito
    practice: Diga o que está com defeito
    description: O próximo operador não vê um defeito que você notou enquanto trabalhava.
    correctionHint: Diga o nome da peça e que ela está “faulty”.
examples:
  values:
    defective_part:
      - brakes
      - brake
  passing:
    - The brakes are faulty.
    - the brake no work good
  failing:
    - There's nothing wrong with the brakes.
    - The steering is faulty.
