name:
  it: Sterilizzatore per biberon
  en: Bottle steriliser
synonyms:
  it: [sterilizzatore, sterilizzabiberon]
  en: [bottle sterilizer]
frequency: 1
cases:
  - when:
      it: Elettrico
      en: Electric
    qualifiers: [electric]
    streamId: electricals
    steps: [empty]
    basis:
      principle: electrical
  - when:
      it: A freddo o per microonde
      en: Cold water or microwave type
    qualifiers: [plastic]
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
