name:
  it: Coperchio del barattolo
  en: Jar lid
synonyms:
  it: [tappo a vite di metallo, tappo di metallo]
  en: [metal lid, screw cap]
keywords:
  it: [capsula del vasetto, tappo a vite, tappo di alluminio, coperchio di latta, twist off]
  en: [tin lid, can lid, canning lid, screw top]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      source: ama-packaging
warnings: [not-glass]
