name:
  it: Muta da sub
  en: Wetsuit
synonyms:
  it: [muta]
  en: [drysuit]
keywords:
  it: [calzari da sub]
  en: [waders]
frequency: 1
cases:
  - streamId: residual
    steps: [donate, fold-and-tie]
    basis:
      principle: no-separate-collection
