id: vocab-danger-words
process: emergencies
settings:
  - open_pit
  - underground
  - plant
level: A1
title: Danger words
translations:
  es:
    title: Palabras de peligro
  pt:
    title: Palavras de perigo
items:
  - id: vocab-danger-words.emergency
    term: emergency
    definition: A very bad problem. People need help now.
    translations:
      es:
        definition: Un problema muy grave. Se necesita ayuda ahora.
      pt:
        definition: Um problema muito grave. É preciso ajuda agora.
    example: Emergency, emergency, emergency. This is Truck 5 at the south gate.
    safetyCritical: true
    equivalents:
      es:
        - emergencia
      pt:
        - emergência
  - id: vocab-danger-words.danger
    term: danger
    definition: Something here can hurt or kill you.
    translations:
      es:
        definition: Algo aquí puede herirte o matarte.
      pt:
        definition: Algo aqui pode ferir ou matar você.
    example: The red sign says "Danger. Do not open."
    safetyCritical: true
    equivalents:
      es:
        - peligro
      pt:
        - perigo
  - id: vocab-danger-words.fire
    term: fire
    definition: Something is burning. In blasting, this word also means "start the explosion".
    translations:
      es:
        definition: Algo se está quemando. En tronadura, también significa "iniciar la explosión".
      pt:
        definition: Algo está queimando. No desmonte, também significa "iniciar a explosão".
    example: There is a fire in the engine.
    safetyCritical: true
    equivalents:
      es:
        - incendio
        - fuego
      pt:
        - incêndio
        - fogo
  - id: vocab-danger-words.smoke
    term: smoke
    definition: The grey or black cloud from something that burns.
    translations:
      es:
        definition: La nube gris o negra de algo que se quema.
      pt:
        definition: A nuvem cinza ou preta de algo que queima.
    example: I can see smoke in the tunnel.
    safetyCritical: true
    equivalents:
      es:
        - humo
      pt:
        - fumaça
  - id: vocab-danger-words.alarm
    term: alarm
    definition: A loud sound or a light that tells you there is a problem.
    translations:
      es:
        definition: Un sonido fuerte o una luz que te avisa de un problema.
      pt:
        definition: Um som alto ou uma luz que avisa que há um problema.
    example: When you hear the alarm, stop work.
    safetyCritical: true
    equivalents:
      es:
        - alarma
      pt:
        - alarme
  - id: vocab-danger-words.extinguisher
    term: extinguisher
    definition: A red metal bottle that you use to stop a small fire.
    translations:
      es:
        definition: Un cilindro rojo de metal que usas para apagar un fuego pequeño.
      pt:
        definition: Um cilindro vermelho de metal que você usa para apagar um fogo pequeno.
    example: The extinguisher is behind the door.
    safetyCritical: true
    equivalents:
      es:
        - extintor
        - extinguidor
      pt:
        - extintor
  - id: vocab-danger-words.exit
    term: exit
    definition: The door or way out of a place.
    translations:
      es:
        definition: La puerta o el camino para salir de un lugar.
      pt:
        definition: A porta ou o caminho para sair de um lugar.
    example: Do not put boxes in front of the exit.
    safetyCritical: true
    equivalents:
      es:
        - salida
      pt:
        - saída
  - id: vocab-danger-words.evacuate
    term: evacuate
    definition: To leave a dangerous place and go to a safe one.
    translations:
      es:
        definition: Salir de un lugar peligroso e ir a uno seguro.
      pt:
        definition: Sair de um lugar perigoso e ir para um seguro.
    example: Evacuate the building now. Leave your tools.
    safetyCritical: true
    equivalents:
      es:
        - evacuar
      pt:
        - evacuar
        - abandonar a área
  - id: vocab-danger-words.muster-point
    term: muster point
    definition: The safe place where everyone meets after an alarm.
    translations:
      es:
        definition: El lugar seguro donde todos se reúnen después de una alarma.
      pt:
        definition: O lugar seguro onde todos se reúnem depois de um alarme.
    example: Walk to the muster point and wait there.
    safetyCritical: true
    equivalents:
      es:
        - punto de encuentro
        - punto de reunión
      pt:
        - ponto de encontro
    regionalVariants:
      - region: UK
        term: assembly point
      - region: ZA
        term: assembly point
      - region: US
        term: assembly area
  - id: vocab-danger-words.keep-out
    term: keep out
    definition: Do not come into this place.
    translations:
      es:
        definition: No entres en este lugar.
      pt:
        definition: Não entre neste lugar.
    example: Keep out! This tunnel is not safe.
    safetyCritical: true
    equivalents:
      es:
        - prohibido el paso
        - no ingresar
      pt:
        - entrada proibida
        - não entre
  - id: vocab-danger-words.watch-out
    term: watch out
    definition: Be careful now! Something can hit or hurt you.
    translations:
      es:
        definition: ¡Ten cuidado ahora! Algo puede golpearte o herirte.
      pt:
        definition: Tome cuidado agora! Algo pode atingir ou ferir você.
    example: Watch out! There is a truck behind you!
    safetyCritical: true
    equivalents:
      es:
        - cuidado
        - ojo
        - aguas
      pt:
        - cuidado
        - atenção
  - id: vocab-danger-words.missing
    term: missing
    definition: Not here, and we do not know where.
    translations:
      es:
        definition: No está aquí y no sabemos dónde está.
      pt:
        definition: Não está aqui e não sabemos onde está.
    example: Four people are here. One person is missing.
    safetyCritical: true
    equivalents:
      es:
        - desaparecido
        - falta
      pt:
        - desaparecido
        - faltando
  - id: vocab-danger-words.rescue-team
    term: rescue team
    definition: The people who come to take you out of danger.
    translations:
      es:
        definition: Las personas que vienen a sacarte del peligro.
      pt:
        definition: As pessoas que vêm tirar você do perigo.
    example: Stay there. The rescue team is coming.
    safetyCritical: true
    equivalents:
      es:
        - brigada de rescate
        - cuadrilla de rescate
      pt:
        - brigada de emergência
        - equipe de resgate
    regionalVariants:
      - region: AU
        term: emergency response team
      - region: ZA
        term: proto team
  - id: vocab-danger-words.flammable
    term: flammable
    definition: It starts to burn very easily.
    translations:
      es:
        definition: Empieza a arder con mucha facilidad.
      pt:
        definition: Pega fogo com muita facilidade.
    example: This gas is flammable. Do not smoke.
    safetyCritical: true
    equivalents:
      es:
        - inflamable
      pt:
        - inflamável
  - id: vocab-danger-words.pull
    term: pull
    definition: To move something towards you. It is the opposite of "push".
    translations:
      es:
        definition: Mover algo hacia ti. Es lo contrario de "push" (empujar).
      pt:
        definition: Mover algo na sua direção. É o contrário de "push" (empurrar).
    example: Pull the red handle to sound the alarm.
    safetyCritical: true
    equivalents:
      es:
        - jalar
        - tirar
      pt:
        - puxar
