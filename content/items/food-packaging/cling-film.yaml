name:
  it: Pellicola per alimenti
  en: Cling film
synonyms:
  it: [pellicola trasparente, pellicola]
  en: [plastic wrap, cling wrap]
keywords:
  it: [Domopak, pellicola da cucina, film per alimenti]
  en: [Saran wrap, clingfilm, food wrap]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [remove-food]
    basis:
      principle: plastic-packaging
warnings: [compostable-is-organic]
