name:
  it: Modem
  en: Router
synonyms:
  it: [router, modem Wi-Fi]
  en: [modem, Wi-Fi router]
keywords:
  it: [ripetitore Wi-Fi, switch di rete, access point, powerline, hub USB]
  en: [Wi-Fi extender, network switch, access point, USB hub]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - erase-data
      - it: Se è in comodato, va restituito all'operatore.
        en: If it is on loan, return it to your provider.
      - small-device-take-back
    basis:
      principle: electrical
