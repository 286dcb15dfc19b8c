name:
  it: Assistente vocale
  en: Smart speaker
synonyms:
  it: [altoparlante smart, dispositivo domotico]
  en: [voice assistant, smart home device]
keywords:
  it: [Alexa, Amazon Echo, Google Home, presa smart, domotica]
  en: [Alexa, Amazon Echo, Google Home, smart plug]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, small-device-take-back]
    basis:
      principle: electrical
