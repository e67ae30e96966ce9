id: casualty
phrases:
  - him/her/casualty/patient/victim
  - '{casualty?}'
