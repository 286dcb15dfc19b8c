name:
  it: Spezie ed erbe aromatiche
  en: Herbs and spices
synonyms:
  it: [spezie, erbe aromatiche]
  en: [herbs, spices]
keywords:
  it: [odori, basilico, prezzemolo, rosmarino, alloro, origano, pepe, peperoncino, cannella, zenzero, aromi, menta, salvia]
  en: [basil, parsley, rosemary, bay leaves, black pepper, cinnamon, ginger, seasoning]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      principle: kitchen-scraps
