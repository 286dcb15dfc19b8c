name:
  it: Pistola giocattolo
  en: Toy gun
synonyms:
  it: [pistola ad acqua, spada giocattolo]
  en: [water pistol, toy sword]
keywords:
  it: [Nerf, fucile giocattolo, pistola di plastica]
  en: [Nerf, squirt gun]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      source: sorting-guide-2019
  - when:
      it: Con luci o suoni
      en: With lights or sounds
    qualifiers: [electric]
    keywords:
      it: [spada laser]
      en: [lightsaber]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
