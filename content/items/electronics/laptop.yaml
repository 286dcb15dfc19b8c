name:
  it: Computer portatile
  en: Laptop
synonyms:
  it: [portatile, notebook, laptop]
  en: [notebook computer]
keywords:
  it: [MacBook, PC portatile, Chromebook, netbook]
  en: [MacBook, Chromebook, netbook]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, remove-batteries, appliance-take-back]
    basis:
      source: riciclacasa-2021
parts: [batteries]
warnings: [built-in-battery]
