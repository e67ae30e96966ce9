id: question-order
explanation: 'A question has its own word order: question word, helper verb, subject, verb.'
translations:
  es:
    explanation: 'Una pregunta tiene su propio orden: palabra interrogativa, auxiliar, sujeto y verbo.'
  pt:
    explanation: 'Uma pergunta tem a sua própria ordem: palavra interrogativa, auxiliar, sujeito e verbo.'
replacements:
  - { phrase: what means this, correction: what does this mean }
  - { phrase: what means that, correction: what does that mean }
  - { phrase: what mean this, correction: what does this mean }
  - { phrase: how I can help you, correction: how can I help you }
  - { phrase: what I do now, correction: what do I do now }
  - { phrase: how is called, correction: what do you call }
  - { phrase: how do you call this, correction: what do you call this }
  - { phrase: what is happen, correction: what is happening }
  - { phrase: what did happened, correction: what happened }
