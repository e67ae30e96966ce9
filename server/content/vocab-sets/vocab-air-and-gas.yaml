id: vocab-air-and-gas
process: ventilation
settings:
  - underground
level: B1
title: Air and gas
translations:
  es:
    title: Aire y gases
  pt:
    title: Ar e gases
items:
  - id: vocab-air-and-gas.ventilation
    term: ventilation
    definition: The system that brings clean air into a mine and removes gas, dust and heat.
    translations:
      es:
        definition: El sistema que lleva aire limpio a la mina y saca el gas, el polvo y el calor.
      pt:
        definition: O sistema que leva ar limpo para a mina e retira gás, poeira e calor.
    example: The ventilation has failed on level 9, so we are leaving.
    safetyCritical: true
    equivalents:
      es:
        - ventilación
      pt:
        - ventilação
  - id: vocab-air-and-gas.auxiliary-fan
    term: auxiliary fan
    definition: A machine that pushes air into a tunnel that has only one way in.
    translations:
      es:
        definition: Una máquina que impulsa aire hacia un túnel que tiene una sola entrada.
      pt:
        definition: Uma máquina que empurra ar para um túnel que tem uma só entrada.
    example: Do not enter the heading if the auxiliary fan is off.
    safetyCritical: true
    equivalents:
      es:
        - ventilador auxiliar
      pt:
        - ventilador auxiliar
    regionalVariants:
      - region: AU
        term: secondary fan
  - id: vocab-air-and-gas.vent-duct
    term: vent duct
    definition: A wide, flexible tube that carries air from a fan to the face.
    translations:
      es:
        definition: Un tubo ancho y flexible que lleva el aire del ventilador a la frente.
      pt:
        definition: Um tubo largo e flexível que leva o ar do ventilador até a frente.
    example: A truck tore the vent duct, and hardly any air is reaching us.
    safetyCritical: true
    equivalents:
      es:
        - manga de ventilación
        - ducto
      pt:
        - duto de ventilação
    regionalVariants:
      - region: AU
        term: vent bag
      - region: US
        term: vent tubing
      - region: CA
        term: vent tubing
  - id: vocab-air-and-gas.fresh-air
    term: fresh air
    definition: The clean flow from the surface, before it passes through any workplace.
    translations:
      es:
        definition: El flujo limpio que viene de la superficie, antes de pasar por las labores.
      pt:
        definition: O fluxo limpo que vem da superfície, antes de passar pelas frentes.
    example: All three of us have reached fresh air.
    safetyCritical: true
    equivalents:
      es:
        - aire fresco
      pt:
        - ar fresco
        - ar puro
    regionalVariants:
      - region: US
        term: intake air
  - id: vocab-air-and-gas.return-airway
    term: return airway
    definition: A tunnel that carries used, dirty air out of the mine.
    translations:
      es:
        definition: Un túnel que saca de la mina el aire usado y sucio.
      pt:
        definition: Um túnel que leva o ar usado e sujo para fora da mina.
    example: Stay out of the return airway after the blast.
    safetyCritical: true
    equivalents:
      es:
        - galería de retorno
        - retorno de aire viciado
      pt:
        - galeria de retorno
        - via de exaustão
    regionalVariants:
      - region: CA
        term: exhaust drift
  - id: vocab-air-and-gas.airflow
    term: airflow
    definition: How much is blowing through a tunnel, and in which direction.
    translations:
      es:
        definition: Cuánto aire pasa por un túnel y en qué dirección.
      pt:
        definition: Quanto ar passa por um túnel e em que direção.
    example: The airflow dropped when someone left the door open.
    safetyCritical: true
    equivalents:
      es:
        - caudal de aire
        - flujo de aire
      pt:
        - vazão de ar
        - fluxo de ar
  - id: vocab-air-and-gas.gas-monitor
    term: gas monitor
    definition: A small instrument that you wear, which tests the air and warns you.
    translations:
      es:
        definition: Un instrumento pequeño que llevas puesto, que mide el aire y te alerta.
      pt:
        definition: Um aparelho pequeno que você leva no corpo, que mede o ar e alerta você.
    example: My gas monitor is alarming, and I am moving out now.
    safetyCritical: true
    equivalents:
      es:
        - detector de gases
        - multigás
      pt:
        - detector de gases
        - multigás
  - id: vocab-air-and-gas.reading
    term: reading
    definition: The number that an instrument shows.
    translations:
      es:
        definition: El número que muestra un instrumento.
      pt:
        definition: O número que um instrumento mostra.
    example: The oxygen reading is twenty point nine per cent.
    safetyCritical: true
    equivalents:
      es:
        - lectura
        - medición
      pt:
        - leitura
        - medição
  - id: vocab-air-and-gas.parts-per-million
    term: parts per million
    definition: The unit for very small amounts of gas, written "ppm".
    translations:
      es:
        definition: La unidad para cantidades muy pequeñas de gas; se escribe "ppm".
      pt:
        definition: A unidade para quantidades muito pequenas de gás; escreve-se "ppm".
    example: I have eighty, eight-zero, parts per million of CO.
    safetyCritical: true
    equivalents:
      es:
        - partes por millón
        - ppm
      pt:
        - partes por milhão
        - ppm
  - id: vocab-air-and-gas.carbon-monoxide
    term: carbon monoxide
    definition: 'CO: a poisonous gas from fires, engines and blasts that you cannot see or smell.'
    translations:
      es:
        definition: 'CO: un gas venenoso de incendios, motores y voladuras que no se ve ni se huele.'
      pt:
        definition: 'CO: um gás venenoso de incêndios, motores e detonações que não tem cor nem cheiro.'
    example: A headache can be the first sign of carbon monoxide.
    safetyCritical: true
    equivalents:
      es:
        - monóxido de carbono
      pt:
        - monóxido de carbono
  - id: vocab-air-and-gas.methane
    term: methane
    definition: A gas that comes out of coal and some rocks, collects near the roof and can explode.
    translations:
      es:
        definition: Un gas que sale del carbón y de algunas rocas, se junta cerca del techo y puede explotar.
      pt:
        definition: Um gás que sai do carvão e de algumas rochas, acumula-se junto ao teto e pode explodir.
    example: We cut the power and withdrew because the methane was rising.
    safetyCritical: true
    equivalents:
      es:
        - metano
        - gas grisú
      pt:
        - metano
        - grisu
    regionalVariants:
      - region: UK
        term: firedamp
  - id: vocab-air-and-gas.nitrogen-dioxide
    term: nitrogen dioxide
    definition: An orange-brown gas from blasts and diesel that can damage your lungs hours later.
    translations:
      es:
        definition: Un gas café anaranjado de voladuras y diésel que puede dañar los pulmones horas después.
      pt:
        definition: Um gás marrom-alaranjado de detonações e diesel que pode lesar os pulmões horas depois.
    example: See the medic if you breathed nitrogen dioxide, even if you feel fine.
    safetyCritical: true
    equivalents:
      es:
        - dióxido de nitrógeno
        - gases nitrosos
      pt:
        - dióxido de nitrogênio
        - gases nitrosos
  - id: vocab-air-and-gas.withdraw
    term: withdraw
    definition: To stop work and move back from a dangerous area to a safe one.
    translations:
      es:
        definition: Dejar de trabajar y alejarse de un área peligrosa hacia una segura.
      pt:
        definition: Parar o trabalho e sair de uma área perigosa para uma segura.
    example: This site's rule is to withdraw on any gas alarm.
    safetyCritical: true
    equivalents:
      es:
        - retirarse
        - evacuar
      pt:
        - retirar-se
        - abandonar a frente
  - id: vocab-air-and-gas.re-entry
    term: re-entry
    definition: Going back into an area after a blast, once it is tested and declared safe.
    translations:
      es:
        definition: La vuelta a un área tras una voladura, una vez medida y declarada segura.
      pt:
        definition: A volta a uma área após a detonação, depois de medida e declarada segura.
    example: Re-entry is delayed until the gas tests are finished.
    safetyCritical: true
    equivalents:
      es:
        - reingreso
      pt:
        - reentrada
        - retorno à frente
  - id: vocab-air-and-gas.heat-stress
    term: heat stress
    definition: What happens when your body gets too hot and cannot cool itself.
    translations:
      es:
        definition: Lo que ocurre cuando tu cuerpo se calienta demasiado y no logra enfriarse.
      pt:
        definition: O que acontece quando o corpo esquenta demais e não consegue se resfriar.
    example: He may have heat stress, so cool him down and call the medic now.
    safetyCritical: true
    equivalents:
      es:
        - estrés térmico
      pt:
        - estresse térmico
        - sobrecarga térmica
