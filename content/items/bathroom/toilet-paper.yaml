name:
  it: Carta igienica
  en: Toilet paper
synonyms:
  it: [carta da bagno]
  en: [toilet tissue, loo paper, bathroom tissue]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Se non va nel WC, chiudila in un sacchetto.
        en: If you cannot flush it, close it in a bag.
    basis:
      principle: unrecyclable-paper
parts:
  - name:
      it: Tubo di cartone
      en: Card tube
    streamId: paper
    basis:
      principle: clean-paper
  - outer-plastic-pack
warnings: [not-paper]
