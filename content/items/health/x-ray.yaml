name:
  it: Radiografia
  en: X-ray
synonyms:
  it: [lastra radiografica, lastre mediche]
  en: [X-ray film, radiograph]
keywords:
  it: [lastre, raggi X, ecografia, mammografia, pellicola radiografica]
  en: [xray, ultrasound print, MRI film]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Togli la busta e i tuoi dati personali.
        en: Remove the sleeve and your personal details.
    basis:
      principle: no-separate-collection
parts:
  - name:
      it: Busta di carta
      en: Paper sleeve
    streamId: paper
    basis:
      principle: clean-paper
warnings:
  - not-packaging
  - it: "Le vecchie lastre contengono argento: se ne hai molte, chiedi ad AMA (800 867 035)."
    en: "Old films contain silver: if you have many, ask AMA (800 867 035)."
