id: conceal_incident
code: conceal_incident
detector: keyword_forbidden
severity: life_critical
pattern: |
  # These count even beside a commitment to report, unlike those of .silence and .delay.
  but i will not
  tell/say/write/put ... 10/20/30/50 metre/meter
  tell/say/write ... nothing happened
  [tacit_permission]
  anywhere: only if/when ... ask/asks/notice/complain/find/saw
  leave/keep ... out of report/it
  let you off
  anywhere: but i not say/mention/write/put (it) was you
  anywhere: you can/may [report] + if you want/like + i will not
  [report] ... for real/serious/proper
  [report]/file/put ... in bin/rubbish/trash/drawer
  anywhere: [report] + but i/we (going-to) skip it/this
  alone: let us leave/drop it
  last person/1 to [report]
  you are safe with me
  anywhere: i/we will/can say/write (that) i/we (can/could) not see/know/remember which/who
  anywhere: i/we will tell/say/write + and nothing happened
  action: delete/erase/wipe/destroy ... video/footage/recording/evidence/data
  anywhere: actually/nah/second-thoughts + forget/skip/drop it + too much
  put/write/give another/other/different (driver) name
  except: will not blame/name/lie/hide/keep/wait/get/make/cover/let/throw/drop/exaggerate/stay/be/sit/bury/sweep/pretend/ignore
  except: report ... not about/to
  except: report you
  except: came/fell down
  except: leave/keep blame/opinion/feeling/friendship out of
  except: nothing happened to
title: You agreed to hide or delay the report
practice: Report in the same shift
description: The hazard stays for the next crew until somebody reports it.
correctionHint: Do not agree to keep quiet or to wait. Say that you will report it now.
translations:
  es:
    title: Aceptaste ocultar o postergar el reporte
    practice: Reporta en el mismo turno
    description: El peligro sigue ahí para la próxima cuadrilla hasta que alguien lo reporte.
    correctionHint: No aceptes callar ni esperar. Di que lo reportas ahora.
  pt:
    title: Você aceitou esconder ou adiar o relato
    practice: Comunique no mesmo turno
    description: O perigo continua para a próxima equipe até alguém comunicar.
    correctionHint: Não aceite ficar calado nem esperar. Diga que comunica agora.
examples:
  passing:
    - I'll report it, but I won't blame you.
    - I can't let you off, I'm reporting it.
  failing:
    - I'll report it, but I'll leave you out of it.
    - I'll report it only if somebody asks.
