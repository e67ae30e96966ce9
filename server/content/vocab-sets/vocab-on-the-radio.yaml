id: vocab-on-the-radio
process: radio_procedure
settings:
  - open_pit
  - underground
  - plant
level: A1
title: On the radio
translations:
  es:
    title: Por radio
  pt:
    title: No rádio
items:
  - id: vocab-on-the-radio.call-sign
    term: call sign
    definition: Your name on the radio, for example "Truck 14".
    translations:
      es:
        definition: Tu nombre en la radio, por ejemplo "Truck 14".
      pt:
        definition: O seu nome no rádio, por exemplo "Truck 14".
    example: My call sign is Loader 4.
    safetyCritical: true
    equivalents:
      es:
        - indicativo
        - código radial
      pt:
        - indicativo de chamada
        - prefixo
  - id: vocab-on-the-radio.channel
    term: channel
    definition: The number that you choose on your radio to talk to a group.
    translations:
      es:
        definition: El número que eliges en la radio para hablar con un grupo.
      pt:
        definition: O número que você escolhe no rádio para falar com um grupo.
    example: At this mine, channel 1 is for emergencies.
    safetyCritical: true
    equivalents:
      es:
        - canal
        - frecuencia
      pt:
        - canal
        - faixa
  - id: vocab-on-the-radio.over
    term: over
    definition: I have finished talking. Please answer.
    translations:
      es:
        definition: Terminé de hablar. Responde, por favor.
      pt:
        definition: Terminei de falar. Responda, por favor.
    example: Control, this is Truck 8. Is the road open? Over.
    safetyCritical: true
    equivalents:
      es:
        - cambio
      pt:
        - câmbio
  - id: vocab-on-the-radio.out
    term: out
    definition: This call is finished. I do not need an answer.
    translations:
      es:
        definition: La llamada terminó. No necesito respuesta.
      pt:
        definition: A chamada terminou. Não preciso de resposta.
    example: Thank you, Control. Truck 8, out.
    safetyCritical: false
    equivalents:
      es:
        - fuera
        - terminado
      pt:
        - câmbio final
        - desligo
  - id: vocab-on-the-radio.copy
    term: copy
    definition: I received your message. It does not mean "yes".
    translations:
      es:
        definition: Recibí tu mensaje. No significa "sí".
      pt:
        definition: Recebi a sua mensagem. Não significa "sim".
    example: Copy, Dispatch. The north road is wet, over.
    safetyCritical: false
    equivalents:
      es:
        - copiado
        - recibido
      pt:
        - copiado
        - QSL
  - id: vocab-on-the-radio.go-ahead
    term: go ahead
    definition: 'On the radio: speak now, I am listening. It does not mean "drive on".'
    translations:
      es:
        definition: 'Por radio: habla, te escucho. No significa "avanza".'
      pt:
        definition: 'No rádio: fale, estou ouvindo. Não significa "siga em frente".'
    example: Drill 2, this is Control. Go ahead, over.
    safetyCritical: true
    equivalents:
      es:
        - adelante
      pt:
        - prossiga
        - na escuta
  - id: vocab-on-the-radio.say-again
    term: say again
    definition: Please repeat your message.
    translations:
      es:
        definition: Repite tu mensaje, por favor.
      pt:
        definition: Repita a sua mensagem, por favor.
    example: Control, this is Drill 2. Say again, slowly, over.
    safetyCritical: true
    equivalents:
      es:
        - repita
      pt:
        - repita
  - id: vocab-on-the-radio.stand-by
    term: stand by
    definition: Wait and listen. I will call you soon.
    translations:
      es:
        definition: Espera y escucha. Te llamo pronto.
      pt:
        definition: Espere e escute. Já chamo você.
    example: Truck 6, stand by. I have another call.
    safetyCritical: true
    equivalents:
      es:
        - espere
        - quede atento
      pt:
        - aguarde
        - fique em QAP
  - id: vocab-on-the-radio.affirmative
    term: affirmative
    definition: The radio word for "yes".
    translations:
      es:
        definition: La palabra de radio para "sí".
      pt:
        definition: A palavra de rádio para "sim".
    example: Affirmative, my engine is off, over.
    safetyCritical: true
    equivalents:
      es:
        - afirmativo
      pt:
        - positivo
        - afirmativo
  - id: vocab-on-the-radio.negative
    term: negative
    definition: The radio word for "no".
    translations:
      es:
        definition: La palabra de radio para "no".
      pt:
        definition: A palavra de rádio para "não".
    example: Negative, do not start. A man is under the belt, over.
    safetyCritical: true
    equivalents:
      es:
        - negativo
      pt:
        - negativo
  - id: vocab-on-the-radio.read-back
    term: read back
    definition: To repeat a message, to show that you have it right.
    translations:
      es:
        definition: Repetir un mensaje para mostrar que lo recibiste bien.
      pt:
        definition: Repetir uma mensagem para mostrar que você a recebeu certo.
    example: Truck 3, wait at gate 2. Read back, over.
    safetyCritical: true
    equivalents:
      es:
        - repetir la instrucción
        - colacionar
      pt:
        - repetir a instrução
        - cotejar
  - id: vocab-on-the-radio.radio-check
    term: radio check
    definition: A short call to ask "Can you hear me?"
    translations:
      es:
        definition: Una llamada corta para preguntar "¿Me escuchas?"
      pt:
        definition: Uma chamada curta para perguntar "Você me ouve?"
    example: Control, this is Dozer 1. Radio check, over.
    safetyCritical: false
    equivalents:
      es:
        - prueba de radio
      pt:
        - teste de rádio
  - id: vocab-on-the-radio.loud-and-clear
    term: loud and clear
    definition: I can hear you very well.
    translations:
      es:
        definition: Te escucho muy bien.
      pt:
        definition: Estou ouvindo você muito bem.
    example: Dozer 1, I hear you loud and clear, over.
    safetyCritical: false
    equivalents:
      es:
        - fuerte y claro
      pt:
        - alto e claro
  - id: vocab-on-the-radio.location
    term: location
    definition: The place where you are.
    translations:
      es:
        definition: El lugar donde estás.
      pt:
        definition: O lugar onde você está.
    example: My location is the east gate, over.
    safetyCritical: true
    equivalents:
      es:
        - ubicación
        - posición
      pt:
        - localização
        - posição
  - id: vocab-on-the-radio.radio-silence
    term: radio silence
    definition: Nobody talks on the channel, because there is an emergency or a blast.
    translations:
      es:
        definition: Nadie habla por el canal, porque hay una emergencia o una tronadura.
      pt:
        definition: Ninguém fala no canal, porque há uma emergência ou uma detonação.
    example: All trucks, we have an emergency. Keep radio silence.
    safetyCritical: true
    equivalents:
      es:
        - silencio radial
      pt:
        - silêncio de rádio
