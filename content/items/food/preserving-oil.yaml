name:
  it: Olio delle conserve
  en: Oil from tins and jars
synonyms:
  it: [olio del tonno, olio dei sottoli]
  en: [tuna oil, oil from preserves]
keywords:
  it: [olio delle acciughe, olio delle scatolette]
  en: [sardine oil]
frequency: 3
cases:
  - streamId: oil
    steps:
      - collect-oil-apart
      - it: Puoi unirlo all'olio di frittura.
        en: You can add it to your frying oil.
    basis:
      principle: used-oil
warnings: [never-drain]
