name:
  it: Cavalletto da pittore
  en: Easel
synonyms:
  it: [cavalletto per dipingere]
  en: [artist easel]
keywords:
  it: [telaio per tessitura]
  en: [weaving loom]
frequency: 1
cases:
  - streamId: bulky
    steps: [fold-and-tie]
    basis:
      principle: wood-metal-object
