id: tools
phrases:
  - tool
  - gear
  - stuff
  - equipment
  - bag
  - bar
  - kit
  - things
  - them
  - toolbox
