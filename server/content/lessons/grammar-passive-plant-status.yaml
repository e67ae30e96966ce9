id: grammar-passive-plant-status
skill: grammar
level: B2
settings:
  - plant
title: Being done or been done?
introduction: Plant status is usually given in the passive, because the equipment matters more than the person. Small changes in the verb separate finished work from work in progress.
translations:
  es:
    title: ¿Being done o been done?
    introduction: El estado de la planta suele darse en voz pasiva, porque importa más el equipo que la persona. Pequeños cambios del verbo separan lo terminado de lo que sigue en curso.
  pt:
    title: Being done ou been done?
    introduction: A situação da usina costuma vir na voz passiva, pois o equipamento importa mais que a pessoa. Pequenas mudanças no verbo separam o concluído do que está em andamento.
teachingPoints:
  - example: The liners are being replaced.
    note: '“Being” + participle: in progress. People may still be inside.'
    translations:
      es:
        note: '“Being” + participio: en curso. Aún puede haber gente adentro.'
      pt:
        note: '“Being” + particípio: em andamento. Ainda pode haver gente lá dentro.'
  - example: The guard has been refitted.
    note: '“Has been” + participle: the work is finished.'
    translations:
      es:
        note: '“Has been” + participio: el trabajo terminó.'
      pt:
        note: '“Has been” + particípio: o trabalho terminou.'
  - example: The air must be tested by a gas tester.
    note: “Must be” gives a requirement, and “by” says who is responsible.
    translations:
      es:
        note: “Must be” da un requisito y “by” nombra al responsable.
      pt:
        note: “Must be” dá uma exigência e “by” indica o responsável.
exercises:
  - id: grammar-passive-plant-status.inside
    type: choice
    prompt: Which status warns you that people are probably inside the mill now?
    options:
      - The mill has been relined.
      - The mill is due to be relined.
      - The mill is being relined.
    answerKey: The mill is being relined.
    explanation: “Is being relined” is happening now, so the isolation must stay on.
    translations:
      es:
        explanation: '“Is being relined” ocurre ahora: el bloqueo debe mantenerse.'
      pt:
        explanation: '“Is being relined” acontece agora: o bloqueio deve continuar.'
  - id: grammar-passive-plant-status.been
    type: gap
    prompt: The spill has ___ cleaned up, and the walkway is open again. (be)
    answerKey: been
    explanation: After “has”, use “been”. It reports a finished job with a result now.
    translations:
      es:
        explanation: Tras “has” va “been”. Informa de un trabajo terminado con resultado actual.
      pt:
        explanation: Após “has” vem “been”. Relata um trabalho concluído com resultado atual.
  - id: grammar-passive-plant-status.kept
    type: gap
    prompt: Xanthate must be ___ dry and away from heat. (keep)
    answerKey: kept
    explanation: 'The passive needs the participle, and “keep” is irregular: “kept”.'
    translations:
      es:
        explanation: 'La pasiva necesita el participio, y “keep” es irregular: “kept”.'
      pt:
        explanation: 'A passiva exige o particípio, e “keep” é irregular: “kept”.'
  - id: grammar-passive-plant-status.yet-to
    type: choice
    prompt: “The tank has yet to be tested.” What is the status of the test?
    options:
      - It has just been done.
      - It has been done twice.
      - It still has not been done.
    answerKey: It still has not been done.
    explanation: “Has yet to be” contains no “not”, but it means the job is still waiting.
    translations:
      es:
        explanation: “Has yet to be” no lleva “not”, pero significa que aún no se hizo.
      pt:
        explanation: “Has yet to be” não tem “not”, mas significa que ainda não foi feito.
  - id: grammar-passive-plant-status.transform
    type: choice
    prompt: 'Put this in the passive, keeping the time: “Someone bypassed the interlock last night.”'
    options:
      - The interlock was bypassed last night.
      - The interlock has bypassed last night.
      - The interlock is bypassed last night.
    answerKey: The interlock was bypassed last night.
    explanation: A finished time such as “last night” takes “was” + participle.
    translations:
      es:
        explanation: Un tiempo terminado como “last night” pide “was” + participio.
      pt:
        explanation: Um tempo encerrado como “last night” pede “was” + particípio.
  - id: grammar-passive-plant-status.by
    type: gap
    prompt: A personal lock must only be removed ___ the person who fitted it.
    answerKey: by
    explanation: “By” introduces the person who acts. “For” would mean on their behalf.
    translations:
      es:
        explanation: “By” introduce a quien actúa. “For” significaría en su nombre.
      pt:
        explanation: “By” apresenta quem age. “For” significaria em nome da pessoa.
