name:
  it: Specchietto da borsa
  en: Pocket mirror
synonyms:
  it: [specchietto da trucco]
  en: [compact mirror, make-up mirror]
frequency: 1
cases:
  - when:
      it: Senza luce
      en: Without a light
    streamId: residual
    steps: [wrap-sharp]
    basis:
      source: coreve
  - when:
      it: Con luce
      en: With a light
    qualifiers: [electric]
    keywords:
      it: [specchio da trucco con luce]
      en: [lighted make-up mirror]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
warnings: [not-glass]
