name:
  it: Tampone assorbente della carne
  en: Absorbent meat pad
synonyms:
  it: [assorbente della vaschetta]
  en: [meat tray liner]
keywords:
  it: [salvagoccia della carne]
  en: [soaker pad]
frequency: 3
cases:
  - streamId: residual
    steps: [detach-from-pack]
    basis:
      principle: no-separate-collection
