name:
  it: Motosega
  en: Chainsaw
synonyms:
  it: [sega a catena]
  en: [chain saw]
frequency: 1
cases:
  - when:
      it: Con motore a scoppio
      en: With a petrol engine
    streamId: ask-ama
    steps: [keep-tank-closed, report-fuel-left]
    basis:
      principle: no-known-route
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [elettrosega]
      en: [cordless chainsaw]
    streamId: electricals
    steps: [remove-blade, detach-battery-pack]
    basis:
      principle: electrical
