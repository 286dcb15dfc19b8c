name:
  it: Fondi di caffè
  en: Coffee grounds
synonyms:
  it: [posa del caffè, caffè macinato]
  en: [ground coffee, used coffee]
keywords:
  it: [caffè, chicchi di caffè, polvere di caffè]
  en: [coffee, coffee beans, coffee grinds]
frequency: 3
cases:
  - streamId: organic
    steps: [cool, drain]
    basis:
      source: ama-organic
