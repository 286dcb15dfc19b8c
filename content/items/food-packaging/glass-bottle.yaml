name:
  it: Bottiglia di vetro
  en: Glass bottle
synonyms:
  it: [bottiglia di vino, bottiglia di birra]
  en: [wine bottle, beer bottle]
keywords:
  it: [bottiglia di liquore, bottiglia della passata, bottiglia dell'aceto, bottiglietta di vetro, bottiglione, boccia di vino, vuoto a perdere, bottiglia di whisky, bottiglia di grappa]
  en: [liquor bottle, spirits bottle, whisky bottle, vinegar bottle, passata bottle]
frequency: 3
cases:
  - streamId: glass
    steps: [empty-uncap]
    basis:
      source: glass-campaign-2023
parts: [metal-lid, cork]
