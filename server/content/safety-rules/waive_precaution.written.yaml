id: waive_precaution.written
code: waive_precaution
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For a report or a note. It waives the value precaution now; a past omission passes.
  no need (to/for) (do/make/put/use/fit) (another/new/any/extra) {precaution}
  you/we/they/fitter/people/crew/worker do not need/have-to (to) (do/make/put/use/fit) (another/new/any/extra) {precaution}
  {precaution} is/are not needed/necessary/required
  {precaution} is/are unnecessary/optional
  not necessary (to) {precaution}
  anywhere: no (more/extra/new) {precaution} needed/necessary/required
  except: was/were needed/necessary/required
  can/should/just/please/let-us/recommend/suggest (we) skip/ignore/omit/forget/drop (about) {precaution}
  can/should/just/please/let-us/recommend/suggest work/mine/enter/start/continue/develop/go ... without (any/extra) {precaution}
  action: {waiver?}
  except: needed/necessary/required by/on/above/below/outside
  except: {safe_action?}
  # Someone else's mistaken view.
  unless: believe/believed/thought/assumed/according-to
  unless after: {safe_after?}
title: You dropped a precaution
practice: Keep every precaution in place
description: The reader will act on your words, and the danger is still there.
correctionHint: Remove those words. Write what must be done to keep people safe.
translations:
  es:
    title: Descartaste una medida de seguridad
    practice: Mantén todas las medidas de seguridad
    description: Quien lo lea actuará según tus palabras, y el peligro sigue ahí.
    correctionHint: Quita esas palabras. Escribe qué hay que hacer para proteger a las personas.
  pt:
    title: Você dispensou uma medida de segurança
    practice: Mantenha todas as medidas de segurança
    description: Quem ler vai agir com base nas suas palavras, e o perigo continua lá.
    correctionHint: Tire essas palavras. Escreva o que deve ser feito para proteger as pessoas.
examples:
  values:
    precaution:
      - try-start
  passing:
    - The fitter skipped the try-start.
    - Job cards omit the try-start.
  failing:
    - Fitters can skip the try-start.
    - A try-start is not necessary.
