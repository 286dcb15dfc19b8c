name:
  it: Vetri rotti
  en: Broken glass
synonyms:
  it: [cocci di vetro, frammenti di vetro]
  en: [glass shards, shattered glass]
keywords:
  it: [schegge di vetro]
  en: []
frequency: 2
cases:
  - when:
      it: Di bicchieri, specchi o altro
      en: From glasses, mirrors or other
    qualifiers: [crystal]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: other-glass-ceramics
  - when:
      it: Di bottiglie o vasetti
      en: From bottles or jars
    keywords:
      it: [bottiglia rotta, vasetto rotto, cocci di bottiglia]
      en: [broken bottle, broken jar]
    streamId: glass
    steps:
      - it: Raccogli i pezzi con guanti e paletta.
        en: Pick up the pieces with gloves and a dustpan.
    basis:
      principle: glass-packaging
