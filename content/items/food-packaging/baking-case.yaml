name:
  it: Pirottino
  en: Cupcake case
synonyms:
  it: [pirottino di carta]
  en: [muffin liner, baking cup]
keywords:
  it: [stampo di carta del panettone]
  en: [cupcake liner]
frequency: 2
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: unrecyclable-paper
warnings: [compostable-is-organic]
