name:
  it: Asciugamano
  en: Towel
synonyms:
  it: [telo da bagno, telo mare]
  en: [bath towel, beach towel]
keywords:
  it: [asciugamani di spugna, lavetta]
  en: [hand towel, washcloth, flannel, facecloth]
frequency: 2
cases:
  - when:
      it: Tessuto pulito
      en: Clean fabric
    qualifiers: [clean]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
  - when:
      it: Con sporco o muffa
      en: Soiled or mouldy
    qualifiers: [dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
