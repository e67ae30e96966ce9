id: written_record
phrases:
  - report/statement/record/file/paperwork/book/system/log/notification/form/summary
  - notes
