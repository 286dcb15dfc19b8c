name:
  it: Cerotto
  en: Sticking plaster
synonyms:
  it: [cerotto adesivo]
  en: [adhesive bandage, Band-Aid, plasters]
keywords:
  it: [cerotti per vesciche, cerottini nasali, nastro per medicazioni, sparadrappo, kinesio tape]
  en: [blister plaster, medical tape, nasal strips, kinesiology tape, bandaid]
frequency: 3
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
parts: [card-box]
warnings:
  - it: I cerotti che rilasciano un farmaco vanno con i farmaci.
    en: Patches that release a medicine go with medicines.
