name:
  it: Secchio
  en: Bucket
synonyms:
  it: [secchio di plastica, secchio del mocio]
  en: [pail, mop bucket]
keywords:
  it: [strizzatore]
  en: [mop wringer]
frequency: 1
cases:
  - when:
      it: Di plastica, piccolo
      en: Plastic, small
    qualifiers: [plastic, small]
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
  - when:
      it: Grande o di metallo
      en: Large or metal
    qualifiers: [large, metal]
    streamId: bulky
    steps: [empty]
    basis:
      principle: bulky-object
warnings:
  - it: Con plastica e metalli vanno solo i secchi vuoti che erano la confezione di un prodotto.
    en: Only empty buckets that were a product’s packaging go with plastic and metal.
