name:
  it: Formaggio
  en: Cheese
synonyms:
  it: [latticini]
  en: [dairy products]
keywords:
  it: [mozzarella, ricotta, stracchino, pecorino, parmigiano, mascarpone, formaggini]
  en: [mozzarella, cream cheese, cottage cheese, cheddar]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging, drain]
    basis:
      source: ama-organic
