name:
  it: Insetti morti
  en: Dead insects
synonyms:
  it: [insetti]
  en: [insects, bugs]
keywords:
  it: [scarafaggi, blatte, cimici, mosche]
  en: [cockroaches, flies]
frequency: 2
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
