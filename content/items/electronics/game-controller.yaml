name:
  it: Controller per videogiochi
  en: Game controller
synonyms:
  it: [joystick, joypad]
  en: [joystick, gamepad]
keywords:
  it: [controller, gamepad, volante per console]
  en: [controller, racing wheel]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
warnings: [built-in-battery]
