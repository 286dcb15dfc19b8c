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
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
warnings: [ruined-textile]
