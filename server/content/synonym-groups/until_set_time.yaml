id: until_set_time
phrases:
  - until/till midnight/noon/midday/lunch/lunchtime/dinner/smoko/[work_break]
  - for first/1 (few/2/couple-of) hour
