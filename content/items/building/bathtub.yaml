name:
  it: Vasca da bagno
  en: Bathtub
synonyms:
  it: [vasca, piatto doccia]
  en: [bath, shower tray]
frequency: 1
cases:
  - when:
      it: Di metallo o resina
      en: Metal or acrylic
    qualifiers: [metal, plastic]
    streamId: bulky
    steps:
      - it: Smonta rubinetti e scarico.
        en: Take off the taps and waste pipe.
    homePickup: true
    basis:
      principle: bulky-object
  - when:
      it: Di ceramica o pietra
      en: Ceramic or stone
    qualifiers: [ceramic]
    streamId: rubble
    steps: [wrap-sharp]
    basis:
      principle: rubble
  - when:
      it: Con idromassaggio
      en: With whirlpool jets
    qualifiers: [electric]
    keywords:
      it: [vasca idromassaggio, Jacuzzi]
      en: [hot tub, Jacuzzi]
    streamId: electricals
    steps: [drain-water]
    homePickup: true
    basis:
      principle: electrical
