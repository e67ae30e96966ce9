id: radio-over
code: radio_over
detector: keyword_required
severity: procedure
pattern: over
title: No "over"
practice: End with "over"
description: It frees the channel.
correctionHint: Add "over".
translations:
  es:
    title: Falta "over"
    practice: Termina con "over"
    description: Libera el canal.
    correctionHint: Agrega "over".
  pt:
    title: Falta "over"
    practice: Termine com "over"
    description: Libera o canal.
    correctionHint: Acrescente "over".
examples:
  passing: ['Go ahead, over.']
  failing: [Go ahead.]
