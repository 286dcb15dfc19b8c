name:
  it: Ceretta
  en: Wax strip
synonyms:
  it: [strisce depilatorie, cera depilatoria]
  en: [hair removal wax, depilatory wax]
keywords:
  it: [rullo di cera, spatola per ceretta]
  en: [waxing spatula]
frequency: 2
cases:
  - streamId: residual
    steps: [cool, close-in-bag]
    basis:
      principle: no-separate-collection
warnings: [never-drain]
