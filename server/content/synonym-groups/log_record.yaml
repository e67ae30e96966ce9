id: log_record
phrases:
  - logbook/log-book/log/book/paperwork/record/report/notes/write-up
