name:
  it: Narghilè
  en: Hookah
synonyms:
  it: [shisha]
  en: [shisha]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Svuota l'acqua e togli la cenere fredda.
        en: Pour out the water and remove cold ash.
      - not-glass
    basis:
      principle: other-glass-ceramics
parts:
  - name:
      it: Stelo di metallo
      en: Metal stem
    streamId: bulky
    basis:
      principle: wood-metal-object
