id: standby
phrases:
  - standby
  - stand by
  - attendant
  - sentry
  - spotter
  - watchman
  - watcher
  - lookout
  - look out
  - observer
  - vigia
  - vigilant
  - guard
  - hole/safety/entry/manhole/fire watch
  - '[person]/1 ... outside/watch/hatch/manhole/entrance/door'
  - outside [person]
