id: vocab-complex-isolations
process: complex_isolation
settings:
  - open_pit
  - underground
  - plant
level: B2
title: Complex isolations
translations:
  es:
    title: Bloqueos complejos
  pt:
    title: Bloqueios complexos
items:
  - id: vocab-complex-isolations.group-isolation
    term: group isolation
    definition: An arrangement in which one set of locked points protects many workers, who each add their own lock.
    translations:
      es:
        definition: Un sistema en que un conjunto de puntos bloqueados protege a muchos trabajadores y cada uno pone su candado.
      pt:
        definition: Um sistema em que um conjunto de pontos bloqueados protege vários trabalhadores e cada um põe o seu cadeado.
    example: Thirty contractors are working under the group isolation on the mill.
    safetyCritical: true
    equivalents:
      es:
        - bloqueo grupal
        - bloqueo múltiple
      pt:
        - bloqueio em grupo
        - bloqueio coletivo
    regionalVariants:
      - region: US
        term: group lockout
      - region: CA
        term: group lockout
  - id: vocab-complex-isolations.lockbox
    term: lockbox
    definition: A container for the equipment keys that cannot be opened until every worker's padlock is off.
    translations:
      es:
        definition: Un contenedor para las llaves del equipo que no se abre hasta retirar el candado de cada trabajador.
      pt:
        definition: Um recipiente para as chaves do equipamento que só abre quando todos retiram os cadeados.
    example: Check the list of points, then put your lock on the lockbox.
    safetyCritical: true
    equivalents:
      es:
        - caja de bloqueo
        - canastillo de bloqueo
      pt:
        - caixa de bloqueio
  - id: vocab-complex-isolations.hasp
    term: hasp
    definition: A clamp with several holes that lets a number of people lock the same point.
    translations:
      es:
        definition: Una pinza con varios orificios que permite a varias personas bloquear el mismo punto.
      pt:
        definition: Uma garra com vários furos que permite a várias pessoas bloquear o mesmo ponto.
    example: Use the last hole for another hasp, not for your own lock.
    safetyCritical: true
    equivalents:
      es:
        - pinza de bloqueo
        - tenaza
      pt:
        - garra de bloqueio
        - multibloqueador
    regionalVariants:
      - region: AU
        term: scissor clip
  - id: vocab-complex-isolations.transfer-lock
    term: transfer lock
    definition: A padlock that keeps equipment secured between one crew leaving and the next arriving.
    translations:
      es:
        definition: Un candado que mantiene el equipo asegurado entre la salida de una cuadrilla y la llegada de otra.
      pt:
        definition: Um cadeado que mantém o equipamento bloqueado entre a saída de uma equipe e a chegada de outra.
    example: At this site, the transfer lock goes on before the last personal lock comes off.
    safetyCritical: true
    equivalents:
      es:
        - candado departamental
        - candado de traspaso
      pt:
        - cadeado de transferência
        - cadeado de área
  - id: vocab-complex-isolations.permit-holder
    term: permit holder
    definition: The person who accepts the written authority for a job and makes sure that its conditions are followed.
    translations:
      es:
        definition: La persona que recibe la autorización escrita de un trabajo y hace cumplir sus condiciones.
      pt:
        definition: A pessoa que recebe a autorização escrita de um serviço e garante que as condições sejam cumpridas.
    example: Speak to the permit holder before you change the scope of the job.
    safetyCritical: true
    equivalents:
      es:
        - responsable del permiso
        - responsable del trabajo
      pt:
        - responsável pela PT
        - executante responsável
  - id: vocab-complex-isolations.de-energise
    term: de-energise
    definition: To remove the power supply from equipment, which alone does not stop someone restoring it.
    translations:
      es:
        definition: Quitar la alimentación de un equipo, lo que por sí solo no impide que alguien la reponga.
      pt:
        definition: Retirar a alimentação de um equipamento, o que por si só não impede que alguém a religue.
    example: We will de-energise the substation at six and then lock it out.
    safetyCritical: true
    equivalents:
      es:
        - desenergizar
      pt:
        - desenergizar
    regionalVariants:
      - region: US
        term: de-energize
      - region: CA
        term: de-energize
  - id: vocab-complex-isolations.test-for-dead
    term: test for dead
    definition: To prove with an instrument, as a qualified electrician, that a circuit carries no electricity.
    translations:
      es:
        definition: Comprobar con un instrumento, como electricista calificado, que un circuito no tiene electricidad.
      pt:
        definition: Comprovar com um instrumento, como eletricista qualificado, que um circuito está sem eletricidade.
    example: A try-start is not enough for electrical work; you must also test for dead.
    safetyCritical: true
    equivalents:
      es:
        - verificar ausencia de tensión
      pt:
        - constatar ausência de tensão
    regionalVariants:
      - region: US
        term: verify absence of voltage
      - region: UK
        term: prove dead
  - id: vocab-complex-isolations.voltage
    term: voltage
    definition: The electrical force that drives current through a circuit. Do not call it "tension".
    translations:
      es:
        definition: La fuerza eléctrica que impulsa la corriente en un circuito. En inglés no digas "tension".
      pt:
        definition: A força elétrica que impulsiona a corrente em um circuito. Em inglês, não diga "tension".
    example: The capacitors can hold a dangerous voltage long after shutdown.
    safetyCritical: true
    equivalents:
      es:
        - tensión
        - voltaje
      pt:
        - tensão
        - voltagem
  - id: vocab-complex-isolations.circuit-breaker
    term: circuit breaker
    definition: A switch that cuts the current automatically on a fault. When it is open, no current flows.
    translations:
      es:
        definition: Un interruptor que corta automáticamente la corriente ante una falla. Cuando está abierto, no pasa corriente.
      pt:
        definition: Uma chave que corta automaticamente a corrente em caso de falha. Quando está aberta, não passa corrente.
    example: The circuit breaker is open and locked, so the power is off.
    safetyCritical: true
    equivalents:
      es:
        - interruptor automático
        - disyuntor
        - breaker
      pt:
        - disjuntor
  - id: vocab-complex-isolations.earthing
    term: earthing
    definition: Connecting conductors to the ground so that any unexpected current flows safely away.
    translations:
      es:
        definition: La conexión de los conductores al suelo para desviar con seguridad cualquier corriente inesperada.
      pt:
        definition: A ligação dos condutores ao solo para desviar com segurança qualquer corrente inesperada.
    example: Nobody touches the line until earthing is complete.
    safetyCritical: true
    equivalents:
      es:
        - puesta a tierra
        - aterramiento
      pt:
        - aterramento
    regionalVariants:
      - region: US
        term: grounding
      - region: CA
        term: grounding
  - id: vocab-complex-isolations.insulated
    term: insulated
    definition: Covered with a material that electricity cannot pass through. It is not the same as "isolated".
    translations:
      es:
        definition: Cubierto con un material que no deja pasar la electricidad. No es lo mismo que "isolated".
      pt:
        definition: Coberto com um material que não deixa passar eletricidade. Não é o mesmo que "isolated".
    example: The cable is insulated, but it has not been isolated, so treat it as live.
    safetyCritical: true
    equivalents:
      es:
        - con aislación
        - con aislamiento
      pt:
        - com isolação
        - encapado
  - id: vocab-complex-isolations.arc-flash
    term: arc flash
    definition: An explosion of heat and light when current jumps through the air between conductors.
    translations:
      es:
        definition: Una explosión de calor y luz cuando la corriente salta por el aire entre conductores.
      pt:
        definition: Uma explosão de calor e luz quando a corrente salta pelo ar entre condutores.
    example: Switching this panel requires a suit rated for arc flash.
    safetyCritical: true
    equivalents:
      es:
        - arco eléctrico
      pt:
        - arco elétrico
  - id: vocab-complex-isolations.interlock
    term: interlock
    definition: A control that blocks a start unless certain conditions are met. It is not an isolation.
    translations:
      es:
        definition: Un control que impide el arranque si no se cumplen ciertas condiciones. No es un aislamiento.
      pt:
        definition: Um controle que impede a partida se certas condições não forem atendidas. Não é um isolamento.
    example: Make sure it was the isolator, and not an interlock, that stopped the motor starting.
    safetyCritical: true
    equivalents:
      es:
        - enclavamiento
      pt:
        - intertravamento
  - id: vocab-complex-isolations.bypass
    term: bypass
    definition: To make a protective device ineffective so that the equipment runs without it.
    translations:
      es:
        definition: Anular un dispositivo de protección para que el equipo funcione sin él.
      pt:
        definition: Anular um dispositivo de proteção para que o equipamento funcione sem ele.
    example: I will not bypass the gate switch just to save time.
    safetyCritical: true
    equivalents:
      es:
        - puentear
        - baipasear
      pt:
        - jumpear
        - burlar
        - baipassar
    regionalVariants:
      - region: AU
        term: bridge out
      - region: US
        term: jumper out
  - id: vocab-complex-isolations.bleed-off
    term: bleed off
    definition: To let trapped fluid escape gradually until no pressure remains.
    translations:
      es:
        definition: Dejar escapar de a poco un fluido atrapado hasta que no quede presión.
      pt:
        definition: Deixar escapar aos poucos um fluido retido até não restar pressão.
    example: Bleed off the accumulator and check that the gauge reads zero.
    safetyCritical: true
    equivalents:
      es:
        - purgar
        - despresurizar
        - despichar
      pt:
        - sangrar
        - despressurizar
