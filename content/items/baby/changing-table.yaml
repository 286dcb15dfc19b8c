name:
  it: Fasciatoio
  en: Changing table
synonyms:
  it: [mobile fasciatoio]
  en: [changing unit]
frequency: 1
cases:
  - when:
      it: Mobile intero
      en: The whole unit
    qualifiers: [large, wood]
    streamId: bulky
    steps: [donate]
    homePickup: true
    basis:
      principle: bulky-object
  - when:
      it: Solo il materassino
      en: Just the mat
    qualifiers: [small]
    keywords:
      it: [materassino del fasciatoio]
      en: [changing mat]
    streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
