name:
  it: Tappo sintetico del vino
  en: Synthetic cork
synonyms:
  it: [tappo in finto sughero]
  en: [plastic cork]
keywords:
  it: [tappo sintetico, tappo di silicone del vino]
  en: []
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - detach-from-pack
      - it: Si riconosce perché è liscio e uniforme, senza venature.
        en: You can tell it by its smooth, even surface with no grain.
    basis:
      principle: plastic-packaging
