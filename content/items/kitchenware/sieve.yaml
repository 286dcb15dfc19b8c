name:
  it: Colino
  en: Sieve
synonyms:
  it: [passino, setaccio]
  en: [strainer, flour sifter]
keywords:
  it: [infusore per tè]
  en: [tea strainer, tea infuser]
frequency: 1
cases:
  - when:
      it: Piccolo o di plastica
      en: Small or plastic
    qualifiers: [small, plastic]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Grande, di metallo o legno
      en: Large, metal or wood
    qualifiers: [large, metal, wood]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
