name:
  it: Ammorbidente
  en: Fabric softener
synonyms:
  it: [flacone dell'ammorbidente]
  en: [fabric conditioner]
keywords:
  it: [profumatore per bucato]
  en: [scent booster]
frequency: 2
cases:
  - when:
      it: Flacone vuoto
      en: Empty bottle
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: perseidi-blog
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
