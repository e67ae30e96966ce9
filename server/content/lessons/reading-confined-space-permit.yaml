id: reading-confined-space-permit
skill: reading
level: B1
settings:
  - plant
title: A confined space permit
introduction: A permit allows named people to do one job, in one place, for a limited time. Check all of these before you sign it.
translations:
  es:
    title: Permiso de espacio confinado
    introduction: Un permiso autoriza a ciertas personas a hacer un trabajo, en un lugar y por un tiempo limitado. Revisa todo eso antes de firmarlo.
  pt:
    title: Permissão para espaço confinado
    introduction: Uma permissão autoriza certas pessoas a fazer um trabalho, em um local e por tempo limitado. Confira tudo isso antes de assinar.
teachingPoints:
  - example: Valid until 15:00
    note: After this time the permit “expires”, and work must stop.
    translations:
      es:
        note: Después de esa hora el permiso vence (“expires”) y el trabajo debe parar.
      pt:
        note: Depois desse horário a permissão vence (“expires”) e o trabalho deve parar.
  - example: entrant, attendant
    note: The “entrant” goes inside. The “attendant” watches from outside.
    translations:
      es:
        note: El “entrant” entra. El “attendant” es el vigía y se queda afuera.
      pt:
        note: O “entrant” entra. O “attendant” é o vigia e fica do lado de fora.
  - example: Flammable gas below 5% LEL
    note: LEL is the lower explosive limit. Limits differ between sites, so read your permit.
    translations:
      es:
        note: 'LEL es el límite inferior de explosividad. Los límites cambian según el sitio: lee tu permiso.'
      pt:
        note: 'LEL é o limite inferior de explosividade. Os limites mudam conforme o local: leia sua permissão.'
document:
  kind: permit
  title: Confined space entry permit
  subtitle: No. CS-0417, flotation cell 4
  fields:
    - label: Work allowed
      value: Inspect and wash the inside. No hot work.
    - label: Valid
      value: '9 August, 08:00 to 14:00'
    - label: Entrants
      value: Luis Mamani, Beatriz Rocha
    - label: Attendant
      value: Dan Wright
    - label: Issued by
      value: Helen Okafor
    - label: Gas test at 07:50
      value: Oxygen 20.9%, flammable gas 0% LEL, H2S 0 ppm
  sections:
    - heading: Isolation
      text: Agitator, feed, air and reagent lines are isolated, locked and tested. Each entrant must fit a personal lock before entry.
    - heading: Limits at this site
      text: Oxygen 19.5% to 23.5%. Flammable gas below 5% LEL. H2S below 1 ppm. Entrants must wear a gas detector at all times. Test the air again after any break of more than 30 minutes.
    - heading: Emergency
      text: If a detector alarms, leave immediately. The attendant calls the rescue team on channel 1 and must not enter for any reason. If the attendant has to leave, all entrants must come out first.
exercises:
  - id: reading-confined-space-permit.who
    type: choice
    prompt: Who is allowed inside the cell?
    options:
      - Luis and Beatriz
      - Luis, Beatriz and Dan
      - Dan and Helen
      - Anyone with a lock
    answerKey: Luis and Beatriz
    explanation: Only the named entrants go in. The attendant and the issuer have other jobs.
    translations:
      es:
        prompt: ¿Quién puede entrar a la celda?
        explanation: Solo entran los “entrants” nombrados. El vigía y quien emite el permiso tienen otras funciones.
      pt:
        prompt: Quem pode entrar na célula?
        explanation: Só entram os “entrants” indicados. O vigia e quem emite a permissão têm outras funções.
  - id: reading-confined-space-permit.weld
    type: choice
    prompt: Luis finds a crack and wants to weld it. Does this permit allow that?
    options:
      - Yes, because the gas test was good.
      - No, because welding is hot work.
      - Yes, if he finishes before 14:00.
    answerKey: No, because welding is hot work.
    explanation: “Hot work” means welding, cutting or grinding. A different job needs a different permit.
    translations:
      es:
        prompt: Luis encuentra una grieta y quiere soldarla. ¿El permiso lo autoriza?
        explanation: “Hot work” es soldar, cortar o esmerilar. Otro trabajo requiere otro permiso.
      pt:
        prompt: Luis encontra uma trinca e quer soldá-la. A permissão autoriza isso?
        explanation: “Hot work” é soldar, cortar ou esmerilhar. Outro trabalho exige outra permissão.
  - id: reading-confined-space-permit.retest
    type: gap
    prompt: Everyone takes a 45-minute lunch. Before they go back in, someone must ___ the air again.
    answerKey: test
    acceptedAnswers:
      - check
      - retest
      - re-test
    explanation: The break was longer than 30 minutes, which is this site's limit. Air can change quickly.
    translations:
      es:
        explanation: La pausa duró más de 30 minutos, el límite de este sitio. El aire puede cambiar rápido.
      pt:
        explanation: A pausa durou mais de 30 minutos, o limite deste local. O ar pode mudar rápido.
  - id: reading-confined-space-permit.limit
    type: choice
    prompt: Which reading is outside this site's limits?
    options:
      - Oxygen 18.9%
      - Oxygen 21.0%
      - Flammable gas 1% LEL
      - H2S 0 ppm
    answerKey: Oxygen 18.9%
    explanation: At this site, oxygen must be between 19.5% and 23.5%. At 18.9%, nobody can stay inside.
    translations:
      es:
        prompt: ¿Qué lectura está fuera de los límites de esta mina?
        explanation: En este sitio, el oxígeno debe estar entre 19.5% y 23.5%. Con 18.9% nadie puede quedarse adentro.
      pt:
        prompt: Qual leitura está fora dos limites desta mina?
        explanation: Neste local, o oxigênio deve ficar entre 19,5% e 23,5%. Com 18,9%, ninguém pode ficar lá dentro.
  - id: reading-confined-space-permit.collapse
    type: choice
    prompt: Beatriz collapses inside. What must Dan do?
    options:
      - Stay outside and call the rescue team.
      - Go in quickly and pull her out.
      - Walk to the office to tell Helen.
    answerKey: Stay outside and call the rescue team.
    explanation: “Not for any reason” includes rescue. The same air would harm him too.
    translations:
      es:
        prompt: Beatriz se desmaya adentro. ¿Qué debe hacer Dan?
        explanation: “Not for any reason” incluye el rescate. El mismo aire también lo afectaría a él.
      pt:
        prompt: Beatriz desmaia lá dentro. O que Dan deve fazer?
        explanation: “Not for any reason” inclui o resgate. O mesmo ar também faria mal a ele.
  - id: reading-confined-space-permit.expiry
    type: gap
    prompt: At 14:15 the permit is no longer ___, so nobody can enter. (a word from the permit)
    answerKey: valid
    explanation: The permit is valid only from 08:00 to 14:00, even if the job is not finished.
    translations:
      es:
        explanation: El permiso solo es válido de 08:00 a 14:00, aunque el trabajo no haya terminado.
      pt:
        explanation: A permissão só vale das 08:00 às 14:00, mesmo que o trabalho não tenha terminado.
