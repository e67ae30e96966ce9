id: vocab-slope-stability
process: slope_stability
settings:
  - open_pit
level: C1
title: Slope stability
translations:
  es:
    title: Estabilidad de taludes
  pt:
    title: Estabilidade de taludes
items:
  - id: vocab-slope-stability.highwall
    term: highwall
    definition: The steep excavated rock face that rises above a working area in a surface mine.
    translations:
      es:
        definition: La pared de roca excavada y empinada que se alza sobre un área de trabajo a cielo abierto.
      pt:
        definition: A parede de rocha escavada e íngreme que se ergue sobre uma área de trabalho a céu aberto.
    example: On no account should anyone stand between a machine and the highwall.
    safetyCritical: true
    equivalents:
      es:
        - talud
        - pared del rajo
      pt:
        - talude
        - parede da cava
  - id: vocab-slope-stability.crest
    term: crest
    definition: The upper edge of a bench or slope, where level ground breaks into the face.
    translations:
      es:
        definition: El borde superior de un banco o talud, donde el terreno plano da paso a la cara.
      pt:
        definition: A borda superior de uma bancada ou talude, onde o terreno plano dá lugar à face.
    example: Blast damage has left the crest too weak to carry a drill.
    safetyCritical: true
    equivalents:
      es:
        - cresta
      pt:
        - crista
  - id: vocab-slope-stability.toe
    term: toe
    definition: The line at which the base of a slope meets the floor beneath it.
    translations:
      es:
        definition: La línea donde la base de un talud se encuentra con el piso.
      pt:
        definition: A linha onde a base de um talude encontra o piso.
    example: Digging out the toe would remove the very material that is holding the slide.
    safetyCritical: false
    equivalents:
      es:
        - pata
        - pie del talud
      pt:
        - pé do talude
  - id: vocab-slope-stability.batter-angle
    term: batter angle
    definition: The inclination of an individual bench face, measured from the horizontal.
    translations:
      es:
        definition: La inclinación de la cara de un banco, medida desde la horizontal.
      pt:
        definition: A inclinação da face de uma bancada, medida a partir da horizontal.
    example: The batter angle was flattened to suit the weathered rock.
    safetyCritical: false
    equivalents:
      es:
        - ángulo de cara de banco
      pt:
        - ângulo de face
    regionalVariants:
      - region: US
        term: bench face angle
      - region: CA
        term: bench face angle
  - id: vocab-slope-stability.catch-bench
    term: catch bench
    definition: A ledge left in the pit wall to intercept falling rock before it reaches people below.
    translations:
      es:
        definition: Una repisa que se deja en la pared para retener las rocas antes de que alcancen a quienes están abajo.
      pt:
        definition: Um patamar deixado na parede para reter as rochas antes que atinjam quem está embaixo.
    example: Once a catch bench fills with debris, it offers next to no protection.
    safetyCritical: true
    equivalents:
      es:
        - berma de contención
        - banqueta
      pt:
        - berma de segurança
    regionalVariants:
      - region: AU
        term: berm
  - id: vocab-slope-stability.tension-crack
    term: tension crack
    definition: An opening behind the top of a slope, showing that the ground is pulling apart.
    translations:
      es:
        definition: Una abertura detrás del borde superior de un talud, señal de que el terreno se está separando.
      pt:
        definition: Uma abertura atrás do topo de um talude, sinal de que o terreno está se separando.
    example: The tension crack has widened overnight, so we have withdrawn the crew.
    safetyCritical: true
    equivalents:
      es:
        - grieta de tracción
        - grieta de tensión
      pt:
        - trinca de tração
  - id: vocab-slope-stability.wedge-failure
    term: wedge failure
    definition: The sliding of a block along two intersecting planes of weakness.
    translations:
      es:
        definition: El deslizamiento de un bloque por dos planos de debilidad que se cruzan.
      pt:
        definition: O deslizamento de um bloco ao longo de dois planos de fraqueza que se cruzam.
    example: Where those two faults meet, the ramp is vulnerable to wedge failure.
    safetyCritical: true
    equivalents:
      es:
        - falla en cuña
      pt:
        - ruptura em cunha
  - id: vocab-slope-stability.toppling
    term: toppling
    definition: The forward rotation of steeply layered rock columns out of a face.
    translations:
      es:
        definition: El giro hacia adelante de columnas de roca muy inclinadas, hacia fuera de la cara.
      pt:
        definition: A rotação para a frente de colunas de rocha muito inclinadas, para fora da face.
    example: The beds dip steeply into the wall, making it prone to toppling.
    safetyCritical: true
    equivalents:
      es:
        - volcamiento
        - vuelco
      pt:
        - tombamento
  - id: vocab-slope-stability.ravelling
    term: ravelling
    definition: The continual shedding of small fragments from a face, sometimes ahead of a larger collapse.
    translations:
      es:
        definition: La caída continua de fragmentos pequeños de una cara, a veces antes de un derrumbe mayor.
      pt:
        definition: A queda contínua de pequenos fragmentos de uma face, às vezes antes de uma ruptura maior.
    example: The operator noticed persistent ravelling and pulled back without waiting to be told.
    safetyCritical: true
    equivalents:
      es:
        - desgrane
        - graneo
        - chispeo
      pt:
        - desagregação
        - queda de fragmentos
    regionalVariants:
      - region: US
        term: raveling
      - region: AU
        term: fretting
  - id: vocab-slope-stability.pore-pressure
    term: pore pressure
    definition: The force exerted by groundwater within voids and fractures, which lowers resistance to sliding.
    translations:
      es:
        definition: La fuerza del agua subterránea en huecos y fracturas, que reduce la resistencia al deslizamiento.
      pt:
        definition: A força da água subterrânea em vazios e fraturas, que reduz a resistência ao deslizamento.
    example: Pore pressure tends to peak several days after the rain has stopped.
    safetyCritical: true
    equivalents:
      es:
        - presión de poros
      pt:
        - poropressão
        - pressão neutra
  - id: vocab-slope-stability.dewatering
    term: dewatering
    definition: Lowering the groundwater level in and around a mine by pumping or drainage.
    translations:
      es:
        definition: El descenso del nivel de agua subterránea en la mina y su entorno por bombeo o drenaje.
      pt:
        definition: A redução do nível de água subterrânea na mina e no entorno por bombeamento ou drenagem.
    example: Dewatering has failed to keep pace with the deepening of the pit.
    safetyCritical: false
    equivalents:
      es:
        - drenaje de mina
        - desagüe
      pt:
        - rebaixamento do lençol
        - drenagem
  - id: vocab-slope-stability.displacement
    term: displacement
    definition: The distance that a monitored point has moved from its original position.
    translations:
      es:
        definition: La distancia que un punto monitoreado se ha movido desde su posición original.
      pt:
        definition: A distância que um ponto monitorado se moveu desde a posição original.
    example: What concerns me is not the total displacement but the fact that it is accelerating.
    safetyCritical: true
    equivalents:
      es:
        - desplazamiento
      pt:
        - deslocamento
  - id: vocab-slope-stability.factor-of-safety
    term: factor of safety
    definition: The ratio of the forces resisting a collapse to the forces driving it.
    translations:
      es:
        definition: La razón entre las fuerzas que resisten un derrumbe y las que lo impulsan.
      pt:
        definition: A razão entre as forças que resistem a uma ruptura e as que a provocam.
    example: The calculated factor of safety is only as reliable as the strength data behind it.
    safetyCritical: false
    equivalents:
      es:
        - factor de seguridad
      pt:
        - fator de segurança
  - id: vocab-slope-stability.trigger-level
    term: trigger level
    definition: A predefined monitoring value at which a specified response becomes mandatory.
    translations:
      es:
        definition: Un valor de monitoreo predefinido a partir del cual una respuesta determinada es obligatoria.
      pt:
        definition: Um valor de monitoramento predefinido a partir do qual determinada resposta é obrigatória.
    example: Should the radar exceed the red trigger level, the pit is evacuated immediately.
    safetyCritical: true
    equivalents:
      es:
        - umbral de alerta
        - umbral de activación
      pt:
        - nível de alerta
        - nível de controle
  - id: vocab-slope-stability.buttress
    term: buttress
    definition: A mass of rock fill placed against the foot of a slope to restrain its movement.
    translations:
      es:
        definition: Una masa de relleno de roca colocada contra el pie de un talud para frenar su movimiento.
      pt:
        definition: Uma massa de enrocamento colocada contra o pé de um talude para conter o movimento.
    example: Movement tailed off once the buttress had been completed.
    safetyCritical: false
    equivalents:
      es:
        - contrafuerte
      pt:
        - berma de equilíbrio
        - contrapilhamento
