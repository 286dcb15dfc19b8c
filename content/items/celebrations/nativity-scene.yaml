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
  - streamId: residual
    steps:
      - it: Togli luci, pompe e motorini.
        en: Take out lights, pumps and motors.
      - donate
    basis:
      principle: no-separate-collection
parts:
  - name:
      it: Luci, pompe e motorini
      en: Lights, pumps and motors
    streamId: electricals
    basis:
      principle: electrical
warnings: [bulky-if-oversized]
