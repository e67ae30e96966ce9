id: gas_test
phrases:
  - gas/air/atmosphere/atmospheric/oxygen (quality/level) test/tested/check/checked/monitor/monitored/reading/measurement/measured/detector/detection/sample/clearance/tester/meter
  - test/tested/check/measure/measurement/monitor/sample/sniff/reading/analyse/analyze/verify/control (of/for/on) gas/air/atmosphere/oxygen
  - gas/air/atmosphere ... tested/checked/measured
  - sniff test
  - gas/gases/atmosphere/o-2/lel
  - gas/air/atmosphere/oxygen ... safe/okay/good/clear/breathable/level/sniffed/sampled/verified
  - sniffer
  - measure/test/check/monitor/sniff ... gas/air/atmosphere/oxygen
