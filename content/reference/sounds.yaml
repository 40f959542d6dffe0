# The sound chart and the minimal pairs of the listening drills.
groups:
  - title: { zh: 元音, en: Vowels, es: Vocales }
    sounds:
      - { ipa: a, spellings: [a], words: [casa, mapa], article: vowels, hint: 像“妈”的韵母，口张大，声音短而清楚。 }
      - { ipa: e, spellings: [e], words: [mesa, leche], article: vowels, hint: 像“夜”的后半段；不是“饿”，也不要滑成“诶”。 }
      - { ipa: i, spellings: [i, y], words: [vino, sí], article: vowels, hint: 像“衣”，嘴角向两边展开。 }
      - { ipa: o, spellings: [o], words: [todo, sol], article: vowels, hint: 双唇拢圆后保持不动；不要滑成“欧”或“窝”。 }
      - { ipa: u, spellings: [u, ü], words: [luna, tú], article: vowels, hint: 像“乌”，双唇收圆前突；不是“鱼”。 }
  - title: { zh: 塞音, en: Stops, es: Oclusivas }
    sounds:
      - { ipa: p, spellings: [p], words: [papá, peso], article: p-t-k, hint: 不送气，像“爸”的声母，不像“怕”。 }
      - { ipa: b, spellings: [b, v], words: [beso, uva], article: b-v, hint: 声带先振动再张嘴；在元音之间双唇不闭紧。两个字母同音。 }
      - { ipa: t, spellings: [t], words: [té, tomar], article: p-t-k, hint: 不送气，像“大”的声母，舌尖抵上齿背。 }
      - { ipa: d, spellings: [d], words: [dar, nada], article: d, hint: 声带振动；在元音之间舌尖只轻触上齿，留出缝隙。 }
      - { ipa: k, spellings: [c, qu, k], words: [cama, queso], article: p-t-k, hint: 不送气，像“哥”的声母，不像“科”。 }
      - { ipa: ɡ, spellings: [g, gu], words: [gato, amigo], article: g-gu, hint: 声带振动；在元音之间舌根不顶死软腭。 }
  - title: { zh: 擦音与塞擦音, en: Fricatives and affricates, es: Fricativas y africadas }
    sounds:
      - { ipa: f, spellings: [f], words: [foto, café], article: f-h, hint: 和“发”的声母相同。 }
      - { ipa: θ, spellings: [z, ce, ci], words: [zapato, cine], article: c-z-s, hint: 舌尖伸到上下齿之间送气。只在西班牙大部分地区使用，拉美读作“斯”的声母。 }
      - { ipa: s, spellings: [s], words: [sopa, mes], article: c-z-s, hint: 像“三”的声母；在词尾不要加出元音。 }
      - { ipa: x, spellings: [j, ge, gi], words: [jamón, gente], article: j-g, hint: 像“喝”的声母，摩擦更强。 }
      - { ipa: tʃ, spellings: [ch], words: [chico, noche], article: ch-x, hint: 介于“七”和“吃”的声母之间，不卷舌，也不用力送气。 }
      - { ipa: ʝ, spellings: [y, ll], words: [yo, calle], article: ll-y, hint: 像“呀”的开头，但舌面更贴近硬腭，略带摩擦。 }
  - title: { zh: 鼻音、边音与颤音, en: Nasals and liquids, es: Nasales y líquidas }
    sounds:
      - { ipa: m, spellings: [m], words: [mano, cama], article: m-n-enye, hint: 和“妈”的声母相同。 }
      - { ipa: n, spellings: [n], words: [nube, pan], article: m-n-enye, hint: 像“拿”的声母；在词尾舌尖也要抵住上齿龈。 }
      - { ipa: ɲ, spellings: [ñ], words: [niño, año], article: m-n-enye, hint: 舌面贴住硬腭，接近“鸟”的开头，但只是一个音。 }
      - { ipa: l, spellings: [l], words: [lado, mal], article: l-r-rr, hint: 像“拉”的声母；在词尾舌尖抵住齿龈不放，不要读成“儿”。 }
      - { ipa: ɾ, spellings: [r], words: [pero, mar], article: l-r-rr, hint: 舌尖在上齿龈轻弹一下；不是“日”的声母。 }
      - { ipa: r, spellings: [rr, r], words: [perro, rosa], article: trill, hint: 大舌音：舌尖放松，让气流带动它连续颤动。 }
contrasts:
  - id: p-b
    title: { zh: p 与 b, en: p and b, es: p y b }
    article: voiceless-voiced
    pairs: [[peso, beso], [pino, vino], [pata, bata], [paño, baño], [pala, bala], [pez, vez], [prisa, brisa], [pista, vista]]
  - id: t-d
    title: { zh: t 与 d, en: t and d, es: t y d }
    article: voiceless-voiced
    pairs: [[tía, día], [tos, dos], [tomar, domar], [tuna, duna], [cuanto, cuando], [seta, seda], [nata, nada], [venta, venda]]
  - id: k-g
    title: { zh: c 与 g, en: c and g, es: c y g }
    article: voiceless-voiced
    pairs: [[casa, gasa], [col, gol], [coma, goma], [cana, gana], [callo, gallo], [manco, mango], [vaca, vaga], [quiso, guiso]]
  - id: l-r
    title: { zh: l 与 r, en: l and r, es: l y r }
    article: l-r-rr
    pairs: [[pelo, pero], [ola, hora], [mal, mar], [alma, arma], [polo, poro], [pala, para], [alto, harto], [celo, cero]]
  - id: r-rr
    title: { zh: r 与 rr, en: r and rr, es: r y rr }
    article: trill
    pairs: [[pero, perro], [caro, carro], [cero, cerro], [coro, corro], [para, parra], [ahora, ahorra], [moro, morro], [mira, mirra]]
  - id: n-l
    title: { zh: n 与 l, en: n and l, es: n y l }
    article: m-n-enye
    pairs: [[nana, lana], [mano, malo], [pana, pala], [sana, sala], [nave, lave], [son, sol], [vena, vela], [nata, lata]]
  - id: n-enye
    title: { zh: n 与 ñ, en: n and ñ, es: n y ñ }
    article: m-n-enye
    pairs: [[pena, peña], [cana, caña], [una, uña], [mono, moño], [sonar, soñar], [campana, campaña], [cuna, cuña], [sueno, sueño]]
  - id: e-ei
    title: { zh: e 与 ei, en: e and ei, es: e y ei }
    article: diphthongs-hiatus
    pairs: [[pena, peina], [reno, reino], [vente, veinte], [le, ley], [ves, veis], [re, rey]]
  - id: stress
    title: { zh: 重音位置, en: Stress, es: El acento }
    article: stress
    pairs: [[papa, papá], [hablo, habló], [esta, está], [ingles, inglés], [termino, terminó], [sabana, sábana], [hacia, hacía], [publico, público]]
