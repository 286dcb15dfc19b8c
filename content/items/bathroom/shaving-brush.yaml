name:
  it: Pennello da barba
  en: Shaving brush
synonyms:
  it: [pennello per rasatura]
  en: [lather brush]
keywords:
  it: [allume di rocca, matita emostatica]
  en: [alum block, styptic pencil]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
