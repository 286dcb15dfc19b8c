name:
  it: Graffetta
  en: Paper clip
synonyms:
  it: [fermaglio per fogli]
  en: [paperclip]
keywords:
  it: [punti metallici, attache, punti della spillatrice, fermacampione, molletta fermacarte]
  en: [staples, binder clip, bulldog clip, paper fastener]
frequency: 2
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
