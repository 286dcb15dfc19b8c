name:
  it: Decespugliatore
  en: Strimmer
synonyms:
  it: [tagliasiepi, tagliabordi, soffiatore]
  en: [hedge trimmer, string trimmer, leaf blower]
keywords:
  it: [biotrituratore, aspirafoglie]
  en: [weed whacker, brush cutter, wood chipper]
frequency: 1
cases:
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [detach-battery-pack, remove-blade]
    basis:
      principle: electrical
  - when:
      it: Con motore a scoppio
      en: With a petrol engine
    keywords:
      it: [decespugliatore a scoppio, decespugliatore a benzina, tagliasiepi a scoppio]
      en: [petrol strimmer, gas trimmer, gas leaf blower]
    streamId: ask-ama
    steps: [keep-tank-closed, report-fuel-left]
    basis:
      principle: no-known-route
