name:
  it: Presepe
  en: Nativity scene
synonyms:
  it: [presepio, statuine del presepe]
  en: [nativity set, nativity figures]
keywords:
  it: [pastorelli, capanna del presepe, carta roccia]
  en: [Christmas crib]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps:
      - it: Togli luci, pompe e motorini.
        en: Take out lights, pumps and motors.
      - donate
    basis:
      principle: no-separate-collection
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps:
      - it: Togli luci, pompe e motorini.
        en: Take out lights, pumps and motors.
    basis:
      principle: bulky-object
parts:
  - name:
      it: Luci, pompe e motorini
      en: Lights, pumps and motors
    streamId: electricals
    basis:
      principle: electrical
