name:
  it: Pennello
  en: Paintbrush
synonyms:
  it: [pennellessa, pennello da imbianchino]
  en: [decorating brush]
keywords:
  it: [plafoncino, pennello da pittura]
  en: [paint brush, artist brush, foam brush]
frequency: 1
cases:
  - when:
      it: Pulito o secco
      en: Clean or dried
    qualifiers: [clean]
    streamId: residual
    steps: [dry-out]
    basis:
      principle: no-separate-collection
  - when:
      it: Intriso di vernice o solvente
      en: Wet with paint or solvent
    qualifiers: [dirty]
    keywords:
      it: [pennello con vernice fresca]
      en: []
    streamId: hazardous
    steps: [seal-in-tin]
    basis:
      principle: paint-solvents
