name:
  it: Tappo di plastica
  en: Plastic cap
synonyms:
  it: [coperchio di plastica]
  en: [plastic lid, plastic bottle top]
keywords:
  it: [tappo del latte, tappo dosatore, coperchio del bicchiere da asporto]
  en: [milk cap, coffee cup lid, tub lid]
frequency: 3
cases:
  - streamId: plastic-metal
    steps:
      - it: Toglilo da vetro e cartoni.
        en: Take it off glass and cartons.
      - it: Se è legato a una bottiglia di plastica, lascialo attaccato.
        en: If it is tethered to a plastic bottle, leave it on.
    basis:
      principle: plastic-packaging
