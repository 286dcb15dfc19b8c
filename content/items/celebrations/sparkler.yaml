name:
  it: Stelline scintillanti
  en: Sparklers
synonyms:
  it: [stelle di Capodanno, candela scintillante]
  en: [cake sparkler]
frequency: 1
cases:
  - when:
      it: Bruciate del tutto
      en: Fully burnt
    qualifiers: [empty]
    streamId: residual
    steps:
      - it: Spegnile in acqua e lasciale raffreddare.
        en: Douse them in water and let them cool.
    basis:
      principle: no-separate-collection
  - when:
      it: Mai accese
      en: Never lit
    qualifiers: [full]
    streamId: ask-ama
    steps:
      - it: Tienile lontano da fiamme e calore.
        en: Keep them away from flames and heat.
    basis:
      principle: no-known-route
