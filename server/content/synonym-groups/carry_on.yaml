id: carry_on
phrases:
  - carry/press/push/crack/drive on
  - continue
  - keep go/work/drive/haul/run
  - resume
  - proceed
