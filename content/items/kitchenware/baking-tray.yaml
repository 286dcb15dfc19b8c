name:
  it: Teglia
  en: Baking tray
synonyms:
  it: [teglia da forno, leccarda]
  en: [roasting tin, baking sheet]
keywords:
  it: [placca da forno, teglia della pizza]
  en: [cookie sheet, bakeware, roasting pan, pizza pan]
frequency: 1
cases:
  - streamId: bulky
    steps: [wipe-off-grease, donate]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
