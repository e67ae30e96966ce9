id: supporting_action
# Harmless offers of evidence, first aid or help for the responders.
phrases:
  - send/give/make/pull/get/bring/keep/save/do/put-together/hand ... copy/note/notebook/log/footage/dashcam/video/photo/picture/list/sketch/diagram/map/figure/statement/summary/record/data/witness/timeline
  - sketch/email/forward/provide/share/attach/download/print/compile/describe/volunteer/cooperate/willing-to-tell/happy-to-tell
  - flag/wave them/you/[emergency_service] in/down
  - keep [casualty]/hand/arm/foot/leg/ankle/head/eye ... seated/sitting/lying/raised/high/comfortable/awake/flat/company/supported/straight/not-moving
  - help you/them/[emergency_service]
  - can help her/him
  - (help) carry/bring/take ... bag/stretcher/kit
  - shine/flash/point/hold/leave/keep ... torch/lamp/light
  - keep/leave ... phone/radio/line/speaker/blower/fan/probe
  - redirect/divert/reroute/relieve
  - post/put/station ... sentry/guard
  - open/unlock/hold/prop ... door/gate
  - get/find/bring/fetch him/her (something/some) blanket/chair/seat/dry/warm/clean
  - have/take look at ... photo/picture/footage/video/note
