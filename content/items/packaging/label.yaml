name:
  it: Etichetta
  en: Label
synonyms:
  it: [etichetta adesiva]
  en: [sticky label]
keywords:
  it: [etichetta di spedizione, etichetta del prezzo]
  en: [shipping label, price sticker]
frequency: 3
cases:
  - when:
      it: Adesiva o di tessuto
      en: Self-adhesive or fabric
    qualifiers: [fabric]
    streamId: residual
    steps: [detach-from-pack]
    basis:
      principle: no-separate-collection
  - when:
      it: Di carta, non adesiva
      en: Paper, not sticky
    qualifiers: [paper]
    keywords:
      it: [cartellino dei vestiti]
      en: [clothing tag, hang tag]
    streamId: paper
    steps: [detach-from-pack]
    basis:
      principle: clean-paper
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    keywords:
      it: [etichetta coprente della bottiglia]
      en: [shrink sleeve]
    streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      principle: plastic-packaging
