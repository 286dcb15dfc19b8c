name:
  it: Lamiera ondulata
  en: Roofing sheet
synonyms:
  it: [tettoia, lastra ondulata]
  en: [corrugated sheet]
keywords:
  it: [pensilina]
  en: [siding]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    keywords:
      it: [lamiera grecata]
      en: [metal roofing, aluminum siding]
    streamId: bulky
    steps: [wrap-sharp]
    homePickup: true
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    keywords:
      it: [lastra di policarbonato, ondulato in vetroresina]
      en: [polycarbonate sheet, vinyl siding]
    streamId: bulky
    steps: [wrap-sharp]
    basis:
      principle: hard-plastic-object
  - when:
      it: Può contenere amianto
      en: May contain asbestos
    keywords:
      it: [ondulato in fibrocemento, tettoia in eternit, tettoia in amianto, lastra di eternit, lastra di amianto]
      en: [fibre cement sheet, asbestos sheet, asbestos siding]
    streamId: ask-ama
    steps: [asbestos-do-not-touch, asbestos-specialist]
    basis:
      principle: asbestos
warnings:
  - it: "Se è grigia e sembra cemento, può essere amianto: non toccarla."
    en: "If it is grey and looks like cement, it may be asbestos: leave it alone."
