name:
  it: Tofu e seitan
  en: Tofu and seitan
synonyms:
  it: [tofu, burger vegetale]
  en: [tofu, veggie burger]
keywords:
  it: [tempeh, soia, alghe alimentari]
  en: [tempeh, soya, edible seaweed]
frequency: 1
cases:
  - streamId: organic
    steps: [remove-packaging, drain]
    basis:
      principle: kitchen-scraps
