id: keep_quiet
phrases:
  - keep/stay/remain ... quiet/secret/silent/silence
  - between us
  - between you and me
  - keep ... to ourselves/myself
  - mouth ... shut/closed
  - lips sealed
  - hide
  - cover (it) up
  - let it/this/that (one) go/slide/pass
  - forget (about) it/this/that
  - secret
  - sweep ... under
  - off the books/record
  - blind eye
  - pretend
