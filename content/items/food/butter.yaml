name:
  it: Burro
  en: Butter
synonyms:
  it: [margarina]
  en: [margarine]
keywords:
  it: [strutto, lardo, sugna]
  en: [lard, shortening, ghee, suet]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      principle: kitchen-scraps
warnings: [never-drain]
