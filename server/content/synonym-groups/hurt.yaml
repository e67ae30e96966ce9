id: hurt
phrases:
  - hurt
  - injured
  - injury
  - injure
  - hurted
  - wounded
  - wound
  - harmed
  - casualty
  - accident
