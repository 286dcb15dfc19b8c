name:
  it: Sacchetto della farina
  en: Flour bag
synonyms:
  it: [pacco dello zucchero, pacco della farina]
  en: [sugar bag]
frequency: 2
cases:
  - streamId: paper
    steps: [shake-out-crumbs]
    basis:
      principle: clean-paper
