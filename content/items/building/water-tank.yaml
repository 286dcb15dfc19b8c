name:
  it: Cassone dell'acqua
  en: Water tank
synonyms:
  it: [serbatoio dell'acqua, cisterna]
  en: [water cistern]
frequency: 1
cases:
  - when:
      it: Può contenere amianto
      en: May contain asbestos
    keywords:
      it: [serbatoio in amianto, cassone in eternit]
      en: [asbestos tank]
    streamId: ask-ama
    steps: [asbestos-do-not-touch, asbestos-specialist]
    basis:
      source: ama-summary-2018
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    keywords:
      it: [bidone per acqua piovana]
      en: [water butt, rain barrel]
    streamId: bulky
    steps: [drain-water]
    basis:
      principle: hard-plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [drain-water]
    homePickup: true
    basis:
      principle: wood-metal-object
