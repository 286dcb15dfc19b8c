name:
  it: Trofeo
  en: Trophy
synonyms:
  it: [coppa sportiva, medaglia]
  en: [medal, sports cup]
keywords:
  it: [targa premio]
  en: [award plaque]
frequency: 1
cases:
  - when:
      it: Piccolo o di plastica
      en: Small or plastic
    qualifiers: [small, plastic]
    streamId: residual
    steps:
      - it: Stacca la targhetta con il nome.
        en: Take off the name plate.
    basis:
      principle: no-separate-collection
  - when:
      it: Grande, di metallo
      en: Large, metal
    qualifiers: [large, metal]
    streamId: bulky
    steps: [take-apart]
    basis:
      principle: wood-metal-object
