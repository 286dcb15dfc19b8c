name:
  it: Assorbente interno
  en: Tampon
synonyms:
  it: [tampone mestruale]
  en: [menstrual tampon]
keywords:
  it: [Tampax, applicatore del tampone]
  en: [Tampax, tampon applicator]
frequency: 3
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      source: minimo-impatto-2009
parts: [card-box]
warnings: [never-flush]
