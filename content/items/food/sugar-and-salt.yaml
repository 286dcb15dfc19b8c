name:
  it: Zucchero e sale
  en: Sugar and salt
synonyms:
  it: [zucchero, sale da cucina]
  en: [sugar, table salt]
keywords:
  it: [sale, sale grosso, dolcificante, zollette]
  en: [salt, sweetener]
frequency: 1
cases:
  - streamId: organic
    steps:
      - remove-packaging
      - it: Solo le piccole quantità che avanzano in cucina.
        en: Only the small amounts left over in a kitchen.
    basis:
      principle: kitchen-scraps
