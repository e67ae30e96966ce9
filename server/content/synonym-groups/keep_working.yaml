id: keep_working
phrases:
  - keep/continue/carry-on (on/them) work/going/load/dig/drill/bolt/haul/clean
  - let ... finish/continue/carry-on/keep-working
  - they/crew/he/she can/could/may (still) stay/continue/finish/work/carry-on/keep
  - finish/complete ... first
  - finish/wrap up/off
  - push/press on
