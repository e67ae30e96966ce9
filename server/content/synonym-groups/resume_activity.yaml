id: resume_activity
phrases:
  - go/pass/overtake/enter/proceed/continue/resume/carry-on/move-off/move-on/pull-out/start/restart/fire/blast/shoot/detonate/reopen
  - drive/head/heading/come/move/walk (back) in/on/down/up/through/past/around
  - let ... through/in/past
  - open road/gate/ramp/level
  - make own way
  - wave you/him/them on/through/in
