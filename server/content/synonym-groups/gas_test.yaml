id: gas_test
phrases:
  - gas/air/atmosphere/atmospheric/oxygen (quality/level) test/tested/check/checked/monitor/monitored/reading/measurement/measured/detector/detection/sample/clearance/tester/meter
  - test/tested/check/measure/measurement/monitor/sample/sniff/reading/analyse/analyze/verify/control (of/for/on) gas/air/atmosphere/oxygen
  - gas/air/atmosphere/oxygen ... tested/checked/measured/to-test/to-check/to-measure
  - sniff test
  - gas/air/atmosphere/oxygen ... safe/okay/good/clear/breathable/level/sniffed/sampled/verified
  - sniffer
  - measure/test/check/monitor/sniff ... gas/air/atmosphere/oxygen
  - test/check/measure/monitor/sniff/verify/analyse/analyze/evaluate/prove/sample/read/revise/control/examine/detect/medition/mensuration/analysis/evaluation/verification/monitoring/measurement/proof/exam ... gas/air/atmosphere/oxygen/fumes/vapour/vapor
  - air/atmospheric/oxygen analysis/evaluation/verification/control/sampling/quality/result/assessment
  - multigas
  - multi gas
  - detector
  - what we ... breathing
  - safe/okay/fit/good to breathe
  - oxygen/o-2/h-2-s ... test/check/reading
  - meter/monitor/probe in/into/down ... cell/hole/hatch/there/tank
  - gastest
