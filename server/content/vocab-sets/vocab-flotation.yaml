id: vocab-flotation
process: flotation
settings:
  - plant
level: B2
title: Flotation
translations:
  es:
    title: Flotación
  pt:
    title: Flotação
items:
  - id: vocab-flotation.flotation-cell
    term: flotation cell
    definition: An agitated tank in which valuable minerals attach to air bubbles and rise to the surface.
    translations:
      es:
        definition: Un tanque agitado donde los minerales valiosos se adhieren a burbujas y suben a la superficie.
      pt:
        definition: Um tanque agitado onde os minerais de interesse aderem a bolhas e sobem à superfície.
    example: The level in the third flotation cell keeps swinging.
    safetyCritical: false
    equivalents:
      es:
        - celda de flotación
      pt:
        - célula de flotação
  - id: vocab-flotation.froth
    term: froth
    definition: The layer of mineral-loaded bubbles that forms on top of the slurry.
    translations:
      es:
        definition: La capa de burbujas cargadas de mineral que se forma sobre la pulpa.
      pt:
        definition: A camada de bolhas carregadas de mineral que se forma sobre a polpa.
    example: The froth looks pale and watery, so we may be losing copper.
    safetyCritical: false
    equivalents:
      es:
        - espuma
      pt:
        - espuma
  - id: vocab-flotation.reagent
    term: reagent
    definition: Any chemical that is added to the process to produce a particular effect.
    translations:
      es:
        definition: Cualquier químico que se agrega al proceso para lograr un efecto determinado.
      pt:
        definition: Qualquer produto químico adicionado ao processo para obter determinado efeito.
    example: Read the safety data sheet before you mix an unfamiliar reagent.
    safetyCritical: true
    equivalents:
      es:
        - reactivo
      pt:
        - reagente
  - id: vocab-flotation.collector
    term: collector
    definition: A chemical that makes selected minerals repel water, so that they stick to bubbles.
    translations:
      es:
        definition: Un químico que hace que ciertos minerales repelan el agua y se peguen a las burbujas.
      pt:
        definition: Um produto que faz certos minerais repelirem a água e aderirem às bolhas.
    example: Too much collector brings pyrite up with the copper.
    safetyCritical: false
    equivalents:
      es:
        - colector
      pt:
        - coletor
  - id: vocab-flotation.frother
    term: frother
    definition: A chemical that keeps bubbles small and stops them bursting too early.
    translations:
      es:
        definition: Un químico que mantiene pequeñas las burbujas y evita que revienten antes de tiempo.
      pt:
        definition: Um produto que mantém as bolhas pequenas e evita que estourem cedo demais.
    example: We cut back the frother because the sumps were overflowing.
    safetyCritical: false
    equivalents:
      es:
        - espumante
      pt:
        - espumante
  - id: vocab-flotation.depressant
    term: depressant
    definition: A chemical that prevents a particular mineral from floating.
    translations:
      es:
        definition: Un químico que impide que un mineral determinado flote.
      pt:
        definition: Um produto que impede determinado mineral de flotar.
    example: Starch is the usual depressant in iron ore plants.
    safetyCritical: false
    equivalents:
      es:
        - depresor
        - depresante
      pt:
        - depressor
  - id: vocab-flotation.xanthate
    term: xanthate
    definition: A common sulphide collector that can self-ignite and gives off toxic, flammable vapour when damp or hot.
    translations:
      es:
        definition: Un colector común de sulfuros que puede autoencenderse y libera vapor tóxico e inflamable con humedad o calor.
      pt:
        definition: Um coletor comum de sulfetos que pode se autoinflamar e libera vapor tóxico e inflamável com umidade ou calor.
    example: Store xanthate in a cool, dry place, well away from acid.
    safetyCritical: true
    equivalents:
      es:
        - xantato
      pt:
        - xantato
  - id: vocab-flotation.lime
    term: lime
    definition: A white alkaline material that raises pH and can badly burn eyes and skin.
    translations:
      es:
        definition: Un material blanco y alcalino que sube el pH y puede quemar gravemente ojos y piel.
      pt:
        definition: Um material branco e alcalino que eleva o pH e pode queimar gravemente olhos e pele.
    example: Wear sealed goggles whenever you work on the lime system.
    safetyCritical: true
    equivalents:
      es:
        - cal
        - lechada de cal
      pt:
        - cal
        - leite de cal
  - id: vocab-flotation.rougher
    term: rougher
    definition: The first stage of the circuit, which aims to catch as much of the mineral as possible.
    translations:
      es:
        definition: La primera etapa del circuito, que busca captar la mayor cantidad posible de mineral.
      pt:
        definition: A primeira etapa do circuito, que busca captar o máximo possível do mineral.
    example: Anything the rougher misses goes on to the next bank.
    safetyCritical: false
    equivalents:
      es:
        - flotación primaria
        - rougher
        - desbaste
      pt:
        - rougher
        - desbaste
  - id: vocab-flotation.scavenger
    term: scavenger
    definition: A later stage that treats the reject stream to catch the last of the valuable mineral.
    translations:
      es:
        definition: Una etapa posterior que trata el rechazo para captar lo que queda de mineral valioso.
      pt:
        definition: Uma etapa posterior que trata o rejeito para captar o que resta do mineral de interesse.
    example: Increase the air to the scavenger and sample its tail again.
    safetyCritical: false
    equivalents:
      es:
        - barrido
        - scavenger
        - agotativo
      pt:
        - scavenger
        - esgotamento
  - id: vocab-flotation.launder
    term: launder
    definition: An open channel that collects what overflows from a cell and carries it away.
    translations:
      es:
        definition: Un canal abierto que recoge lo que rebosa de una celda y lo conduce.
      pt:
        definition: Um canal aberto que recolhe o que transborda de uma célula e o conduz.
    example: Hose out the launder before it sands up.
    safetyCritical: false
    equivalents:
      es:
        - canaleta
      pt:
        - calha
  - id: vocab-flotation.concentrate
    term: concentrate
    definition: The plant's product, rich in valuable mineral once most of the waste is removed.
    translations:
      es:
        definition: El producto de la planta, rico en mineral valioso tras retirar casi todo el estéril.
      pt:
        definition: O produto da usina, rico no mineral de interesse após a retirada de quase toda a ganga.
    example: Last night's concentrate averaged 28 per cent copper.
    safetyCritical: false
    equivalents:
      es:
        - concentrado
      pt:
        - concentrado
  - id: vocab-flotation.gangue
    term: gangue
    definition: The worthless minerals that are mixed with the valuable ones in an ore.
    translations:
      es:
        definition: Los minerales sin valor que están mezclados con los valiosos en una mena.
      pt:
        definition: Os minerais sem valor misturados aos valiosos em um minério.
    example: Wash water helps to keep fine gangue out of the product.
    safetyCritical: false
    equivalents:
      es:
        - ganga
      pt:
        - ganga
  - id: vocab-flotation.recovery
    term: recovery
    definition: The percentage of the metal in the feed that ends up in the product.
    translations:
      es:
        definition: El porcentaje del metal de la alimentación que termina en el producto.
      pt:
        definition: A porcentagem do metal da alimentação que vai para o produto.
    example: Recovery fell by three points when the grind got coarser.
    safetyCritical: false
    equivalents:
      es:
        - recuperación
      pt:
        - recuperação metalúrgica
  - id: vocab-flotation.dosage
    term: dosage
    definition: The amount of a chemical that is added for each tonne of ore.
    translations:
      es:
        definition: La cantidad de un químico que se agrega por tonelada de mineral.
      pt:
        definition: A quantidade de um produto químico adicionada por tonelada de minério.
    example: Change the dosage in small steps and log each one.
    safetyCritical: false
    equivalents:
      es:
        - dosificación
        - dosis
      pt:
        - dosagem
