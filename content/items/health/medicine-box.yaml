name:
  it: Scatola dei medicinali
  en: Medicine box
synonyms:
  it: [confezione dei farmaci, scatola delle medicine]
  en: [medicine carton, medication packaging]
frequency: 3
cases:
  - streamId: paper
    steps:
      - it: Togli blister e flaconi, poi appiattisci.
        en: Remove blisters and bottles, then flatten it.
    basis:
      principle: clean-paper
warnings: [not-a-medicine]
