name:
  it: Cisterna del gasolio
  en: Heating oil tank
synonyms:
  it: [serbatoio del gasolio]
  en: [oil tank]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: "Non tagliarla: i vapori possono esplodere."
        en: "Do not cut it: the vapour can explode."
      - report-fuel-left
    basis:
      principle: no-known-route
