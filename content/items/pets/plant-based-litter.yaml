name:
  it: Lettiera vegetale
  en: Plant-based litter
synonyms:
  it: [lettiera compostabile, lettiera biodegradabile]
  en: [compostable cat litter, pet bedding]
keywords:
  it: [lettiera di tofu, lettiera del coniglio, segatura del criceto, tutolo per lettiera]
  en: [wood pellet litter, hamster bedding, cage liner, animal bedding]
frequency: 2
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
warnings:
  - it: Non sappiamo se AMA la accetta nell'organico, anche se è compostabile.
    en: We do not know whether AMA takes it as organic, even if it is compostable.
