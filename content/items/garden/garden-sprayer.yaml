name:
  it: Pompa irroratrice
  en: Garden sprayer
synonyms:
  it: [irroratore a spalla]
  en: [knapsack sprayer]
frequency: 1
cases:
  - when:
      it: Con residui di pesticidi
      en: With pesticide residue
    qualifiers: [full, dirty]
    streamId: hazardous
    steps:
      - it: Scarica la pressione e tienila chiusa.
        en: Release the pressure and keep it closed.
    basis:
      principle: household-chemicals
  - when:
      it: Pulita, manuale
      en: Clean, hand-pumped
    qualifiers: [clean, empty, manual]
    streamId: bulky
    steps: [drain-water]
    basis:
      principle: hard-plastic-object
  - when:
      it: Pulita, a batteria
      en: Clean, battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [detach-battery-pack]
    basis:
      principle: electrical
