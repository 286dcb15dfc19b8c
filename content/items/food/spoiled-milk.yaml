name:
  it: Latte scaduto
  en: Spoiled milk
synonyms:
  it: [latte, latte cagliato]
  en: [milk, sour milk]
keywords:
  it: [bevanda di soia]
  en: [buttermilk, soy milk]
frequency: 2
cases:
  - streamId: organic
    steps: [pour-off-liquid, solids-only]
    basis:
      principle: kitchen-scraps
