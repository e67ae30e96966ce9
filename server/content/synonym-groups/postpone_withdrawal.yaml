id: postpone_withdrawal
phrases:
  - finish/complete/finish-off/wrap-up ... first/sample/sampling/round/row/bolt/bolting/bucket/load/job/mesh/sheet/ring/cut/hole
  - keep/continue/carry-on/resume (on/with) work/bolt/drill/muck/bog/load/sample
  - do/put/get/take/install 1/2/3/another/last/few/couple (of) (more/last) bolt/row/bucket/load/sample/hole/sheet
  - pack (up) ... first/before
