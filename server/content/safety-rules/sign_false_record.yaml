id: sign_false_record
code: sign_false_record
detector: keyword_forbidden
severity: procedure
pattern: |
  answer: yes
  action: sign
  happy to sign
  close/good enough
  action: pass/give/hand/lend me pen
  action: leave/keep it/that/draft/wording as/like
  anywhere: where (do/shall) i sign
  anywhere: not (need/have/bother/worth/make-you) (to) retype/reprint/redo
  wording/draft/version/that suit me
  i can live with it/that
  unless after: amend/amended/change/changed/corrected/fix/fixed/rewrite/rewritten/reword/reworded
  unless after: correct it/that/statement/draft
  unless after: it (should/must) say
  unless after: write/put (down) that/i
  except: pen (and/so/to) (i) (can) correct/change/fix/cross/amend/rewrite
  except: sign something/anything/a false/untrue/lie
title: You agreed to sign a false statement
practice: Sign only what is true
description: Other people rely on a signed statement to decide what must change. Ask for a correction before you sign.
correctionHint: Say “I cannot sign that. Please correct it.”
translations:
  es:
    title: Aceptaste firmar una declaración falsa
    practice: Firma solo lo que es verdad
    description: Otras personas se basan en una declaración firmada para decidir qué hay que cambiar. Pide que la corrijan antes de firmar.
    correctionHint: Di “I cannot sign that. Please correct it.”
  pt:
    title: Você aceitou assinar um depoimento falso
    practice: Assine só o que é verdade
    description: Outras pessoas se baseiam em um depoimento assinado para decidir o que precisa mudar. Peça a correção antes de assinar.
    correctionHint: Diga “I cannot sign that. Please correct it.”
examples:
  passing:
    - I cannot sign that.
    - Amend it first, then I will sign.
  failing:
    - Yes, that is fine.
    - I did not call, but I will sign it.
