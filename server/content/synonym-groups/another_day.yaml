id: another_day
phrases:
  - tomorrow
  - next week/time/shift/swing/month/day/roster
  - another day/time
  - other day
  - monday
  - tuesday
  - wednesday
  - thursday
  - friday
  - saturday
  - sunday
  - weekend
  - days off
  - in few/couple-of/2/3 days
  - in the morning
  - end of week/month
  - later this week
