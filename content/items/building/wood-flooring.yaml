name:
  it: Parquet
  en: Wood flooring
synonyms:
  it: [pavimento in legno]
  en: [parquet, floorboards]
keywords:
  it: [listoni, pavimento laminato]
  en: [hardwood flooring, laminate flooring]
frequency: 1
cases:
  - streamId: bulky
    steps: [tie-in-bundles, remove-nails-screws]
    homePickup: true
    basis:
      source: cerroncino-2023
