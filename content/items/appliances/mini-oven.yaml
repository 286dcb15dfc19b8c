name:
  it: Fornetto elettrico
  en: Mini oven
synonyms:
  it: [fornetto]
  en: [toaster oven]
keywords:
  it: [forno per pizza elettrico, girarrosto elettrico]
  en: [countertop oven, electric pizza oven, rotisserie]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-food, unplug-wind-cable]
    basis:
      source: weekend-february-2026
