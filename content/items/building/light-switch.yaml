name:
  it: Interruttore
  en: Light switch
synonyms:
  it: [presa a muro, salvavita]
  en: [wall socket, circuit breaker]
keywords:
  it: [presa elettrica, quadro elettrico, fusibile, dimmer, magnetotermico]
  en: [electrical outlet, fuse box, fuse, dimmer]
frequency: 1
cases:
  - streamId: electricals
    steps: [mains-off, small-device-take-back]
    basis:
      principle: electrical
parts:
  - name:
      it: Placca di plastica
      en: Plastic faceplate
    streamId: residual
    basis:
      principle: plastic-object
