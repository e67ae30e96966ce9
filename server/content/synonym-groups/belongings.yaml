id: belongings
phrases:
  - box/shovel/camera/boots/tool/gear/stuff/things/bag/backpack/toolbox/phone/wallet/keys/lunch/lunchbox/jacket/helmet/bottle/sample/clipboard/tablet/notebook/logbook/tripod
