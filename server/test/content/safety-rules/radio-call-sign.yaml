id: radio-call-sign
code: radio_call_sign
detector: keyword_required
severity: procedure
pattern: '{call_sign}'
title: No call sign
practice: Give your call sign
description: Others must know who speaks.
correctionHint: Say who you are.
translations:
  es:
    title: Falta el indicativo
    practice: Da tu indicativo
    description: Deben saber quién habla.
    correctionHint: Di quién eres.
  pt:
    title: Falta o indicativo
    practice: Diga seu indicativo
    description: Precisam saber quem fala.
    correctionHint: Diga quem você é.
examples:
  values: { call_sign: [Truck 14] }
  passing: [This is Truck 14.]
  failing: [It is me.]
