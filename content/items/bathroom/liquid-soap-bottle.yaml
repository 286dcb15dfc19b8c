name:
  it: Flacone di sapone
  en: Soap bottle
synonyms:
  it: [sapone liquido, bagnoschiuma, docciaschiuma]
  en: [liquid soap, shower gel, body wash]
keywords:
  it: [detergente intimo, ricarica del sapone, bagnodoccia, dispenser del sapone]
  en: [hand soap, bubble bath, soap refill pouch, soap pump]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: perseidi-blog
parts: [pump-or-trigger]
warnings: [leftover-is-residual]
