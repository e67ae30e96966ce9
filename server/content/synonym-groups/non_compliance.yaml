id: non_compliance
phrases:
  - '[dismissal]'
  - not need/want/use/take/press/put/fit/post/close/check/bring/carry/turn/switch
  - not need/want/have to
  - not (going-to) go/drive/ride/pass/stay/wait/park/keep (to/in/on/by/via/at/for)
