name:
  it: Trapano
  en: Power drill
synonyms:
  it: [avvitatore, trapano a batteria]
  en: [drill, electric screwdriver]
keywords:
  it: [tassellatore, martello demolitore, Black & Decker]
  en: [cordless drill, impact driver, hammer drill, jackhammer]
frequency: 1
cases:
  - streamId: electricals
    steps: [detach-battery-pack, remove-blade]
    basis:
      principle: electrical
parts: [batteries]
