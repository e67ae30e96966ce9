id: minor_precaution
phrases:
  - (safety/hard/cap) glasses/goggles/dust-mask/hat/helmet/gloves/boots/lamp/torch/light/rope/rag
