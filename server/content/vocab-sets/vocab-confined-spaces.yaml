id: vocab-confined-spaces
process: confined_spaces
settings:
  - plant
level: B1
title: Confined spaces
translations:
  es:
    title: Espacios confinados
  pt:
    title: Espaços confinados
items:
  - id: vocab-confined-spaces.confined-space
    term: confined space
    definition: A closed area, such as a tank, that is hard to leave and may have dangerous air.
    translations:
      es:
        definition: Un lugar cerrado, como un tanque, de salida difícil y donde el aire puede ser peligroso.
      pt:
        definition: Um local fechado, como um tanque, de saída difícil e onde o ar pode ser perigoso.
    example: The inside of the mill is a confined space.
    safetyCritical: true
    equivalents:
      es:
        - espacio confinado
      pt:
        - espaço confinado
  - id: vocab-confined-spaces.entry-permit
    term: entry permit
    definition: A signed form that says who may go inside, when, and with what protection.
    translations:
      es:
        definition: Un formulario firmado que dice quién puede entrar, cuándo y con qué protección.
      pt:
        definition: Um formulário assinado que diz quem pode entrar, quando e com qual proteção.
    example: Your name is not on the entry permit, so you cannot go in.
    safetyCritical: true
    equivalents:
      es:
        - permiso de ingreso
        - PETAR
      pt:
        - PET
        - permissão de entrada e trabalho
  - id: vocab-confined-spaces.attendant
    term: attendant
    definition: The person who stays outside, watches the workers and calls for rescue, but never goes in.
    translations:
      es:
        definition: La persona que se queda afuera, vigila y pide el rescate, pero nunca entra.
      pt:
        definition: A pessoa que fica do lado de fora, acompanha e chama o resgate, mas nunca entra.
    example: If the attendant has to leave, everybody comes out first.
    safetyCritical: true
    equivalents:
      es:
        - vigía
        - loro vivo
      pt:
        - vigia
    regionalVariants:
      - region: AU
        term: standby person
      - region: UK
        term: top man
      - region: US
        term: hole watch
  - id: vocab-confined-spaces.entrant
    term: entrant
    definition: A trained worker who is allowed to go inside.
    translations:
      es:
        definition: Un trabajador capacitado que tiene autorización para entrar.
      pt:
        definition: Um trabalhador treinado que tem autorização para entrar.
    example: Each entrant signs the sheet on the way in and on the way out.
    safetyCritical: false
    equivalents:
      es:
        - trabajador autorizado
        - entrante
      pt:
        - trabalhador autorizado
  - id: vocab-confined-spaces.gas-test
    term: gas test
    definition: A check of the air for oxygen first, then for anything that can burn or poison you.
    translations:
      es:
        definition: 'Una medición del aire: primero el oxígeno y luego lo que puede arder o intoxicar.'
      pt:
        definition: 'Uma medição do ar: primeiro o oxigênio, depois o que pode queimar ou intoxicar.'
    example: Do the gas test from outside, at the top, middle and bottom.
    safetyCritical: true
    equivalents:
      es:
        - medición de gases
        - monitoreo de atmósfera
      pt:
        - medição de gases
        - avaliação atmosférica
  - id: vocab-confined-spaces.oxygen-deficiency
    term: oxygen deficiency
    definition: Too little of the gas that we need to breathe. You can collapse without warning.
    translations:
      es:
        definition: Muy poco del gas que necesitamos para respirar. Puedes desmayarte sin aviso.
      pt:
        definition: Muito pouco do gás de que precisamos para respirar. Você pode desmaiar sem aviso.
    example: Rust inside a closed tank can cause oxygen deficiency.
    safetyCritical: true
    equivalents:
      es:
        - deficiencia de oxígeno
        - falta de oxígeno
      pt:
        - deficiência de oxigênio
        - falta de oxigênio
  - id: vocab-confined-spaces.toxic
    term: toxic
    definition: Able to poison you if you breathe it, swallow it or touch it.
    translations:
      es:
        definition: Que puede envenenarte si lo respiras, lo tragas o lo tocas.
      pt:
        definition: Que pode envenenar você se for respirado, engolido ou tocado.
    example: The mud at the bottom can give off toxic gas when you move it.
    safetyCritical: true
    equivalents:
      es:
        - tóxico
      pt:
        - tóxico
  - id: vocab-confined-spaces.lower-explosive-limit
    term: lower explosive limit
    definition: 'LEL: the smallest amount of a gas in air that can catch fire.'
    translations:
      es:
        definition: 'LEL: la menor cantidad de un gas en el aire que puede encenderse.'
      pt:
        definition: 'LEL: a menor quantidade de um gás no ar que pode pegar fogo.'
    example: At this site, the reading must be below five per cent of the lower explosive limit.
    safetyCritical: true
    equivalents:
      es:
        - límite inferior de explosividad
        - LEL
      pt:
        - limite inferior de explosividade
        - LIE
  - id: vocab-confined-spaces.hydrogen-sulphide
    term: hydrogen sulphide
    definition: A deadly gas that smells of bad eggs at first, then stops you smelling it.
    translations:
      es:
        definition: Un gas mortal que primero huele a huevo podrido y luego anula el olfato.
      pt:
        definition: Um gás mortal que primeiro cheira a ovo podre e depois anula o olfato.
    example: Trust your monitor and not your nose to find hydrogen sulphide.
    safetyCritical: true
    equivalents:
      es:
        - ácido sulfhídrico
        - sulfuro de hidrógeno
      pt:
        - gás sulfídrico
        - sulfeto de hidrogênio
    regionalVariants:
      - region: US
        term: hydrogen sulfide
  - id: vocab-confined-spaces.purge
    term: purge
    definition: To push dangerous gas or liquid out of a tank or pipe.
    translations:
      es:
        definition: Expulsar el gas o líquido peligroso de un tanque o una tubería.
      pt:
        definition: Expulsar o gás ou líquido perigoso de um tanque ou uma tubulação.
    example: We purge the tank, ventilate it and then test it again.
    safetyCritical: true
    equivalents:
      es:
        - purgar
      pt:
        - purgar
  - id: vocab-confined-spaces.blank
    term: blank
    definition: A solid plate bolted into a pipe so that nothing can flow through.
    translations:
      es:
        definition: Una placa ciega empernada en una tubería para que nada pueda pasar.
      pt:
        definition: Uma placa cega parafusada em uma tubulação para que nada possa passar.
    example: A closed valve can leak, so fit a blank in the acid line.
    safetyCritical: true
    equivalents:
      es:
        - brida ciega
        - flange ciego
        - paleta
      pt:
        - raquete
        - flange cego
    regionalVariants:
      - region: US
        term: blind
      - region: UK
        term: spade
  - id: vocab-confined-spaces.manhole
    term: manhole
    definition: An opening with a cover, just big enough for a person to climb through.
    translations:
      es:
        definition: Una abertura con tapa, del tamaño justo para que pase una persona.
      pt:
        definition: Uma abertura com tampa, do tamanho exato para uma pessoa passar.
    example: Keep hoses and cables clear of the manhole.
    safetyCritical: false
    equivalents:
      es:
        - entrada de hombre
        - manhole
        - escotilla
      pt:
        - boca de visita
    regionalVariants:
      - region: US
        term: manway
  - id: vocab-confined-spaces.lifeline
    term: lifeline
    definition: A rope fixed to your harness that holds you or lets others pull you out.
    translations:
      es:
        definition: Una cuerda unida a tu arnés que te sujeta o permite que otros te saquen.
      pt:
        definition: Uma corda presa ao seu cinto que segura você ou permite que outros o puxem.
    example: Keep your lifeline attached the whole time you are inside.
    safetyCritical: true
    equivalents:
      es:
        - línea de vida
        - cuerda de vida
      pt:
        - linha de vida
  - id: vocab-confined-spaces.breathing-apparatus
    term: breathing apparatus
    definition: A mask with its own supply of clean air from a cylinder or hose.
    translations:
      es:
        definition: Una máscara con su propio suministro de aire limpio desde un cilindro o una manguera.
      pt:
        definition: Uma máscara com suprimento próprio de ar limpo de um cilindro ou uma mangueira.
    example: Only rescuers with breathing apparatus may go in after him.
    safetyCritical: true
    equivalents:
      es:
        - equipo de respiración autónoma
        - ERA
      pt:
        - equipamento autônomo
        - máscara autônoma
    regionalVariants:
      - region: US
        term: SCBA
  - id: vocab-confined-spaces.hot-work
    term: hot work
    definition: Any job that makes flames or sparks, such as welding or grinding.
    translations:
      es:
        definition: Toda tarea que produce llamas o chispas, como soldar o esmerilar.
      pt:
        definition: Qualquer tarefa que produz chamas ou faíscas, como soldar ou esmerilhar.
    example: You need a separate permit for hot work inside the tank.
    safetyCritical: true
    equivalents:
      es:
        - trabajo en caliente
      pt:
        - trabalho a quente
