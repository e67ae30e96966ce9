id: vocab-conveyors
process: conveyors
settings:
  - plant
  - underground
level: A2
title: Conveyors
translations:
  es:
    title: Correas y fajas
  pt:
    title: Correias
items:
  - id: vocab-conveyors.conveyor
    term: conveyor
    definition: A long machine that carries rock on a moving rubber band.
    translations:
      es:
        definition: Una máquina larga que lleva roca sobre una banda de goma en movimiento.
      pt:
        definition: Uma máquina longa que leva rocha sobre uma faixa de borracha em movimento.
    example: Conveyor 5 takes the ore to the mill.
    safetyCritical: false
    equivalents:
      es:
        - correa transportadora
        - faja transportadora
        - banda transportadora
      pt:
        - correia transportadora
        - transportador
  - id: vocab-conveyors.idler
    term: idler
    definition: One of the small rollers that hold up the belt.
    translations:
      es:
        definition: Uno de los rodillos pequeños que sostienen la correa.
      pt:
        definition: Um dos rolos pequenos que sustentam a correia.
    example: This idler is hot and it is not turning.
    safetyCritical: false
    equivalents:
      es:
        - polín
        - rodillo
      pt:
        - rolete
        - rolo
  - id: vocab-conveyors.head-pulley
    term: head pulley
    definition: The big drum at the end where the rock leaves the belt.
    translations:
      es:
        definition: El tambor grande del extremo donde la roca sale de la correa.
      pt:
        definition: O tambor grande da ponta onde a rocha sai da correia.
    example: The motor is next to the head pulley.
    safetyCritical: false
    equivalents:
      es:
        - polea de cabeza
      pt:
        - tambor de cabeça
        - tambor de descarga
    regionalVariants:
      - region: UK
        term: head drum
  - id: vocab-conveyors.tail-pulley
    term: tail pulley
    definition: The big drum at the end where the rock comes onto the belt.
    translations:
      es:
        definition: El tambor grande del extremo donde la roca llega a la correa.
      pt:
        definition: O tambor grande da ponta onde a rocha chega à correia.
    example: There is a lot of mud around the tail pulley.
    safetyCritical: false
    equivalents:
      es:
        - polea de cola
      pt:
        - tambor de retorno
        - tambor de cauda
    regionalVariants:
      - region: UK
        term: tail drum
  - id: vocab-conveyors.pull-cord
    term: pull cord
    definition: A wire along the belt that stops it in an emergency. It does not isolate it.
    translations:
      es:
        definition: Un cable junto a la correa que la detiene en una emergencia. No la aísla.
      pt:
        definition: Um cabo ao longo da correia que a para em uma emergência. Não a isola.
    example: If someone falls on the belt, use the pull cord.
    safetyCritical: true
    equivalents:
      es:
        - piola de emergencia
        - cordón de parada
        - pull cord
      pt:
        - cabo de emergência
        - chave de emergência
    regionalVariants:
      - region: AU
        term: lanyard
      - region: UK
        term: pull wire
  - id: vocab-conveyors.emergency-stop
    term: emergency stop
    definition: A big red button that turns a machine off at once. It is not a lockout.
    translations:
      es:
        definition: Un botón rojo grande que detiene una máquina al instante. No es un bloqueo.
      pt:
        definition: Um botão vermelho grande que para uma máquina na hora. Não é um bloqueio.
    example: I saw smoke and pressed the emergency stop.
    safetyCritical: true
    equivalents:
      es:
        - parada de emergencia
        - paro de emergencia
      pt:
        - botoeira de emergência
        - parada de emergência
  - id: vocab-conveyors.guard
    term: guard
    definition: A metal cover that keeps people away from moving parts.
    translations:
      es:
        definition: Una cubierta de metal que separa a las personas de las partes móviles.
      pt:
        definition: Uma cobertura de metal que afasta as pessoas das partes móveis.
    example: Put the guard back before you remove your lock.
    safetyCritical: true
    equivalents:
      es:
        - guarda
        - protección
      pt:
        - proteção
        - grade de proteção
  - id: vocab-conveyors.nip-point
    term: nip point
    definition: A place where a belt meets a roller and can pull your hand in.
    translations:
      es:
        definition: Un lugar donde la correa toca un rodillo y puede atraparte la mano.
      pt:
        definition: Um lugar onde a correia encontra um rolo e pode puxar a sua mão.
    example: Keep your hands and tools away from the nip point.
    safetyCritical: true
    equivalents:
      es:
        - punto de atrapamiento
      pt:
        - ponto de agarramento
        - ponto de prensamento
    regionalVariants:
      - region: US
        term: pinch point
      - region: CA
        term: pinch point
  - id: vocab-conveyors.chute
    term: chute
    definition: A steel box or slide that rock falls through to the next machine.
    translations:
      es:
        definition: Una caja o canal de acero por donde cae la roca a la siguiente máquina.
      pt:
        definition: Uma caixa ou calha de aço por onde a rocha cai para a próxima máquina.
    example: Wet ore often sticks in this chute.
    safetyCritical: false
    equivalents:
      es:
        - chute
        - chute de traspaso
      pt:
        - chute
        - calha de transferência
  - id: vocab-conveyors.spillage
    term: spillage
    definition: Rock that has fallen off a belt or a truck.
    translations:
      es:
        definition: Roca que se ha caído de una correa o un camión.
      pt:
        definition: Rocha que caiu de uma correia ou de um caminhão.
    example: We locked out the belt and cleaned up the spillage.
    safetyCritical: false
    equivalents:
      es:
        - derrame
      pt:
        - derramamento
        - material fugitivo
  - id: vocab-conveyors.jammed
    term: jammed
    definition: Not able to move because something is stuck. It can move again suddenly.
    translations:
      es:
        definition: Que no se mueve porque algo se trabó. Puede moverse de repente.
      pt:
        definition: Que não se move porque algo ficou preso. Pode se mover de repente.
    example: The belt is jammed. Isolate it before you touch anything.
    safetyCritical: true
    equivalents:
      es:
        - atascado
        - atollado
        - atorado
      pt:
        - travado
        - emperrado
  - id: vocab-conveyors.scraper
    term: scraper
    definition: A blade that cleans mud off the belt.
    translations:
      es:
        definition: Una hoja que limpia el barro de la correa.
      pt:
        definition: Uma lâmina que tira a lama da correia.
    example: The belt is dirty because the scraper is old.
    safetyCritical: false
    equivalents:
      es:
        - raspador
        - limpiador
      pt:
        - raspador
    regionalVariants:
      - region: US
        term: belt cleaner
  - id: vocab-conveyors.splice
    term: splice
    definition: The place where two ends of a belt are joined.
    translations:
      es:
        definition: El lugar donde se unen dos extremos de una correa.
      pt:
        definition: O lugar onde duas pontas de uma correia são unidas.
    example: The splice is starting to open on one side.
    safetyCritical: false
    equivalents:
      es:
        - empalme
      pt:
        - emenda
    regionalVariants:
      - region: UK
        term: joint
  - id: vocab-conveyors.walkway
    term: walkway
    definition: A path for people on foot, next to or above a machine.
    translations:
      es:
        definition: Un paso para peatones, al lado o por encima de una máquina.
      pt:
        definition: Um caminho para pedestres, ao lado ou por cima de uma máquina.
    example: Use the walkway to cross the conveyor.
    safetyCritical: false
    equivalents:
      es:
        - pasarela
        - pasillo
      pt:
        - passarela
        - passadiço
    regionalVariants:
      - region: US
        term: catwalk
  - id: vocab-conveyors.start-up-warning
    term: start-up warning
    definition: A horn or bell that sounds before a machine begins to move.
    translations:
      es:
        definition: Una bocina o un timbre que suena antes de que una máquina se mueva.
      pt:
        definition: Uma buzina ou campainha que toca antes de uma máquina se mover.
    example: Step back when you hear the start-up warning.
    safetyCritical: true
    equivalents:
      es:
        - alarma de partida
        - sirena de arranque
      pt:
        - sirene de partida
        - alarme de partida
    regionalVariants:
      - region: AU
        term: pre-start alarm
