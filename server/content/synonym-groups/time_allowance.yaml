id: time_allowance
phrases:
  - (you) (can) (have/got/get/take/make-it) 2/3/5/10/15/20/30 (more) [minutes] (only/max/maximum/tops/at-most)
  - you (can) have/have-got/get 2/3/5/10/15/20/30 (more)
  - make it 2/3/5/10/15/20/30
  - i (can) give you/them 2/3/5/10/15/20/30 (more) ([minutes])
  - 2/3/5/10/15 ([minutes]) is [fine]/acceptable
  - 2/3/5/10/15 only/max/maximum/tops/at-most
  - half hour (over/more) only/max/maximum/tops/at-most
  - take/have 2/3/5/10
