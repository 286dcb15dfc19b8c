name:
  it: Struccante
  en: Make-up remover
synonyms:
  it: [latte detergente, acqua micellare]
  en: [facial cleanser, micellar water]
keywords:
  it: [tonico viso, detergente viso]
  en: [face wash, skin toner]
frequency: 2
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
