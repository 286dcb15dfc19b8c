name:
  it: Asciugamano di carta
  en: Paper hand towel
synonyms:
  it: [carta asciugamani]
  en: [hand paper]
frequency: 3
cases:
  - when:
      it: Con sola acqua
      en: With water only
    streamId: organic
    steps: [wring-out]
    basis:
      source: ama-organic
  - when:
      it: Con sapone o cosmetici
      en: With soap or cosmetics
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: unrecyclable-paper
