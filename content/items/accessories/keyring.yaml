name:
  it: Portachiavi
  en: Keyring
synonyms:
  it: [anello portachiavi]
  en: [keychain, key ring]
frequency: 1
cases:
  - when:
      it: Senza pile
      en: Without a battery
    streamId: residual
    steps:
      - it: Sfila le chiavi.
        en: Take off the keys.
    basis:
      principle: no-separate-collection
  - when:
      it: Con luci o suoni
      en: With lights or sounds
    qualifiers: [electric]
    keywords:
      it: [portachiavi con luce]
      en: [light-up keyring]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
warnings: [not-packaging]
