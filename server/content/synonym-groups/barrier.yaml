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
  - barricading
  - bunting
  - flagging
  - mesh
  - gate
  - no entry sign
