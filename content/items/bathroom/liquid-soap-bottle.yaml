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
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: perseidi-blog
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
parts: [pump-or-trigger]
