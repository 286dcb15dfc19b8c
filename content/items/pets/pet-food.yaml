name:
  it: Cibo per animali
  en: Pet food
synonyms:
  it: [croccantini, crocchette per cani, cibo per gatti]
  en: [dog food, cat food, kibble]
keywords:
  it: [mangime, becchime, cibo per cani, biscotti per cani, osso di seppia]
  en: [birdseed, fish food, dog treats, rawhide chew]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      principle: kitchen-scraps
