name:
  it: Vetro
  en: Glass
synonyms:
  it: [imballaggi in vetro, contenitori di vetro]
  en: [glass packaging, glass containers]
keywords:
  it: [vetro colorato]
  en: [coloured glass]
frequency: 3
cases:
  - when:
      it: Bottiglie e vasetti
      en: Bottles and jars
    streamId: glass
    steps: [empty-uncap]
    basis:
      source: glass-campaign-2023
  - when:
      it: Altri oggetti, pochi
      en: Other objects, a few
    qualifiers: [crystal, small]
    keywords:
      it: [oggetto di vetro, vetro temperato, vetroceramica]
      en: [glass object, tempered glass]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
  - when:
      it: Lastre o grandi quantità
      en: Sheets or large amounts
    qualifiers: [large]
    streamId: bulky
    steps: [wrap-sharp, check-centre]
    basis:
      source: coreve
