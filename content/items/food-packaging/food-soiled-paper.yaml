name:
  it: Carta sporca di cibo
  en: Food-soiled paper
synonyms:
  it: [carta unta, carta per alimenti sporca di cibo, cartone per alimenti sporco di cibo]
  en: [greasy paper, food-soiled cardboard]
keywords:
  it: [carta della pizza al taglio, carta paglia, carta dei fritti, cartone unto]
  en: [chip paper, greasy cardboard]
frequency: 3
cases:
  - streamId: organic
    steps: [tear-soiled-paper]
    basis:
      source: ama-organic
warnings: [coated-is-residual]
