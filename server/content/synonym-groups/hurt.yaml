id: hurt
phrases:
  - hurt
  - injured
  - injury
  - injure
  - wounded
  - wound
  - harmed
  - casualty
  - accident
