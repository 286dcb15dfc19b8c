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
      - it: Assorbi la parte liquida con carta da cucina.
        en: Soak up any liquid with kitchen paper.
    basis:
      source: ama-organic
