id: vocab-managing-risk
process: risk_management
settings:
  - open_pit
  - underground
  - plant
level: C1
title: Managing risk
translations:
  es:
    title: Gestión de riesgos
  pt:
    title: Gestão de riscos
items:
  - id: vocab-managing-risk.risk-assessment
    term: risk assessment
    definition: A structured judgement of what could cause harm, how badly, and what must be done about it.
    translations:
      es:
        definition: Un análisis estructurado de qué podría causar daño, con qué gravedad y qué hacer al respecto.
      pt:
        definition: Uma avaliação estruturada do que pode causar dano, com que gravidade e o que fazer a respeito.
    example: The risk assessment assumed dry weather, so it no longer holds.
    safetyCritical: true
    equivalents:
      es:
        - evaluación de riesgos
        - IPERC
        - ART
      pt:
        - análise de risco
        - APR
  - id: vocab-managing-risk.likelihood
    term: likelihood
    definition: The chance that a given event will actually occur.
    translations:
      es:
        definition: La posibilidad de que un evento dado llegue a ocurrir.
      pt:
        definition: A chance de um dado evento realmente ocorrer.
    example: A low likelihood is no comfort when the outcome would be fatal.
    safetyCritical: false
    equivalents:
      es:
        - probabilidad
      pt:
        - probabilidade
  - id: vocab-managing-risk.severity
    term: severity
    definition: The degree of harm that an event causes or could credibly cause.
    translations:
      es:
        definition: El grado de daño que un evento causa o podría razonablemente causar.
      pt:
        definition: O grau de dano que um evento causa ou poderia razoavelmente causar.
    example: We investigate according to potential severity rather than the actual outcome.
    safetyCritical: false
    equivalents:
      es:
        - severidad
        - gravedad
      pt:
        - severidade
        - gravidade
  - id: vocab-managing-risk.hierarchy-of-controls
    term: hierarchy of controls
    definition: The ranking of safeguards by reliability, from eliminating a hazard down to protective equipment.
    translations:
      es:
        definition: El orden de las medidas según su confiabilidad, desde eliminar el peligro hasta el equipo de protección.
      pt:
        definition: A ordem das medidas segundo a confiabilidade, desde eliminar o perigo até o equipamento de proteção.
    example: Retraining sits near the bottom of the hierarchy of controls.
    safetyCritical: true
    equivalents:
      es:
        - jerarquía de controles
      pt:
        - hierarquia de controles
  - id: vocab-managing-risk.critical-control
    term: critical control
    definition: A safeguard whose absence or failure would significantly raise the chance of a fatality.
    translations:
      es:
        definition: Una medida cuya ausencia o falla aumentaría mucho la posibilidad de una muerte.
      pt:
        definition: Uma medida cuja ausência ou falha aumentaria muito a chance de uma fatalidade.
    example: If a critical control cannot be verified, the job does not proceed.
    safetyCritical: true
    equivalents:
      es:
        - control crítico
      pt:
        - controle crítico
  - id: vocab-managing-risk.residual-risk
    term: residual risk
    definition: The exposure to harm that remains after all the chosen safeguards are in place.
    translations:
      es:
        definition: La exposición al daño que persiste tras aplicar todas las medidas elegidas.
      pt:
        definition: A exposição ao dano que permanece após a aplicação de todas as medidas escolhidas.
    example: Who has the authority to accept that level of residual risk?
    safetyCritical: true
    equivalents:
      es:
        - riesgo residual
      pt:
        - risco residual
  - id: vocab-managing-risk.reasonably-practicable
    term: reasonably practicable
    definition: Capable of being done without cost or effort grossly out of proportion to the safety gained.
    translations:
      es:
        definition: Que puede hacerse sin un costo o esfuerzo muy desproporcionado a la seguridad lograda.
      pt:
        definition: Que pode ser feito sem custo ou esforço muito desproporcional à segurança obtida.
    example: Remote loading is reasonably practicable here, so cost alone is no defence.
    safetyCritical: false
    equivalents:
      es:
        - razonablemente factible
      pt:
        - razoavelmente praticável
  - id: vocab-managing-risk.mitigate
    term: mitigate
    definition: To lessen the consequences of an event, as opposed to preventing it.
    translations:
      es:
        definition: Reducir las consecuencias de un evento, a diferencia de prevenirlo.
      pt:
        definition: Reduzir as consequências de um evento, em vez de preveni-lo.
    example: Sprinklers mitigate a belt fire, but they do nothing to stop one starting.
    safetyCritical: false
    equivalents:
      es:
        - mitigar
      pt:
        - mitigar
  - id: vocab-managing-risk.bow-tie-analysis
    term: bow-tie analysis
    definition: A diagram linking an unwanted event to its causes, its consequences and the barriers on each side.
    translations:
      es:
        definition: Un diagrama que une un evento no deseado con sus causas, sus consecuencias y las barreras de cada lado.
      pt:
        definition: Um diagrama que liga um evento indesejado às causas, às consequências e às barreiras de cada lado.
    example: The bow-tie analysis revealed that three barriers depend on the same sensor.
    safetyCritical: false
    equivalents:
      es:
        - análisis bow-tie
        - análisis de corbatín
      pt:
        - análise bow-tie
        - gravata-borboleta
  - id: vocab-managing-risk.management-of-change
    term: management of change
    definition: The formal review of any modification to plant, people or procedures before it takes effect.
    translations:
      es:
        definition: La revisión formal de toda modificación de equipos, personal o procedimientos antes de aplicarla.
      pt:
        definition: A análise formal de qualquer modificação de equipamentos, pessoal ou procedimentos antes de aplicá-la.
    example: Substituting a different hose should have triggered management of change.
    safetyCritical: true
    equivalents:
      es:
        - gestión del cambio
        - manejo del cambio
      pt:
        - gestão de mudanças
  - id: vocab-managing-risk.latent-condition
    term: latent condition
    definition: A weakness in design or organisation that lies unnoticed until it combines with other failures.
    translations:
      es:
        definition: Una debilidad de diseño u organización que pasa inadvertida hasta combinarse con otras fallas.
      pt:
        definition: Uma fragilidade de projeto ou organização que passa despercebida até se somar a outras falhas.
    example: The mislabelled isolator was a latent condition dating back to commissioning.
    safetyCritical: false
    equivalents:
      es:
        - condición latente
      pt:
        - condição latente
  - id: vocab-managing-risk.complacency
    term: complacency
    definition: A false sense of security that grows when a hazardous task has long gone well.
    translations:
      es:
        definition: Una falsa sensación de seguridad que crece cuando una tarea peligrosa lleva tiempo saliendo bien.
      pt:
        definition: Uma falsa sensação de segurança que cresce quando uma tarefa perigosa dá certo há muito tempo.
    example: A year without injuries can breed complacency.
    safetyCritical: true
    equivalents:
      es:
        - exceso de confianza
      pt:
        - excesso de confiança
        - acomodação
  - id: vocab-managing-risk.stop-work-authority
    term: stop-work authority
    definition: Every worker's right to halt a job that they believe is unsafe, without fear of reprisal.
    translations:
      es:
        definition: El derecho de todo trabajador a detener una tarea que considere insegura, sin temor a represalias.
      pt:
        definition: O direito de todo trabalhador de interromper uma tarefa que considere insegura, sem medo de represália.
    example: She exercised her stop-work authority, and the manager backed her.
    safetyCritical: true
    equivalents:
      es:
        - derecho a decir no
        - autoridad para detener el trabajo
      pt:
        - direito de recusa
    regionalVariants:
      - region: CA
        term: right to refuse
  - id: vocab-managing-risk.duty-of-care
    term: duty of care
    definition: The legal obligation to take reasonable steps to protect others from foreseeable harm.
    translations:
      es:
        definition: La obligación legal de tomar medidas razonables para proteger a otros de daños previsibles.
      pt:
        definition: A obrigação legal de tomar medidas razoáveis para proteger os outros de danos previsíveis.
    example: Contracting the work out does not relieve us of our duty of care.
    safetyCritical: false
    equivalents:
      es:
        - deber de protección
        - deber de cuidado
      pt:
        - dever de cuidado
  - id: vocab-managing-risk.escalate
    term: escalate
    definition: To refer a concern to someone more senior because it cannot be resolved at your level.
    translations:
      es:
        definition: Llevar un problema a alguien de mayor rango porque no puede resolverse en tu nivel.
      pt:
        definition: Levar um problema a alguém de nível superior porque ele não pode ser resolvido no seu.
    example: Unless the truck is stood down, I will have to escalate this to the mine manager.
    safetyCritical: true
    equivalents:
      es:
        - escalar
        - elevar a la jefatura
      pt:
        - escalar
        - levar à gerência
