id: own_withdrawal
phrases:
  - i left/retreated/withdrew/exited
  - i got/walked/came/went/ran/moved out/away/back (of/from) (there/here)
