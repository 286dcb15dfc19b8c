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
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [remove-food]
    basis:
      principle: plastic-packaging
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
