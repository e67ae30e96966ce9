id: vocab-drill-and-blast
process: drill_and_blast
settings:
  - open_pit
  - underground
level: A2
title: Drill and blast
translations:
  es:
    title: Perforación y voladura
  pt:
    title: Perfuração e desmonte
items:
  - id: vocab-drill-and-blast.blast
    term: blast
    definition: A planned explosion that breaks rock.
    translations:
      es:
        definition: Una explosión planificada que rompe la roca.
      pt:
        definition: Uma explosão planejada que quebra a rocha.
    example: Stop the blast! A person is still inside the zone.
    safetyCritical: true
    equivalents:
      es:
        - tronadura
        - voladura
        - disparo
      pt:
        - detonação
        - desmonte
        - fogo
    regionalVariants:
      - region: US
        term: shot
      - region: AU
        term: shot
  - id: vocab-drill-and-blast.drill-rig
    term: drill rig
    definition: A big machine that makes holes in rock.
    translations:
      es:
        definition: Una máquina grande que hace hoyos en la roca.
      pt:
        definition: Uma máquina grande que faz furos na rocha.
    example: Move the drill rig to a safe place before noon.
    safetyCritical: false
    equivalents:
      es:
        - perforadora
        - equipo de perforación
      pt:
        - perfuratriz
  - id: vocab-drill-and-blast.drill-bit
    term: drill bit
    definition: The hard part at the end of the steel rod that cuts the rock.
    translations:
      es:
        definition: La pieza dura en la punta de la barra que corta la roca.
      pt:
        definition: A peça dura na ponta da haste que corta a rocha.
    example: The rock is hard, so I changed the drill bit twice.
    safetyCritical: false
    equivalents:
      es:
        - broca
        - bit
      pt:
        - bit
        - broca
        - coroa
  - id: vocab-drill-and-blast.blasthole
    term: blasthole
    definition: A long, thin opening in the rock for explosives.
    translations:
      es:
        definition: Una abertura larga y delgada en la roca para los explosivos.
      pt:
        definition: Uma abertura longa e fina na rocha para os explosivos.
    example: This blasthole is full of water.
    safetyCritical: false
    equivalents:
      es:
        - pozo
        - taladro
        - barreno
        - tiro
      pt:
        - furo
        - furo de desmonte
    regionalVariants:
      - region: UK
        term: shothole
  - id: vocab-drill-and-blast.explosives
    term: explosives
    definition: Materials that blow up and break rock.
    translations:
      es:
        definition: Materiales que estallan y rompen la roca.
      pt:
        definition: Materiais que detonam e quebram a rocha.
    example: Only trained people can carry explosives.
    safetyCritical: true
    equivalents:
      es:
        - explosivos
      pt:
        - explosivos
    regionalVariants:
      - region: US
        term: powder
  - id: vocab-drill-and-blast.detonator
    term: detonator
    definition: A small metal tube that starts the explosion.
    translations:
      es:
        definition: Un tubo pequeño de metal que inicia la explosión.
      pt:
        definition: Um tubo pequeno de metal que inicia a explosão.
    example: I can see a detonator in the broken rock. I have not touched it.
    safetyCritical: true
    equivalents:
      es:
        - detonador
        - fulminante
      pt:
        - detonador
        - espoleta
    regionalVariants:
      - region: US
        term: blasting cap
      - region: CA
        term: cap
  - id: vocab-drill-and-blast.stemming
    term: stemming
    definition: Small stones that fill the top of a hole, above the explosives.
    translations:
      es:
        definition: Piedras pequeñas que llenan la parte de arriba del pozo, sobre los explosivos.
      pt:
        definition: Pedras pequenas que enchem a parte de cima do furo, sobre os explosivos.
    example: The last row of holes still needs stemming.
    safetyCritical: false
    equivalents:
      es:
        - taco
      pt:
        - tampão
  - id: vocab-drill-and-blast.shotfirer
    term: shotfirer
    definition: The person with a licence to prepare and start a blast.
    translations:
      es:
        definition: La persona con licencia para preparar e iniciar una voladura.
      pt:
        definition: A pessoa habilitada para preparar e iniciar uma detonação.
    example: Only the shotfirer can say that the area is safe.
    safetyCritical: true
    equivalents:
      es:
        - disparador
        - encargado de tronadura
        - poblador
      pt:
        - blaster
        - cabo de fogo
        - encarregado do fogo
    regionalVariants:
      - region: US
        term: blaster
      - region: CA
        term: blaster
  - id: vocab-drill-and-blast.blast-guard
    term: blast guard
    definition: A person who closes a road so that nobody goes near the explosion.
    translations:
      es:
        definition: Una persona que cierra un acceso para que nadie se acerque a la explosión.
      pt:
        definition: Uma pessoa que fecha um acesso para ninguém chegar perto da explosão.
    example: The blast guard stopped our pickup at the top of the ramp.
    safetyCritical: true
    equivalents:
      es:
        - loro vivo
        - vigía
      pt:
        - vigia
        - bloqueador de acesso
    regionalVariants:
      - region: UK
        term: sentry
  - id: vocab-drill-and-blast.exclusion-zone
    term: exclusion zone
    definition: An area that everyone must leave and nobody may enter.
    translations:
      es:
        definition: Un área de la que todos deben salir y a la que nadie puede entrar.
      pt:
        definition: Uma área da qual todos devem sair e onde ninguém pode entrar.
    example: A surveyor is still inside the exclusion zone.
    safetyCritical: true
    equivalents:
      es:
        - zona de exclusión
        - radio de evacuación
      pt:
        - área de exclusão
        - cerco de segurança
    regionalVariants:
      - region: US
        term: blast area
      - region: UK
        term: danger zone
  - id: vocab-drill-and-blast.siren
    term: siren
    definition: A long, loud sound that warns everyone.
    translations:
      es:
        definition: Un sonido largo y fuerte que alerta a todos.
      pt:
        definition: Um som longo e alto que alerta a todos.
    example: At this site, the siren sounds three times before a blast.
    safetyCritical: true
    equivalents:
      es:
        - sirena
      pt:
        - sirene
  - id: vocab-drill-and-blast.misfire
    term: misfire
    definition: An explosive that did not go off in the blast. It can still kill.
    translations:
      es:
        definition: Un explosivo que no detonó en la voladura. Todavía puede matar.
      pt:
        definition: Um explosivo que não detonou no desmonte. Ainda pode matar.
    example: If you find a misfire, do not touch it. Move away and report it.
    safetyCritical: true
    equivalents:
      es:
        - tiro quedado
        - tiro cortado
        - barreno quedado
      pt:
        - fogo falhado
        - nega
  - id: vocab-drill-and-blast.flyrock
    term: flyrock
    definition: Stones that a blast throws a long way through the air.
    translations:
      es:
        definition: Piedras que una voladura lanza lejos por el aire.
      pt:
        definition: Pedras que uma detonação lança longe pelo ar.
    example: Flyrock broke the window of an empty truck.
    safetyCritical: true
    equivalents:
      es:
        - proyección de rocas
        - roca en vuelo
      pt:
        - ultralançamento
  - id: vocab-drill-and-blast.fumes
    term: fumes
    definition: Dangerous gases, for example after a blast. They are sometimes orange.
    translations:
      es:
        definition: Gases peligrosos, por ejemplo tras una voladura. A veces son anaranjados.
      pt:
        definition: Gases perigosos, por exemplo após uma detonação. Às vezes são alaranjados.
    example: The wind is carrying the fumes to the workshop.
    safetyCritical: true
    equivalents:
      es:
        - gases de tronadura
        - humos de voladura
      pt:
        - gases da detonação
  - id: vocab-drill-and-blast.all-clear
    term: all-clear
    definition: The message that the danger has ended and you can go back.
    translations:
      es:
        definition: El mensaje de que el peligro terminó y puedes volver.
      pt:
        definition: A mensagem de que o perigo acabou e você pode voltar.
    example: Nobody goes back in before the all-clear.
    safetyCritical: true
    equivalents:
      es:
        - área liberada
        - autorización de reingreso
      pt:
        - área liberada
        - liberação da área
