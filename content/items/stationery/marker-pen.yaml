name:
  it: Pennarello
  en: Felt-tip pen
synonyms:
  it: [evidenziatore, pennarello indelebile]
  en: [marker, highlighter]
keywords:
  it: [Uniposca, Stabilo, marcatore, pennarello per lavagna]
  en: [Sharpie, permanent marker, dry erase marker, felt pen]
frequency: 2
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      source: common-mistakes-2019
