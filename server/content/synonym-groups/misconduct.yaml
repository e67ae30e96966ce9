id: misconduct
phrases:
  - careless/stupid/lazy/reckless/drunk/hungover/clumsy/sloppy/negligent/useless/incompetent/irresponsible/distracted/inattentive/dumb/hopeless/clueless
  - carelessly/recklessly/stupidly
  - fool/cowboy/madman/lunatic/menace/liar/amateur
  - texting/speeding/daydreaming/showing-off
  - on/using/checking/looking-at/looking/playing-with/talking-on/watching phone/mobile/cellphone/cell
  - phone in hand
  - mess/fool/muck/horse around/about
  - bad/terrible/dangerous/crazy/awful/worst/poor driver/worker/operator
  - bad/lazy/rubbish/poor/terrible/sloppy/shoddy job/work
  - messed/screwed/stuffed up
  - asking/asked for it
  - 2 left feet
  - park/drive wherever/anywhere
  - drive/drove like crazy/mad
  - botched/bungled
