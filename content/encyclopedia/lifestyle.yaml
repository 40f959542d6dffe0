- term: tardeo
  gloss: 下午开始的聚会玩乐
  labels: [Esp., coloq.]
  topic: lifestyle
  body: 由 tarde（下午）派生，指从午后到傍晚和朋友喝酒、吃小吃、跳舞。它在不想熬夜的三四十岁人群中尤其受欢迎，动词是 tardear。
  example: Prefiero el tardeo porque a las once ya estoy en casa.
  translation: 我更喜欢下午出去玩，因为十一点就能到家。

- term: terraceo
  gloss: 泡露天座
  labels: [Esp., coloq.]
  topic: lifestyle
  body: 来自 terraza，即酒吧、咖啡馆的露天座位。指坐在那里喝东西聊天的消遣，常说 ir de terraceo。
  example: Con este sol apetece ir de terraceo.
  translation: 阳光这么好，真想去露天座坐坐。

- term: botellón
  gloss: 露天聚众饮酒
  labels: [Esp., coloq.]
  topic: lifestyle
  body: 字面意思是“大瓶子”，指年轻人自带酒水在广场、公园聚饮。西班牙许多城市禁止这种行为，参加者可能被罚款。
  example: Los vecinos se quejan del ruido del botellón.
  translation: 居民们抱怨露天聚饮的噪声。

- term: previa
  gloss: 出去玩之前的小聚
  labels: [Arg., Chil., coloq.]
  topic: lifestyle
  body: 指去夜店或派对之前，先在某人家里喝酒聊天，常说 hacer la previa。墨西哥叫 precopeo。在体育报道中，它指赛前节目。
  example: Hacemos la previa en casa y después vamos al boliche.
  translation: 我们先在家里喝一轮，然后去夜店。

- term: carrete
  gloss: 聚会；夜生活
  labels: [Chil., coloq.]
  topic: lifestyle
  body: 本义是线轴或胶卷，在智利指有音乐和酒的聚会。动词是 carretear，爱玩的人叫 carretero。
  example: El carrete terminó a las cinco de la mañana.
  translation: 聚会到凌晨五点才散。

- term: antro
  gloss: 夜店
  labels: [Méx., coloq.]
  topic: lifestyle
  body: 在墨西哥是对夜店的普通叫法，没有贬义。在西班牙等地，它指又脏又乱、名声不好的场所，不要拿来称呼别人的店。
  example: El sábado fuimos a un antro nuevo en Polanco.
  translation: 周六我们去了波朗科区一家新开的夜店。

- term: rumbear
  gloss: 去跳舞玩乐
  labels: [Col., Ven., coloq.]
  topic: lifestyle
  body: 来自 rumba，这个词在哥伦比亚和委内瑞拉指派对。注意在哥伦比亚，rumbearse a alguien 还表示与某人接吻。
  example: Esta noche vamos a rumbear hasta tarde.
  translation: 今晚我们要出去玩到很晚。

- term: chela
  gloss: 啤酒
  labels: [Méx., Per., Chil., coloq.]
  topic: lifestyle
  body: 对啤酒的口语叫法，一起喝啤酒叫 chelear。西班牙和阿根廷的年轻人更常说 birra。
  example: ¿Nos tomamos una chela después del partido?
  translation: 比赛完了去喝瓶啤酒？

- term: mal del puerco
  gloss: 饭后犯困
  labels: [Méx., coloq.]
  topic: lifestyle
  body: 字面意思是“猪的毛病”，戏指饱餐之后的困倦。常与 dar 连用，是办公室午饭后的常见话题。
  example: Comí seis tacos y ya me dio el mal del puerco.
  translation: 我吃了六个塔可，现在开始犯困了。

- term: finde
  gloss: 周末
  labels: [coloq.]
  topic: lifestyle
  body: 是 fin de semana 的缩略形式，阳性名词。道别时常说 ¡Buen finde!，正式邮件里应写完整形式。
  example: ¿Qué planes tienes para el finde?
  translation: 你周末有什么安排？

- term: planazo
  gloss: 绝妙的安排
  labels: [Esp., coloq.]
  topic: lifestyle
  body: 由 plan 加表示强调的后缀 -azo 构成，指特别吸引人的活动安排。也常用作反话，抱怨无聊的差事。
  example: "Sofá, manta y película: ¡qué planazo!"
  translation: 沙发、毯子加电影，这安排太棒了！

- term: maratonear
  gloss: 一口气刷剧
  labels: [Am., coloq.]
  topic: lifestyle
  body: 由 maratón（马拉松）派生，指连续看很多集电视剧。西班牙更常说 hacer un maratón de series。
  example: Pienso maratonear toda la temporada el domingo.
  translation: 我打算周日一口气刷完整季。

- term: friki
  gloss: 宅；发烧友；怪人
  labels: [coloq.]
  topic: lifestyle
  body: 来自英语 freaky，指对动漫、游戏或某个冷门领域极其着迷的人。用作自称时没有贬义，说别人则可能是嫌他古怪。
  example: Soy un friki de los juegos de mesa.
  translation: 我是个桌游发烧友。

- term: FOMO
  gloss: 错失恐惧
  labels: [jerg.]
  topic: lifestyle
  body: 英语 fear of missing out 的缩写，指生怕错过别人都在参与的活动而焦虑。在西班牙语里当作一个词来读，也常写成小写。
  example: Fui al festival solo porque me dio FOMO.
  translation: 我去音乐节只是因为怕错过。

- term: autocuidado
  gloss: 自我关照
  labels: []
  topic: lifestyle
  body: 由 auto- 和 cuidado 构成，原是卫生保健用语。如今泛指为身心健康而休息、运动、设定界限，也常被美容广告借用。
  example: Dormir ocho horas también es autocuidado.
  translation: 睡足八小时也是一种自我关照。

- term: procrastinar
  gloss: 拖延
  labels: []
  topic: lifestyle
  body: 源自拉丁语，词根 cras 意为“明天”。原是书面词，受英语影响而进入日常交谈。注意不要漏掉第二个 r。
  example: Cuando tengo que estudiar, limpio la casa para procrastinar.
  translation: 一到该学习的时候，我就靠打扫屋子来拖延。

- term: zona de confort
  gloss: 舒适区
  labels: []
  topic: lifestyle
  body: 仿译自英语 comfort zone，指让人感到熟悉、安全却缺少挑战的状态。常与 salir de 搭配，是励志话语里的套话。
  example: Mudarme a Chile me obligó a salir de mi zona de confort.
  translation: 搬到智利迫使我走出了舒适区。

- term: flexitariano
  gloss: 弹性素食者
  labels: []
  topic: lifestyle
  body: 由 flexible 和 vegetariano 拼合而成，仿自英语。指以素食为主、偶尔也吃肉或鱼的人。
  example: "Soy flexitariano: solo como carne en ocasiones especiales."
  translation: 我是弹性素食者，只在特殊场合吃肉。

- term: ultraprocesado
  gloss: 超加工食品
  labels: []
  topic: lifestyle
  body: 指经过多道工业加工、通常含多种添加剂的食品，如汽水和包装糕点。既可作名词，也可作形容词。
  example: Ese cereal parece sano, pero es un ultraprocesado.
  translation: 那种麦片看着健康，其实是超加工食品。

- term: ayuno intermitente
  gloss: 间歇性断食
  labels: []
  topic: lifestyle
  body: 指只在固定时段进食、其余时间禁食的饮食方式。ayuno 意为禁食，desayuno（早餐）就由它派生。
  example: Consultó a su médica antes de empezar el ayuno intermitente.
  translation: 开始间歇性断食之前，他咨询了医生。

- term: cocinillas
  gloss: 爱下厨的人
  labels: [Esp., coloq.]
  topic: lifestyle
  body: 由 cocina 的指小形式构成，单复数同形。过去含有嘲笑男人插手家务的意味，如今多亲切地指业余烹饪爱好者。
  example: Mi padre es un cocinillas y hace hasta el pan.
  translation: 我爸特别爱下厨，连面包都自己做。

- term: táper
  gloss: 保鲜盒；饭盒
  labels: []
  topic: lifestyle
  body: 由品牌名 Tupperware 演变而来，复数是 táperes。在西班牙，comer de táper 就是吃自己带的饭。
  example: Mi madre me dio un táper de lentejas.
  translation: 我妈给了我一盒炖兵豆。

- term: kilómetro cero
  gloss: 本地出产的
  labels: [Esp.]
  topic: lifestyle
  body: 用于食品时，指产地离餐桌很近、无需长途运输。它也指公路里程的起点，用于汽车时则指已上牌但几乎没开过的车。
  example: Este restaurante solo usa productos de kilómetro cero.
  translation: 这家餐厅只用本地食材。

- term: moda rápida
  gloss: 快时尚
  labels: []
  topic: lifestyle
  body: 英语 fast fashion 的直译，指快速推出廉价新款服装的商业模式。常出现在有关浪费和劳动条件的批评中。
  example: Dejé la moda rápida y ahora compro ropa de segunda mano.
  translation: 我不再买快时尚了，现在买二手衣服。

- term: outfit
  gloss: 穿搭
  labels: [coloq.]
  topic: lifestyle
  body: 英语借词，指一整套搭配好的衣服和配饰，作阳性名词。传统说法是 conjunto 或 atuendo。
  example: Todavía no tengo outfit para la boda.
  translation: 我还没想好参加婚礼的穿搭。

- term: glow up
  gloss: 蜕变；变美
  labels: [jerg.]
  topic: lifestyle
  body: 英语借词，指一个人在外貌或自信方面明显变好。常说 tener un glow up，多见于前后对比的视频。
  example: ¡Qué glow up has tenido desde el colegio!
  translation: 你跟上学那会儿比，真是大变样了！

- term: mamado
  gloss: 肌肉发达的
  labels: [Méx., vulg.]
  topic: lifestyle
  body: 在墨西哥形容练得很壮的人，略显粗俗。它在西班牙和阿根廷传统上指喝醉，在哥伦比亚指累坏了或受够了，很容易引起误会。
  example: Se puso bien mamado en un año de gimnasio.
  translation: 他健身一年，练出了一身腱子肉。

- term: perrhijo
  gloss: 当孩子养的狗；毛孩子
  labels: [Méx., coloq.]
  topic: lifestyle
  body: 由 perro（狗）和 hijo（孩子）拼合而成，如今在其他国家也能见到。当孩子养的猫则叫 gathijo。
  example: Le organizaron una fiesta de cumpleaños a su perrhijo.
  translation: 他们给家里的毛孩子办了场生日会。

- term: michi
  gloss: 猫咪；喵星人
  labels: [coloq.]
  topic: lifestyle
  body: 原是唤猫的声音和对猫的昵称，借网络梗图在各地流行。语气亲昵，更可爱的说法是 michito。
  example: Mi michi duerme encima del teclado.
  translation: 我家猫咪睡在键盘上。

- term: lomito
  gloss: 狗狗
  labels: [Méx., coloq.]
  topic: lifestyle
  body: 是 lomo（脊背）的指小形式，在网络上成了对狗的爱称。注意在阿根廷、智利等地的菜单上，它指里脊肉或肉排三明治。
  example: Adoptamos un lomito que vivía en la calle.
  translation: 我们收养了一只流浪的狗狗。

- term: chavorruco
  gloss: 装嫩的中年人
  labels: [Méx., coloq.]
  topic: lifestyle
  body: 由 chavo（小伙子）和 ruco（老家伙）合成，指已不年轻却仍按年轻人的方式穿着玩乐的人。多用于打趣或自嘲。
  example: Mi tío es un chavorruco que no se pierde un festival.
  translation: 我叔叔人到中年还爱装嫩，音乐节一场不落。

- term: viejoven
  gloss: 老气横秋的年轻人
  labels: [Esp., coloq.]
  topic: lifestyle
  body: 由 viejo（老）和 joven（年轻）拼合而成。指年纪不大，打扮和爱好却像老年人的人，语气戏谑。
  example: "Soy un viejoven: tengo veinticinco años y me acuesto a las diez."
  translation: 我过得像个老年人，才二十五岁就十点上床。

- term: roomie
  gloss: 合租室友
  labels: [Méx., coloq.]
  topic: lifestyle
  body: 英语 roommate 的昵称形式，读作 rumi，男女通用。西班牙的说法是 compañero de piso。
  example: Busco roomie para un departamento en la Roma.
  translation: 我在为罗马区的一套公寓找合租室友。

- term: sinpa
  gloss: 吃霸王餐；逃单
  labels: [Esp., coloq.]
  topic: lifestyle
  body: 由 sin pagar（不付钱）缩略而成，也写作 simpa。常说 hacer un sinpa，指消费后不结账就溜走。
  example: Hicieron un sinpa, pero los grabó la cámara.
  translation: 他们吃了霸王餐，不过被摄像头拍下来了。

- term: reguetón
  gloss: 雷鬼顿
  labels: []
  topic: lifestyle
  body: 二十世纪九十年代在波多黎各成形的音乐类型，融合了西语雷鬼、牙买加舞厅音乐和嘻哈。这是规范拼写，reggaeton 的写法也很常见。歌手叫 reguetonero。
  example: En esa discoteca solo ponen reguetón.
  translation: 那家夜店只放雷鬼顿。

- term: perreo
  gloss: 雷鬼顿贴身舞
  labels: [coloq.]
  topic: lifestyle
  body: 指随雷鬼顿节奏大幅扭胯的舞蹈，起源于波多黎各，动词是 perrear。词源是 perro（狗），带有性暗示，不宜用来泛指跳舞。
  example: A medianoche empezó el perreo.
  translation: 午夜时分，大家跳起了雷鬼顿贴身舞。

- term: dembow
  gloss: 登波节奏；登波音乐
  labels: [Carib., jerg.]
  topic: lifestyle
  body: 指雷鬼顿的基本节奏型，名称来自牙买加歌手 Shabba Ranks 的歌曲。在多米尼加，它还是一种速度更快的独立曲风。
  example: En Santo Domingo suena dembow en cada esquina.
  translation: 在圣多明各，每个街角都放着登波音乐。

- term: corridos tumbados
  gloss: 融合陷阱说唱风格的科里多
  labels: [Méx., jerg.]
  topic: lifestyle
  body: 把墨西哥传统叙事歌 corrido 与陷阱说唱的风格结合起来的音乐，代表歌手有 Natanael Cano 和 Peso Pluma。部分歌词涉及毒品和暴力，因而引起争议。
  example: Mi primo aprendió guitarra para tocar corridos tumbados.
  translation: 我表弟为了弹新派科里多学了吉他。

- term: temazo
  gloss: 神曲；特别好听的歌
  labels: [coloq.]
  topic: lifestyle
  body: 由 tema（曲目）加表示强调的后缀 -azo 构成。听到喜欢的歌响起时，可以直接喊一声 ¡Temazo!。
  example: ¡Sube el volumen, que esto es un temazo!
  translation: 把音量调大，这首可是神曲！

- term: rola
  gloss: 歌曲
  labels: [Méx., CAm., coloq.]
  topic: lifestyle
  body: 对歌曲的口语叫法，特别好的歌叫 rolón。注意在哥伦比亚，rola 指波哥大女子。
  example: Pásame esa rola, está buenísima.
  translation: 把那首歌发给我，太好听了。

- term: tiradera
  gloss: 互怼歌曲；骂战
  labels: [Carib., jerg.]
  topic: lifestyle
  body: 来自 tirar（扔、攻击），指说唱或雷鬼顿歌手专门写来攻击对手的歌。按波多黎各口音常写作 tiraera，相当于英语的 diss track。
  example: El rapero respondió con una tiradera de ocho minutos.
  translation: 那位说唱歌手用一首八分钟的歌怼了回去。

- term: batalla de gallos
  gloss: 即兴说唱对决
  labels: [jerg.]
  topic: lifestyle
  body: 字面意思是“公鸡之战”，指两名说唱者即兴押韵、互相较量的比赛。它在西班牙和拉美拥有大量年轻观众。真正的斗鸡叫 pelea de gallos。
  example: Ganó su primera batalla de gallos en una plaza.
  translation: 他在一个广场上赢了自己的第一场即兴说唱对决。

- term: flow
  gloss: 说唱的律动；范儿
  labels: [jerg.]
  topic: lifestyle
  body: 英语借词，在说唱中指吐词与节拍配合的方式。引申为一个人的风格和魅力，常说 tener flow。
  example: Esa chica tiene mucho flow cuando rapea.
  translation: 那个女孩说唱起来特别有范儿。

- term: pogo
  gloss: 观众跳跃冲撞的舞蹈
  labels: [Arg., Col., Esp., jerg.]
  topic: lifestyle
  body: 源自英国朋克文化，指演唱会上观众挤在一起蹦跳、互相冲撞。它是阿根廷摇滚现场的标志，墨西哥多叫 slam。
  example: Perdí una zapatilla en el pogo.
  translation: 我在人群里蹦跳冲撞时丢了一只鞋。

- term: bolo
  gloss: 一场演出
  labels: [Esp., jerg.]
  topic: lifestyle
  body: 演艺圈对一场受邀演出的叫法，乐队、演员和 DJ 都这样说。注意在中美洲，bolo 指喝醉的人。
  example: El sábado tenemos un bolo en Zaragoza.
  translation: 周六我们在萨拉戈萨有一场演出。

- term: fandom
  gloss: 粉丝圈；饭圈
  labels: [jerg.]
  topic: lifestyle
  body: 英语借词，指某位艺人或某部作品的全体粉丝及其文化，作阳性名词。随着韩国流行音乐走红而更加常见。
  example: El fandom agotó las entradas en cinco minutos.
  translation: 粉丝们五分钟就把票抢光了。

- term: bichota
  gloss: 强大自信的女人
  labels: [Carib., Col., jerg.]
  topic: lifestyle
  body: 是 bichote 的阴性形式，后者在波多黎各指毒贩头目。Karol G 2020 年的同名歌曲使它有了“大姐大”的正面含义。在波多黎各仍可能被认为粗俗。
  example: Con este traje me siento toda una bichota.
  translation: 穿上这身衣服，我觉得自己气场全开。

- term: año sabático
  gloss: 间隔年；休整的一年
  labels: []
  topic: lifestyle
  body: 原指大学教师暂停授课、专心研究的一年。如今泛指暂停学业或工作去旅行、休息的一年，常与 tomarse 搭配。
  example: Se tomó un año sabático para recorrer Sudamérica.
  translation: 她休了一个间隔年去周游南美。
