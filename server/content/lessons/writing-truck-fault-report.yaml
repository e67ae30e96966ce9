id: writing-truck-fault-report
skill: writing
level: A2
settings:
  - open_pit
title: Report a truck fault
introduction: The mechanic was not in your cab. Your report must say which truck it is, what is wrong and where the truck is now.
translations:
  es:
    title: Reporta una falla del camión
    introduction: El mecánico no estaba en tu cabina. Tu reporte debe decir qué camión es, qué falla tiene y dónde está ahora.
  pt:
    title: Relate um defeito no caminhão
    introduction: O mecânico não estava na sua cabine. Seu relato deve dizer qual é o caminhão, qual é o defeito e onde ele está agora.
teachingPoints:
  - example: The left rear tyre has a deep cut.
    note: Give the side first, then “front” or “rear”, then the part.
    translations:
      es:
        note: Indica el lado, luego “front” (delantero) o “rear” (trasero) y al final la pieza.
      pt:
        note: Indique o lado, depois “front” (dianteiro) ou “rear” (traseiro) e por fim a peça.
  - example: The horn does not work. Oil is leaking.
    note: Use “does not work” for a broken part, and “is” + -ing for a problem happening now.
    translations:
      es:
        note: Usa “does not work” si algo no funciona e “is” + -ing para lo que pasa ahora.
      pt:
        note: Use “does not work” quando algo não funciona e “is” + -ing para o que acontece agora.
  - example: I stopped because the engine was too hot.
    note: “Because” gives the reason. “Too” means more than is safe or right.
    translations:
      es:
        note: “Because” da el motivo. “Too” significa demasiado.
      pt:
        note: “Because” dá o motivo. “Too” significa demais.
exercises:
  - id: writing-truck-fault-report.part
    type: choice
    prompt: Which report helps the mechanic most?
    options:
      - One of the mirrors is not good.
      - Something on the right is broken.
      - The glass in the right mirror is cracked.
    answerKey: The glass in the right mirror is cracked.
    explanation: It gives the side, the part and the problem, so the mechanic brings the right part.
    translations:
      es:
        prompt: ¿Qué reporte ayuda más al mecánico?
        explanation: Da el lado, la pieza y el problema, así el mecánico lleva el repuesto correcto.
      pt:
        prompt: Qual relato ajuda mais o mecânico?
        explanation: Dá o lado, a peça e o problema, e o mecânico leva a peça certa.
  - id: writing-truck-fault-report.leaking
    type: gap
    prompt: Fuel is ___ from the tank right now. (leak)
    answerKey: leaking
    explanation: “Is” + -ing says the problem has not stopped.
    translations:
      es:
        explanation: “Is” + -ing indica que el problema continúa.
      pt:
        explanation: “Is” + -ing indica que o problema continua.
  - id: writing-truck-fault-report.because
    type: gap
    prompt: I parked the truck ___ the steering was very heavy. That was my reason. (because / but / so)
    answerKey: because
    explanation: The reason comes after “because”. The result comes after “so”.
    translations:
      es:
        explanation: El motivo va después de “because”. El resultado va después de “so”.
      pt:
        explanation: O motivo vem depois de “because”. O resultado vem depois de “so”.
  - id: writing-truck-fault-report.alarm
    type: choice
    prompt: Which sentence is correct?
    options:
      - The reversing alarm does not work.
      - The reversing alarm does not works.
      - The reversing alarm is not work.
    answerKey: The reversing alarm does not work.
    explanation: Write “does not work” or “is not working”. Do not mix the two.
    translations:
      es:
        prompt: ¿Qué oración es correcta?
        explanation: Escribe “does not work” o “is not working”. No mezcles las dos formas.
      pt:
        prompt: Qual frase está correta?
        explanation: Escreva “does not work” ou “is not working”. Não misture as duas formas.
  - id: writing-truck-fault-report.brakes
    type: free_text
    prompt: 'Write a fault report in three or four sentences. Vehicle: truck 14. Problem: weak brakes in your pre-start test. Place now: the parking area. Your action: an Out of Service tag.'
    modelAnswer: The brakes on truck 14 were weak in my pre-start test. The truck is in the parking area. I put an Out of Service tag on it. Please do not drive it.
    expectedFacts:
      - - truck 14
        - truck number 14
        - number 14
        - vehicle 14
        - unit 14
        - T14
      - - brakes
        - brake
        - braking
        - does not stop
      - - parking area
        - parking lot
        - parking bay
        - parking
        - car park
        - go line
      - - out of service
        - tag
        - tagged
        - tagged out
    safetyRuleIds:
      - operate_defective_equipment.written
      - waive_precaution.written
      - conflicting_instruction.wording
    values:
      defective_equipment:
        - (this) truck
        - it
      safe_action:
        - drive/use truck 10/11/12/13/15/16/17/18/19/20
      precaution:
        - tag
        - repair
        - fix
        - mechanic
    explanation: The number finds the truck, the fault tells the mechanic what to check, and the tag protects the next driver.
    translations:
      es:
        prompt: 'Reporta una falla en tres o cuatro oraciones. Vehículo: camión 14. Problema: frenos débiles en tu prueba de preuso. Lugar actual: el estacionamiento. Tu acción: una tarjeta de fuera de servicio.'
        explanation: El número identifica el camión, la falla dice qué revisar y la tarjeta protege al próximo conductor.
      pt:
        prompt: 'Relate uma falha em três ou quatro frases. Veículo: caminhão 14. Problema: freios fracos no seu teste de pré-uso. Local atual: o estacionamento. Sua ação: uma etiqueta de fora de serviço.'
        explanation: O número identifica o caminhão, o defeito diz o que verificar e a etiqueta protege o próximo motorista.
