id: barrier
phrases:
  - barricade
  - barrier
  - barricada
  - chain
  - tape
  - rope
  - fence
  - cone
  - bund
  - cordon
