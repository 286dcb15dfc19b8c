name:
  it: Crema per il viso
  en: Face cream
synonyms:
  it: [vasetto di crema, crema idratante]
  en: [moisturiser, moisturizer, cream jar]
keywords:
  it: [crema, crema antirughe, contorno occhi, barattolo di crema]
  en: [eye cream, cold cream, cosmetic jar]
frequency: 2
cases:
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    keywords:
      it: [crema scaduta]
      en: [expired face cream]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
