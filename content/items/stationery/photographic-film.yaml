name:
  it: Rullino fotografico
  en: Photographic film
synonyms:
  it: [negativi, diapositive]
  en: [negatives, slides]
keywords:
  it: [rullino, pellicola fotografica, Super 8, microfilm]
  en: [camera film, film roll, cine film, microfiche]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
warnings:
  - it: "Le pellicole molto vecchie con la scritta «nitrate» sono infiammabili: chiedi ad AMA (800 867 035)."
    en: "Very old film marked “nitrate” is flammable: ask AMA (800 867 035)."
