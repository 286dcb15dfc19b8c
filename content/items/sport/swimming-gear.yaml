name:
  it: Maschera da sub
  en: Diving mask
synonyms:
  it: [occhialini, pinne, boccaglio]
  en: [swimming goggles, flippers, snorkel]
keywords:
  it: [cuffia da piscina, tavoletta da nuoto, maschera da sci, cuffia da bagno]
  en: [swim cap, swim fins, kickboard, pool noodle, ski goggles]
frequency: 1
cases:
  - streamId: residual
    steps: [donate]
    basis:
      principle: plastic-object
warnings: [not-packaging]
