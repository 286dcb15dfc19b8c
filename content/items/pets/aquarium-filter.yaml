name:
  it: Filtro dell'acquario
  en: Aquarium filter
synonyms:
  it: [pompa dell'acquario, riscaldatore per acquario]
  en: [aquarium pump, aquarium heater]
keywords:
  it: [aeratore]
  en: [air pump]
frequency: 1
cases:
  - when:
      it: L'apparecchio
      en: The device
    qualifiers: [electric]
    streamId: electricals
    steps: [drain-water, small-device-take-back]
    basis:
      principle: electrical
  - when:
      it: Spugne, carboni e ghiaietto
      en: Sponges, carbon and gravel
    keywords:
      it: [ghiaia dell'acquario, cannolicchi filtranti]
      en: [filter media, aquarium gravel]
    streamId: residual
    steps: [drain]
    basis:
      principle: no-separate-collection
