id: vocab-lockout-tagout
process: lockout_tagout
settings:
  - open_pit
  - underground
  - plant
level: A2
title: Lockout/tagout
translations:
  es:
    title: Bloqueo y etiquetado
  pt:
    title: Bloqueio e etiquetagem
items:
  - id: vocab-lockout-tagout.isolate
    term: isolate
    definition: To separate a machine from all its energy. A stop button does not do this.
    translations:
      es:
        definition: Separar una máquina de toda su energía. Un botón de parada no hace esto.
      pt:
        definition: Separar uma máquina de toda a sua energia. Um botão de parada não faz isso.
    example: We must isolate the pump before we open it.
    safetyCritical: true
    equivalents:
      es:
        - aislar
      pt:
        - isolar
  - id: vocab-lockout-tagout.lock-out
    term: lock out
    definition: To fix a switch or valve in the safe position with a padlock. Do not say "block".
    translations:
      es:
        definition: Fijar un interruptor o una válvula en posición segura con un candado. No digas "block".
      pt:
        definition: Prender uma chave ou válvula na posição segura com um cadeado. Não diga "block".
    example: Lock out the conveyor before you clean under it.
    safetyCritical: true
    equivalents:
      es:
        - bloquear
      pt:
        - bloquear
    regionalVariants:
      - region: AU
        term: isolate and lock
      - region: UK
        term: lock off
  - id: vocab-lockout-tagout.personal-lock
    term: personal lock
    definition: Your own padlock. Only you have the key, and only you take it off.
    translations:
      es:
        definition: Tu propio candado. Solo tú tienes la llave y solo tú lo retiras.
      pt:
        definition: O seu próprio cadeado. Só você tem a chave e só você o retira.
    example: That is Ana's personal lock, so I cannot remove it.
    safetyCritical: true
    equivalents:
      es:
        - candado personal
        - candado de bloqueo
      pt:
        - cadeado individual
        - cadeado de bloqueio
  - id: vocab-lockout-tagout.danger-tag
    term: danger tag
    definition: A card with your name that tells people not to start a machine.
    translations:
      es:
        definition: Una tarjeta con tu nombre que avisa que no se debe arrancar una máquina.
      pt:
        definition: Um cartão com o seu nome que avisa para não ligar uma máquina.
    example: Write your name and the date on the danger tag.
    safetyCritical: true
    equivalents:
      es:
        - tarjeta de bloqueo
        - tarjeta de peligro
      pt:
        - etiqueta de bloqueio
        - cartão de bloqueio
    regionalVariants:
      - region: US
        term: lockout tag
  - id: vocab-lockout-tagout.isolator
    term: isolator
    definition: The main switch that cuts the power to a machine. Your lock goes on it.
    translations:
      es:
        definition: El interruptor principal que corta la energía de una máquina. Ahí va tu candado.
      pt:
        definition: A chave principal que corta a energia de uma máquina. O seu cadeado vai nela.
    example: My lock and tag are on the isolator.
    safetyCritical: true
    equivalents:
      es:
        - seccionador
        - desconectador
        - cortacorriente
      pt:
        - chave seccionadora
        - chave geral
    regionalVariants:
      - region: US
        term: disconnect
      - region: CA
        term: disconnect
  - id: vocab-lockout-tagout.try-start
    term: try-start
    definition: 'A test after locking: with everyone clear, you press the button and nothing must move.'
    translations:
      es:
        definition: 'Una prueba tras bloquear: con todos lejos, pulsas el botón y nada debe moverse.'
      pt:
        definition: 'Um teste após o bloqueio: com todos afastados, você aperta o botão e nada deve se mover.'
    example: I did a try-start and the motor did not turn.
    safetyCritical: true
    equivalents:
      es:
        - prueba de arranque
        - prueba de partida
      pt:
        - teste de partida
        - teste de efetividade
    regionalVariants:
      - region: US
        term: tryout
  - id: vocab-lockout-tagout.stored-energy
    term: stored energy
    definition: Power that stays in a machine after you turn it off, as in a spring.
    translations:
      es:
        definition: La fuerza que queda en una máquina después de apagarla, como en un resorte.
      pt:
        definition: A força que fica em uma máquina depois de desligada, como em uma mola.
    example: The bucket is up, so there is still stored energy.
    safetyCritical: true
    equivalents:
      es:
        - energía residual
        - energía almacenada
      pt:
        - energia residual
        - energia armazenada
  - id: vocab-lockout-tagout.zero-energy
    term: zero energy
    definition: No electricity, pressure or other force is left in the machine.
    translations:
      es:
        definition: No queda electricidad, presión ni otra fuerza en la máquina.
      pt:
        definition: Não resta eletricidade, pressão nem outra força na máquina.
    example: We have tested for zero energy, and we can begin.
    safetyCritical: true
    equivalents:
      es:
        - energía cero
      pt:
        - energia zero
  - id: vocab-lockout-tagout.shut-down
    term: shut down
    definition: To stop a machine in the normal way. Someone can still start it again.
    translations:
      es:
        definition: Detener una máquina de forma normal. Alguien aún puede arrancarla.
      pt:
        definition: Parar uma máquina do modo normal. Alguém ainda pode ligá-la.
    example: First shut down the crusher, then isolate it.
    safetyCritical: true
    equivalents:
      es:
        - detener
        - parar
        - apagar
      pt:
        - desligar
        - parar
  - id: vocab-lockout-tagout.live
    term: live
    definition: With electricity in it now.
    translations:
      es:
        definition: Que tiene electricidad en este momento.
      pt:
        definition: Que está com eletricidade neste momento.
    example: Do not touch that cable. It is still live.
    safetyCritical: true
    equivalents:
      es:
        - energizado
        - con tensión
      pt:
        - energizado
        - com tensão
    regionalVariants:
      - region: US
        term: energized
  - id: vocab-lockout-tagout.pressure
    term: pressure
    definition: The force of air, oil or water inside a hose or tank.
    translations:
      es:
        definition: La fuerza del aire, aceite o agua dentro de una manguera o un tanque.
      pt:
        definition: A força do ar, óleo ou água dentro de uma mangueira ou um tanque.
    example: Wait! There is still pressure in that hose.
    safetyCritical: true
    equivalents:
      es:
        - presión
      pt:
        - pressão
  - id: vocab-lockout-tagout.release
    term: release
    definition: To let air, oil or force out of a machine safely.
    translations:
      es:
        definition: Dejar salir aire, aceite o fuerza de una máquina de forma segura.
      pt:
        definition: Deixar sair ar, óleo ou força de uma máquina com segurança.
    example: Open this valve slowly to release the air.
    safetyCritical: true
    equivalents:
      es:
        - liberar
        - purgar
        - despresurizar
      pt:
        - aliviar
        - liberar
        - despressurizar
  - id: vocab-lockout-tagout.gauge
    term: gauge
    definition: An instrument like a small clock that shows a pressure or a level.
    translations:
      es:
        definition: Un instrumento parecido a un reloj que muestra una presión o un nivel.
      pt:
        definition: Um instrumento parecido com um relógio que mostra uma pressão ou um nível.
    example: The gauge shows zero now.
    safetyCritical: true
    equivalents:
      es:
        - manómetro
        - indicador
      pt:
        - manômetro
        - medidor
  - id: vocab-lockout-tagout.chock
    term: chock
    definition: A block that you put against a wheel so that it cannot roll.
    translations:
      es:
        definition: Un bloque que pones contra una rueda para que no ruede.
      pt:
        definition: Um bloco que você põe contra uma roda para ela não rolar.
    example: Put a chock on each side of the wheel.
    safetyCritical: true
    equivalents:
      es:
        - cuña
        - taco
        - calza
      pt:
        - calço
  - id: vocab-lockout-tagout.restart
    term: restart
    definition: To turn a machine on again after it has stopped.
    translations:
      es:
        definition: Volver a poner en marcha una máquina detenida.
      pt:
        definition: Ligar de novo uma máquina parada.
    example: Check that everyone is clear before you restart the belt.
    safetyCritical: true
    equivalents:
      es:
        - volver a arrancar
        - poner en servicio
      pt:
        - religar
        - dar nova partida
