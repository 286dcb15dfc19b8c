name:
  it: Bavaglino
  en: Bib
synonyms:
  it: [bavaglio, bavetta]
  en: [baby bib]
frequency: 2
cases:
  - when:
      it: Di stoffa, pulito
      en: Cloth, clean
    qualifiers: [fabric, clean]
    keywords:
      it: [mussola]
      en: [muslin, burp cloth]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
  - when:
      it: Monouso o di silicone
      en: Disposable or silicone
    qualifiers: [plastic, rubber, paper]
    keywords:
      it: [bavaglino monouso]
      en: [disposable bib]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
