- term: molar
  gloss: 很棒；招人喜欢
  labels: [Esp., coloq.]
  topic: slang
  body: 源自西班牙吉卜赛人的卡洛语，用法与 gustar 相同，喜欢的东西作主语。也可以单说 ¡Cómo mola!，意思是“真酷”。
  example: Este sitio te va a molar, ya verás.
  translation: 你等着瞧吧，这地方你肯定喜欢。

- term: flipar
  gloss: 惊呆；着迷
  labels: [Esp., coloq.]
  topic: slang
  body: 来自英语 flip，flipar con algo 表示对某事大为吃惊。me flipa 则表示“我超喜欢”，惊讶和喜爱两种意思要靠句型区分。
  example: Vas a flipar cuando veas el precio.
  translation: 你看到价格会惊呆的。

- term: guay
  gloss: 酷；棒
  labels: [Esp., coloq.]
  topic: slang
  body: 西班牙最常用的口语赞美词之一，可以形容人、东西或经历。没有阴阳性变化，也能作副词，如 pasarlo guay（玩得开心）。
  example: ¡Qué guay es tu nueva habitación!
  translation: 你的新房间真酷！

- term: en plan
  gloss: 就是那种；比方说
  labels: [Esp., coloq.]
  topic: slang
  body: 原本表示“以某种方式”，如 en plan turista。如今是年轻人的口头禅，用来举例、引述或填补停顿。口试和正式发言中不宜多用。
  example: Me miró en plan «¿y tú quién eres?».
  translation: 她看着我，那意思就是“你谁啊”。

- term: rayarse
  gloss: 钻牛角尖；想太多
  labels: [Esp., coloq.]
  topic: slang
  body: 指反复琢磨一件事而心烦，让人联想到唱片划伤后不断重复同一段。安慰人时常说 no te rayes。注意不要写成 rallarse。
  example: No merece la pena rayarse por un mensaje.
  translation: 不值得为一条消息胡思乱想。

- term: petarlo
  gloss: 大火；大获成功
  labels: [Esp., coloq.]
  topic: slang
  body: 指作品、演出或某人极受欢迎、表现出色。其中的 lo 是固定成分，不指具体事物，如 lo está petando。
  example: Esta canción va a petarlo en verano.
  translation: 这首歌夏天肯定会大火。

- term: mazo
  gloss: 超级；特别
  labels: [Esp., jerg.]
  topic: slang
  body: 本义是大木槌，在以马德里为代表的年轻人口语中相当于 muy 或 mucho。修饰名词时常说 mazo de，如 mazo de gente。
  example: El examen fue mazo difícil.
  translation: 这次考试超级难。

- term: chungo
  gloss: 糟糕的；棘手的
  labels: [Esp., coloq.]
  topic: slang
  body: 可以形容事情难办、东西质量差、地方不安全或人不好惹。estar chungo 还表示身体不舒服。
  example: Encontrar piso en septiembre está muy chungo.
  translation: 九月份找房子可太难了。

- term: cani
  gloss: 精神小伙；街头混混打扮的青年
  labels: [Esp., coloq., desp.]
  topic: slang
  body: 指爱穿运动服、戴大金链、举止张扬的城郊青年，相应的女性常被叫作 choni。这个词带有阶层偏见，不要用来当面称呼别人。
  example: De adolescente iba de cani, con chándal y cadenas.
  translation: 他十几岁时一副精神小伙打扮，穿运动服，挂大链子。

- term: pijo
  gloss: 富家子弟；装阔的
  labels: [Esp., coloq., desp.]
  topic: slang
  body: 形容穿着、口音和做派都显出有钱人派头的人，也可以形容场所高档。阴性形式 pija 在阿根廷等地是指男性生殖器的粗话，在那里要避免使用。
  example: Ese bar es demasiado pijo para mí.
  translation: 那家酒吧对我来说太讲排场了。

- term: me renta
  gloss: 我觉得值；我乐意
  labels: [Esp., jerg.]
  topic: slang
  body: rentar 本义是产生收益，马德里等地的年轻人用它表示某事划算或合自己心意。拒绝提议时说 no me renta。
  example: No me renta cruzar la ciudad para estar media hora.
  translation: 穿过整座城就为待半小时，我觉得不值。

- term: ni de coña
  gloss: 没门；绝不可能
  labels: [Esp., vulg.]
  topic: slang
  body: coña 指玩笑，整个短语的意思是“就算开玩笑也不行”。朋友间很常用，但略显粗俗，温和的说法是 ni de broma。
  example: Yo no me subo ahí ni de coña.
  translation: 打死我也不上那玩意儿。

- term: bro
  gloss: 兄弟；老哥
  labels: [jerg.]
  topic: slang
  body: 英语 brother 的截短形式，随说唱音乐和网络直播在各国青少年中流行。用来称呼朋友，也可以只表示惊讶或无奈。不适合称呼老师和长辈。
  example: Tranquilo, bro, yo te ayudo.
  translation: 放心吧，兄弟，我帮你。

- term: güey
  gloss: 哥们儿；家伙
  labels: [Méx., coloq.]
  topic: slang
  body: 由 buey（阉牛）演变而来，原是骂人笨，如今是墨西哥朋友间最常见的称呼，网上多写作 wey。对陌生人或长辈说仍然很失礼。
  example: Oye, güey, ¿a qué hora nos vemos?
  translation: 喂，哥们儿，咱们几点见？

- term: chido
  gloss: 棒；酷
  labels: [Méx., coloq.]
  topic: slang
  body: 形容东西好看、事情有趣或人很好相处，有阴阳性变化。意思与墨西哥人说的 padre 相近，但更随意。
  example: El concierto estuvo bien chido.
  translation: 那场演唱会特别棒。

- term: neta
  gloss: 真话；真的
  labels: [Méx., coloq.]
  topic: slang
  body: la neta 就是“实话”，放在句首相当于“说真的”。单独问 ¿Neta? 表示“真的假的”，ser la neta 则是“棒极了”。
  example: La neta, no tengo ganas de salir.
  translation: 说真的，我不想出门。

- term: no manches
  gloss: 不会吧；别逗了
  labels: [Méx., coloq.]
  topic: slang
  body: 表示惊讶、不信或不满，与 manchar 的本义“弄脏”无关。它是粗话 no mames 的委婉形式，在家人面前也可以说。
  example: ¡No manches! ¿Te ganaste el viaje?
  translation: 不会吧！你抽中旅游大奖了？

- term: qué onda
  gloss: 最近怎样；怎么回事
  labels: [Méx., Arg., Chil., CAm., coloq.]
  topic: slang
  body: 朋友见面时的随意问候，相当于 qué tal。后面接 con 时是问某人某事“怎么回事”。onda 还见于 buena onda，表示人很好相处。
  example: ¿Qué onda? Hace mucho que no te veo.
  translation: 最近怎么样？好久没见你了。

- term: fresa
  gloss: 娇气的富家子弟
  labels: [Méx., coloq., desp.]
  topic: slang
  body: 本义是草莓，在墨西哥指家境好或爱摆阔、说话拿腔拿调的年轻人。阴阳性同形，也可以形容街区和店铺。
  example: Habla muy fresa desde que cambió de escuela.
  translation: 自从转了学，他说话就一股富家子弟腔。

- term: chafa
  gloss: 劣质的；山寨的
  labels: [Méx., coloq., desp.]
  topic: slang
  body: 形容东西质量差、不耐用，或活动办得敷衍。阴阳性同形，相关动词 chafear 指出毛病、变差。
  example: Este cargador salió bien chafa.
  translation: 这个充电器质量真差。

- term: cuate
  gloss: 好朋友；哥们儿
  labels: [Méx., CAm., coloq.]
  topic: slang
  body: 源自纳瓦特尔语，本义是双胞胎，这个意思至今仍在使用。口语中多指要好的朋友，也可以泛指某个男子。
  example: Te presento a Beto, mi cuate de la prepa.
  translation: 给你介绍一下贝托，我高中时的哥们儿。

- term: qué oso
  gloss: 真丢人
  labels: [Méx., Col., coloq.]
  topic: slang
  body: 字面上是“好一只熊”，实际表示尴尬、难为情。当众出丑叫 hacer el oso。
  example: ¡Qué oso! Saludé a alguien que no conocía.
  translation: 真丢人！我跟一个不认识的人打了招呼。

- term: me vale madre
  gloss: 我才不在乎
  labels: [Méx., vulg.]
  topic: slang
  body: 表示对某事毫不在意，也说 me vale madres。墨西哥许多带 madre 的俚语都很粗，不可对长辈或客户使用。较温和的说法是 me vale。
  example: Me vale madre lo que digan de mí.
  translation: 他们爱怎么说我就怎么说，关我屁事。

- term: boludo
  gloss: 笨蛋；哥们儿
  labels: [Arg., vulg.]
  topic: slang
  body: 原是骂人愚蠢的粗话，在阿根廷密友之间却成了极常见的称呼，阴性是 boluda。是亲热还是侮辱取决于关系和语气，不熟就不要用。
  example: Che, boludo, ¿venís o no?
  translation: 喂，哥们儿，你到底来不来？

- term: quilombo
  gloss: 一团糟；麻烦
  labels: [Arg., vulg.]
  topic: slang
  body: 源自非洲语言，曾指逃亡奴隶的聚居地，后来在拉普拉塔河地区指妓院。如今主要表示混乱、吵闹或难题。很常用但略粗，正式场合改说 lío 或 caos。
  example: El centro es un quilombo a esta hora.
  translation: 这个点儿市中心乱成一锅粥。

- term: copado
  gloss: 很棒的；人很好的
  labels: [Arg., coloq.]
  topic: slang
  body: 形容人随和热心，或事情有趣，有阴阳性变化。相关动词 coparse 表示对某事来劲、乐意参加。
  example: El profesor nuevo es muy copado.
  translation: 新来的老师人特别好。

- term: posta
  gloss: 真的；实话
  labels: [Arg., coloq.]
  topic: slang
  body: 用来强调自己没开玩笑，疑问语气则表示“当真？”。tener la posta 指掌握可靠消息或诀窍。
  example: "Te lo digo posta: es la mejor pizza del barrio."
  translation: 我跟你说真的，这是这一片最好吃的比萨。

- term: chabón
  gloss: 家伙；男的
  labels: [Arg., coloq.]
  topic: slang
  body: 出自布宜诺斯艾利斯的伦法多俚语，早先有“笨拙的人”之意。现在多中性地指某个男子，阴性是 chabona。
  example: Un chabón me preguntó dónde quedaba el subte.
  translation: 有个男的问我地铁在哪儿。

- term: bardear
  gloss: 辱骂；找碴
  labels: [Arg., jerg.]
  topic: slang
  body: 指用言语挑衅、损人或惹事。来自名词 bardo，在阿根廷俚语里是“乱子、纠纷”的意思。
  example: No vengas a bardear, que nadie te hizo nada.
  translation: 别来找碴，又没人惹你。

- term: manija
  gloss: 心痒难耐的；上头的
  labels: [Arg., coloq.]
  topic: slang
  body: 本义是把手，estar manija 表示对某事兴奋得等不及，或停不下来。dar manija 则是怂恿、给人煽风点火。
  example: Estoy re manija con el viaje.
  translation: 一想到这趟旅行我就激动得不行。

- term: ahre
  gloss: 开玩笑的啦
  labels: [Arg., jerg.]
  topic: slang
  body: 由 ah, re 连写而成，加在句末表示刚才的话是夸张或反话。多见于年轻人的聊天，近似中文句末的“才怪”或“（不是）”。
  example: Hoy estudié diez minutos, merezco vacaciones, ahre.
  translation: 今天学了十分钟，我该放个假了，开玩笑的啦。

- term: cheto
  gloss: 有钱人派头的
  labels: [Arg., coloq., desp.]
  topic: slang
  body: 形容出身富裕或刻意显得上流的人，也可以形容高档的地方和物品。乌拉圭同样使用，与西班牙的 pijo、墨西哥的 fresa 相当。
  example: Se mudó a un barrio muy cheto.
  translation: 他搬到了一个很有派头的富人区。

- term: fiaca
  gloss: 懒劲儿；不想动
  labels: [Arg., coloq.]
  topic: slang
  body: 源自意大利语 fiacca（乏力）。tener fiaca 或 dar fiaca 表示懒得做事，hacer fiaca 是赖床或闲躺着。
  example: Me da fiaca cocinar, pidamos algo.
  translation: 我懒得做饭，咱们点外卖吧。

- term: parcero
  gloss: 哥们儿；伙伴
  labels: [Col., coloq.]
  topic: slang
  body: 对朋友的称呼，从麦德林一带流行到哥伦比亚全国，阴性是 parcera。常缩略为男女通用的 parce。
  example: Gracias por todo, parcero.
  translation: 哥们儿，一切都多谢了。

- term: bacano
  gloss: 很棒的
  labels: [Col., Carib., coloq.]
  topic: slang
  body: 形容事物令人愉快，或人友善可亲，在哥伦比亚和多米尼加都很常见。智利、秘鲁等地的对应形式是 bacán。
  example: ¡Qué bacano que hayas venido!
  translation: 你能来真是太好了！

- term: dar papaya
  gloss: 给人可乘之机
  labels: [Col., coloq.]
  topic: slang
  body: 字面意思是“送木瓜”，指因为大意而让别人有机会偷窃、占便宜或取笑自己。no dar papaya 是哥伦比亚人常挂在嘴边的提醒。
  example: Guarde el celular, no hay que dar papaya.
  translation: 把手机收好，别给人可乘之机。

- term: parche
  gloss: 一伙朋友；聚会
  labels: [Col., coloq.]
  topic: slang
  body: 本义是补丁，在哥伦比亚指常在一起玩的朋友，也指聚会的安排或地点。动词 parchar 是和朋友一起消磨时间。
  example: ¿Cuál es el parche para esta noche?
  translation: 今晚有什么局？

- term: berraco
  gloss: 能干的；有魄力的
  labels: [Col., coloq.]
  topic: slang
  body: 也写作 verraco，本义是种猪，在哥伦比亚常用来夸人勇敢、能吃苦。与 estar 连用多表示生气，形容事情时则表示很难。
  example: "Ese muchacho es un berraco: trabaja de día y estudia de noche."
  translation: 那小伙子真了不起，白天上班，晚上读书。

- term: paila
  gloss: 完蛋了；没戏
  labels: [Col., coloq.]
  topic: slang
  body: 本义是大而浅的锅，在哥伦比亚口语中表示事情糟了、无法挽回。也可以作形容词，表示很差劲。
  example: Si perdemos este bus, paila.
  translation: 要是错过这班车，那就完了。

- term: guayabo
  gloss: 宿醉
  labels: [Col., coloq.]
  topic: slang
  body: 本义是番石榴树，在哥伦比亚指酒后第二天的难受。西班牙说 resaca，墨西哥说 cruda。在委内瑞拉，这个词多指失恋的伤感。
  example: Amanecí con un guayabo terrible.
  translation: 我早上醒来，宿醉得厉害。

- term: cachar
  gloss: 明白；懂
  labels: [Chil., coloq.]
  topic: slang
  body: 在智利表示理解、知道或注意到，句末的 ¿cachái? 相当于“懂吧”。注意在秘鲁这个词是指性交的粗话。
  example: No logro cachar lo que dice el profe.
  translation: 我怎么也听不懂老师在说什么。

- term: al tiro
  gloss: 马上；立刻
  labels: [Chil., coloq.]
  topic: slang
  body: 智利人表示“马上”最常用的说法，也连写为 altiro。日常生活和商店服务中都能听到，书面上用 de inmediato。
  example: Espérame, que voy al tiro.
  translation: 等我一下，我马上来。

- term: fome
  gloss: 无聊的；没劲的
  labels: [Chil., coloq.]
  topic: slang
  body: 形容人、笑话或活动乏味，阴阳性同形。¡Qué fome! 也可以表示遗憾，相当于“真扫兴”。
  example: La película era tan fome que me quedé dormido.
  translation: 电影太无聊，我都看睡着了。

- term: weón
  gloss: 家伙；哥们儿；蠢货
  labels: [Chil., vulg.]
  topic: slang
  body: 是 huevón 按口语读音的写法，在智利使用极其频繁，聊天时缩写为 wn。密友间是称呼，换个语气就是骂人。对陌生人和长辈不要用。
  example: Oye, weón, te estuve llamando toda la tarde.
  translation: 喂，你这家伙，我给你打了一下午电话。

- term: cuico
  gloss: 上流阶层的；富人做派的
  labels: [Chil., coloq., desp.]
  topic: slang
  body: 指智利富裕阶层的人，或带有他们口音和习惯的人与事物。常含讽刺意味，阴性是 cuica。
  example: Nos invitó a un restaurante súper cuico.
  translation: 他请我们去了一家特别上档次的餐厅。

- term: la raja
  gloss: 棒极了
  labels: [Chil., vulg.]
  topic: slang
  body: 与 ser、estar 或 pasarlo 连用，表示非常好。raja 在俚语里指屁股，所以这个说法偏粗，只适合朋友之间。
  example: Lo pasamos la raja en la playa.
  translation: 我们在海边玩得爽翻了。

- term: bacán
  gloss: 酷；很棒
  labels: [Chil., Per., coloq.]
  topic: slang
  body: 在智利和秘鲁是最常见的口语赞美词之一，也可以单独用来表示赞同。在阿根廷，它传统上指生活阔绰的人。
  example: ¡Qué bacán tu bicicleta nueva!
  translation: 你的新自行车真酷！

- term: causa
  gloss: 哥们儿；老友
  labels: [Per., jerg.]
  topic: slang
  body: 秘鲁年轻人对好朋友的称呼，更亲热的形式是 causita。同一个词也是一道秘鲁土豆泥冷盘的名字。
  example: Habla, causa, ¿cómo estás?
  translation: 嘿，哥们儿，你怎么样？

- term: pata
  gloss: 朋友；家伙
  labels: [Per., coloq.]
  topic: slang
  body: 本义是动物的腿，在秘鲁 mi pata 就是“我的朋友”。un pata 泛指某个男子，各个年龄的人都这样说。
  example: Jorge es mi pata desde el colegio.
  translation: 豪尔赫从上学时起就是我的好朋友。

- term: jato
  gloss: 家；住处
  labels: [Per., jerg.]
  topic: slang
  body: 秘鲁俚语中指自己住的房子。另有“睡着”的意思，如 quedarse jato，动词 jatear 就是睡觉。
  example: Vamos a mi jato a ver el partido.
  translation: 去我家看球赛吧。

- term: roche
  gloss: 难为情；糗事
  labels: [Per., coloq.]
  topic: slang
  body: 指羞窘的感觉或令人尴尬的场面，常说 ¡Qué roche! 或 me da roche。sin roche 表示大大方方、不必顾虑。
  example: Me da roche hablar delante de todos.
  translation: 当着大家的面讲话，我怪不好意思的。

- term: al toque
  gloss: 马上；一下子
  labels: [Per., Arg., coloq.]
  topic: slang
  body: 表示动作迅速、毫不耽搁，在秘鲁、阿根廷和乌拉圭都很常用。意思与智利的 al tiro 相同。
  example: Le escribí y me respondió al toque.
  translation: 我给他发消息，他秒回了。

- term: chévere
  gloss: 真棒；很好
  labels: [Ven., Col., Per., Carib., coloq.]
  topic: slang
  body: 形容人讨人喜欢或事物令人满意，也可以用来回答“好的”。阴阳性同形，在加勒比地区和南美北部广泛使用，老少皆宜。
  example: Tu hermana es muy chévere.
  translation: 你姐姐人真好。

- term: pana
  gloss: 好朋友；哥们儿
  labels: [Ven., Carib., coloq.]
  topic: slang
  body: 指亲近的朋友，也可以直接用作称呼，厄瓜多尔也常用。借助音乐和网络，它已传到其他西语国家。在智利，这个词却指汽车抛锚或动物肝脏。
  example: Luis es mi pana, puedes confiar en él.
  translation: 路易斯是我哥们儿，你可以信任他。

- term: chamo
  gloss: 孩子；小伙子
  labels: [Ven., coloq.]
  topic: slang
  body: 委内瑞拉最有代表性的口语词之一，指小孩或年轻人，阴性是 chama。朋友之间不论年龄也可以这样互相称呼。
  example: Chamo, no sabes lo que me pasó hoy.
  translation: 哥们儿，你都不知道我今天碰上了什么事。

- term: vaina
  gloss: 东西；破事
  labels: [Col., Ven., Carib., coloq.]
  topic: slang
  body: 本义是豆荚或刀鞘，口语中几乎可以代替任何事物的名称。¡Qué vaina! 表示懊恼或遗憾。有人觉得它不够文雅，正式场合应避免。
  example: ¿Cómo se prende esta vaina?
  translation: 这玩意儿怎么开？

- term: asere
  gloss: 哥们儿；老兄
  labels: [Carib., jerg.]
  topic: slang
  body: 古巴人对朋友的称呼，源自非洲裔古巴人的传统用语，也写作 acere。常与问候语 ¿Qué bolá?（怎么样）连用，只适合熟人。
  example: Asere, ¿qué bolá? ¡Cuánto tiempo!
  translation: 老兄，怎么样啊？好久不见！

- term: qué lo que
  gloss: 咋样啊
  labels: [Carib., jerg.]
  topic: slang
  body: 多米尼加的街头问候语，由 qué es lo que 缩合而来。聊天时常写作 klk，随当地音乐和移民传到了西班牙等地。
  example: Dime, mi hermano, ¿qué lo que?
  translation: 嘿，兄弟，最近咋样？

- term: janguear
  gloss: 和朋友出去玩
  labels: [Carib., jerg.]
  topic: slang
  body: 来自英语 hang out，在波多黎各尤其常用，指聚会、闲逛或泡吧。名词是 jangueo，雷鬼顿歌词里经常出现。
  example: El viernes vamos a janguear por el Viejo San Juan.
  translation: 周五我们去圣胡安老城玩。

- term: pura vida
  gloss: 很好；你好；不客气
  labels: [CAm., coloq.]
  topic: slang
  body: 字面意思是“纯粹的生活”，是哥斯达黎加的标志性用语。可以用来问候、道别、道谢或回答“我很好”，也能形容人好相处。
  example: —¿Cómo le va? —¡Pura vida!
  translation: “您过得怎么样？”“好极了！”
