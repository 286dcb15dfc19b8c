name:
  it: Scatola del pandoro o della torta
  en: Cake box
synonyms:
  it: [scatola del pandoro, scatola del panettone]
  en: [panettone box, bakery box]
keywords:
  it: [scatola della colomba, scatola della torta]
  en: [doughnut box, pastry box]
frequency: 2
cases:
  - streamId: paper
    steps:
      - it: Togli il manico e appiattisci.
        en: Take off the handle and flatten it.
    basis:
      source: christmas-tips-2012
parts: [inner-plastic-bag]
