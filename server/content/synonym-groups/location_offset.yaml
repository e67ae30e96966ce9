id: location_offset
phrases:
  - level/levels/heading/headings/floor/floors/kilometre/kilometer/km/metres/meters above/below/under/after/past/beyond/before/from/down-from/up-from
  - 1/2/3 along/down/up/over from
  - 1/level/heading/tank/building next-to/beside/after/before/opposite/behind
  - far/away from
  - long way after/past/before/from
