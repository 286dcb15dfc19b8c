name:
  it: Lavastoviglie
  en: Dishwasher
synonyms:
  it: [lavapiatti]
  en: [dishwashing machine]
keywords:
  it: [lavabicchieri]
  en: [countertop dishwasher]
frequency: 1
cases:
  - streamId: electricals
    steps: [drain-water, tape-doors, appliance-take-back]
    homePickup: true
    basis:
      source: bulky-report-2014
