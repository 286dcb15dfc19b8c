name:
  it: Cassetta di pronto soccorso
  en: First aid kit
synonyms:
  it: [kit di primo soccorso]
  en: [first aid box]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Togli farmaci e disinfettanti.
        en: Take out medicines and antiseptics.
      - it: Togli anche termometri e aghi, e cercali uno per uno.
        en: Take out thermometers and needles too, and look each one up.
    basis:
      principle: plastic-object
parts:
  - name:
      it: Farmaci e disinfettanti
      en: Medicines and antiseptics
    streamId: medicines
    basis:
      principle: medicines
