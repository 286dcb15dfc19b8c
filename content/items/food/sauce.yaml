name:
  it: Sughi e salse
  en: Sauces
synonyms:
  it: [sugo, salsa]
  en: [pasta sauce, condiments]
keywords:
  it: [ragù, pesto, passata di pomodoro, maionese, ketchup, senape]
  en: [gravy, mayonnaise, ketchup, mustard, salad dressing, hummus, dips]
frequency: 2
cases:
  - streamId: organic
    steps:
      - scrape-from-container
      - it: Se è molto liquido, assorbilo con carta da cucina.
        en: If it is runny, soak it up with kitchen paper.
    basis:
      source: ama-organic
