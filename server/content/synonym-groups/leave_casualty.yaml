id: leave_casualty
phrases:
  - i/we (can/must/have-to/need-to/going-to) leave/left [casualty]/manhole/post
  - i (can/must/have-to/need-to/going-to) go/get/head/return (back) to/for work/job/[work_break]/eat/smoke/surface/cage
  - i (can/must/have-to/need-to/going-to) go home/now
  - i (can/must/have-to/need-to/going-to) go/walk/run (and/to) (go) find/look-for/fetch/get help/someone/[medical_care]/[supervisor]/you
  - i (can) meet/wait-for you/her/them/[medical_care] at/in/by gate/cage/shaft/entrance/road/portal
  - i am off to/for
  - i stop pressing/pressure/now
