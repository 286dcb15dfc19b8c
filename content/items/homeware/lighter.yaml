name:
  it: Accendino
  en: Lighter
synonyms:
  it: [accendino usa e getta, accendigas]
  en: [cigarette lighter, disposable lighter]
keywords:
  it: [accendino Bic, Clipper, Zippo]
  en: [Bic lighter, Zippo, barbecue lighter]
frequency: 2
cases:
  - when:
      it: Scarico
      en: Empty
    qualifiers: [empty]
    streamId: residual
    steps:
      - it: Controlla che il gas sia finito.
        en: Check that no gas is left.
    basis:
      source: minimo-impatto-2009
  - when:
      it: Con gas o benzina
      en: With gas or fuel left
    qualifiers: [full]
    streamId: ask-ama
    steps:
      - it: Se funziona, usalo fino alla fine.
        en: If it works, use it up.
      - never-pierce
    basis:
      principle: no-known-route
  - when:
      it: A batteria, senza gas
      en: Battery powered, with no gas
    qualifiers: [electric]
    keywords:
      it: [accendino USB, accendino al plasma]
      en: [USB lighter, arc lighter]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
