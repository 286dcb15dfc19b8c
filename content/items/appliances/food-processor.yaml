name:
  it: Robot da cucina
  en: Food processor
synonyms:
  it: [impastatrice, planetaria]
  en: [stand mixer]
keywords:
  it: [Bimby, KitchenAid, macchina per la pasta elettrica]
  en: [mixer, Thermomix, KitchenAid]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-food, wrap-sharp, appliance-take-back]
    basis:
      source: weekend-february-2026
