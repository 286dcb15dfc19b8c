name:
  it: Sigillo di plastica
  en: Plastic seal
synonyms:
  it: [anello del tappo, sigillo di garanzia]
  en: [tamper seal, cap ring]
keywords:
  it: []
  en: [safety seal]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      principle: plastic-packaging
