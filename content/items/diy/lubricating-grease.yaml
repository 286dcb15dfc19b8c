name:
  it: Grasso lubrificante
  en: Lubricating grease
synonyms:
  it: [grasso per cuscinetti]
  en: [bearing grease]
keywords:
  it: [grasso al litio, grasso per catena]
  en: [lithium grease, chain lube, axle grease]
frequency: 1
cases:
  - streamId: hazardous
    steps:
      - keep-closed
      - it: Porta anche il barattolo finito, se resta unto.
        en: Take the finished tub too if it is still greasy.
    basis:
      principle: household-chemicals
