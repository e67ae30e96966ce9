# In a list of entry controls, the bare noun means the test: "permit, gas and standby".
id: gas_check_item
phrases:
  - '[gas_test]'
  - gas/gases/atmosphere/o-2/lel
