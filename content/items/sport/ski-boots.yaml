name:
  it: Scarponi da sci
  en: Ski boots
synonyms:
  it: [scarponi da snowboard]
  en: [snowboard boots]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate]
    basis:
      principle: hard-plastic-object
warnings:
  - it: Se sono riscaldati, sono rifiuti elettrici.
    en: Heated ones are electrical waste.
