name:
  it: Tubetto per alimenti
  en: Food tube
synonyms:
  it: [tubetto della maionese, tubetto del concentrato]
  en: [tomato purée tube, mayonnaise tube]
keywords:
  it: [tubetto della pasta d'acciughe, tubetto di alluminio]
  en: [tomato paste tube, aluminium tube]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [squeeze-out-fully]
    basis:
      principle: aluminium-packaging
parts: [plastic-cap]
