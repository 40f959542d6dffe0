- term: postureo
  gloss: 摆拍；装样子
  labels: [Esp., coloq.]
  topic: internet
  body: 指为了给别人留下好印象而刻意做出的姿态，尤其是在社交媒体上晒精致生活。由 postura（姿势）派生，动词是 posturear。带有揶揄意味，也常用于自嘲。
  example: "Lo de ir al museo fue puro postureo: se hizo una foto y se marchó."
  translation: 他去博物馆纯粹是摆拍，照了张相就走了。

- term: tuitear
  gloss: 发推文
  labels: []
  topic: internet
  body: 指在推特上发布短消息，由 tuit（英语 tweet）构成，已收入西班牙皇家学院词典。平台改名为 X 后，人们仍沿用这个词。转发叫 retuitear。
  example: Piénsalo dos veces antes de tuitear algo así.
  translation: 发这种推文之前要三思。

- term: wasapear
  gloss: 用 WhatsApp 聊天
  labels: [coloq.]
  topic: internet
  body: 由通信软件 WhatsApp 的名称按西班牙语拼写改造而来，也写作 guasapear。一条这样的消息叫 un wasap。
  example: Deja de wasapear, que estamos cenando.
  translation: 别发消息了，我们正吃晚饭呢。

- term: influencer
  gloss: 网红；博主
  labels: [coloq.]
  topic: internet
  body: 英语借词，指在社交媒体上粉丝众多、能影响他人消费和观点的人。阴阳性同形，复数是 influencers。正式写作中可改用 influyente 或 creador de contenido。
  example: La marca contrató a una influencer para anunciar sus zapatillas.
  translation: 这个品牌请了一位网红为运动鞋做广告。

- term: youtuber
  gloss: YouTube 视频博主
  labels: [coloq.]
  topic: internet
  body: 指经常在 YouTube 上发布自制视频的人，尤指以此为业者。阴阳性同形，西班牙语化的写法是 youtubero。
  example: Mi sobrino dice que de mayor quiere ser youtuber.
  translation: 我侄子说他长大后想当视频博主。

- term: streamer
  gloss: 网络主播
  labels: [jerg.]
  topic: internet
  body: 英语借词，指在 Twitch 等平台直播游戏或聊天的人。口语里读音接近 estrímer。一场直播在西班牙常叫 un directo，在拉美常叫 un en vivo。
  example: Ese streamer hace directos de seis horas.
  translation: 那个主播一播就是六个小时。

- term: tiktoker
  gloss: TikTok 短视频博主
  labels: [coloq.]
  topic: internet
  body: 指在 TikTok 上发布短视频的创作者，阴阳性同形。平台上的一条视频可以直接叫 un tiktok。
  example: Aprendí esta receta de una tiktoker peruana.
  translation: 这道菜是我跟一位秘鲁短视频博主学的。

- term: hater
  gloss: 黑粉；喷子
  labels: [coloq., desp.]
  topic: internet
  body: 英语借词，指在网上不断贬低、攻击某人的人。词首的 h 读得接近西班牙语的 j。书面上可以说 odiador 或 detractor。
  example: No le contestes, es un hater que solo busca atención.
  translation: 别回他，他就是个博关注的喷子。

- term: trolear
  gloss: 恶意引战；恶搞
  labels: [coloq.]
  topic: internet
  body: 来自英语 troll，指故意发表挑衅言论来激怒别人、扰乱讨论。朋友之间也可以指无恶意的捉弄。这样做的人叫 trol。
  example: Entró en el foro solo para trolear.
  translation: 他进论坛就是为了引战。

- term: stalkear
  gloss: 偷偷翻看某人的动态
  labels: [coloq.]
  topic: internet
  body: 来自英语 stalk（跟踪），指悄悄翻看某人的主页和旧照片。语气通常比英语原词轻得多。说真正的跟踪骚扰要用 acosar。
  example: Me puse a stalkear a mi ex y le di un «me gusta» sin querer.
  translation: 我偷翻前任的动态，结果手滑点了个赞。

- term: shippear
  gloss: 嗑 CP
  labels: [jerg.]
  topic: internet
  body: 来自英语 ship，即 relationship 的截短形式。指希望两个角色或真人成为一对，多见于粉丝圈，也写作 shipear。
  example: Es imposible ver la serie y no shippear a los protagonistas.
  translation: 看这部剧不可能不嗑两位主角的 CP。

- term: funar
  gloss: 公开曝光；挂人
  labels: [Am., coloq.]
  topic: internet
  body: 源自智利，原指聚众公开揭发军政府时期侵犯人权的人。如今在各地网络上泛指曝光某人的劣迹并号召大家声讨。名词是 funa。
  example: Lo van a funar por burlarse de una clienta.
  translation: 他嘲笑一位女顾客，要被人挂到网上了。

- term: cringe
  gloss: 尴尬；令人替他难为情
  labels: [jerg.]
  topic: internet
  body: 英语借词，指看到别人的言行而产生的强烈尴尬感，常用搭配是 dar cringe。传统的说法是 vergüenza ajena，与长辈交谈时用后者更易懂。
  example: Me da cringe ver mis videos de hace diez años.
  translation: 看自己十年前的视频，我尴尬得不行。

- term: random
  gloss: 莫名其妙的；随便哪个
  labels: [jerg.]
  topic: internet
  body: 英语原义是“随机的”，年轻人用它形容出人意料、没头没脑的事。un tipo random 则指不相干的路人。正式场合表示“随机”用 aleatorio。
  example: "Qué random: me encontré a mi dentista en un karaoke."
  translation: 太离奇了，我居然在卡拉 OK 碰见了我的牙医。

- term: salseo
  gloss: 八卦；瓜
  labels: [Esp., coloq.]
  topic: internet
  body: 指名人、网红或熟人之间的绯闻和争执，以及围观议论的乐趣。由 salsa（酱汁）派生，因视频博主圈而广为流行。
  example: Cuéntamelo todo, que me encanta el salseo.
  translation: 全都告诉我吧，我最爱吃瓜了。

- term: zasca
  gloss: 犀利的回怼
  labels: [Esp., coloq.]
  topic: internet
  body: 本是模仿击打声的拟声词，作阳性名词时指又快又狠、让对方哑口无言的反驳。常与 dar、soltar、llevarse 搭配。
  example: Quiso hacerse el listo y se llevó un buen zasca.
  translation: 他想耍小聪明，结果被狠狠怼了回去。

- term: meme
  gloss: 梗图；网络梗
  labels: []
  topic: internet
  body: 指在网上被大量转发和改编的搞笑图片、视频或文字。英语原词由生物学家道金斯在 1976 年提出，本指靠模仿传播的文化单位。西班牙语中是阳性名词，按拼写读成两个音节。
  example: Su cara de sorpresa se convirtió en un meme.
  translation: 他那惊讶的表情成了梗图。

- term: hacerse viral
  gloss: 在网上爆红
  labels: []
  topic: internet
  body: 指内容像病毒一样在短时间内迅速传播。也可以说 volverse viral 或 viralizarse，新闻报道中同样常见。
  example: El video tardó solo dos horas en hacerse viral.
  translation: 这段视频只用了两个小时就火遍全网。

- term: clickbait
  gloss: 标题党；骗点击的内容
  labels: [jerg., desp.]
  topic: internet
  body: 英语借词，字面意思是“点击诱饵”，指用夸张或误导性的标题吸引人点开的内容。规范的替代词有 ciberanzuelo 和 cibercebo。
  example: No abras esa noticia, es puro clickbait.
  translation: 别点那条新闻，纯属标题党。

- term: spoiler
  gloss: 剧透
  labels: [coloq.]
  topic: internet
  body: 英语借词，指提前泄露的关键情节，常说 hacer spoiler。西班牙语化的拼写是 espóiler，传统上则用动词 destripar。
  example: No me hagas spoiler, que aún no he visto el final.
  translation: 别给我剧透，我还没看结局呢。

- term: hype
  gloss: 高涨的期待；炒作
  labels: [jerg.]
  topic: internet
  body: 英语借词，指影片、游戏或产品推出前被营造出的强烈期待。常见搭配有 tener hype、generar hype。正式说法是 expectación。
  example: Había tanto hype que la película me decepcionó.
  translation: 之前炒得太热，这部电影反而让我失望了。

- term: banear
  gloss: 封号；禁言
  labels: [jerg.]
  topic: internet
  body: 来自英语 ban（禁止），指管理员禁止某个用户进入论坛、聊天室或游戏。名词是 baneo。正式通知里多用 bloquear 或 suspender la cuenta。
  example: Si sigues insultando, te van a banear.
  translation: 你再骂人就要被封号了。

- term: mutear
  gloss: 静音；闭麦
  labels: [jerg.]
  topic: internet
  body: 来自英语 mute，指关掉麦克风，或屏蔽某人、某个群的提醒。随着视频会议普及而进入日常用语，规范说法是 silenciar。
  example: Tuve que mutear el grupo de la familia.
  translation: 我不得不把家庭群设成了免打扰。

- term: spamear
  gloss: 刷屏；群发垃圾信息
  labels: [jerg.]
  topic: internet
  body: 由英语 spam 加 -ear 构成，指反复发送同样的消息或广告。在游戏里也指不停地使用同一个招式。
  example: Deja de spamear el chat con tus enlaces.
  translation: 别再拿你的链接在群里刷屏了。

- term: likear
  gloss: 点赞
  labels: [coloq.]
  topic: internet
  body: 由英语 like 加 -ear 构成，读音接近 laiquear。更普遍的说法是 dar like，书面上宜写 dar «me gusta»。
  example: Se pasa el día entero sin hacer más que likear fotos de gatos.
  translation: 他一整天什么也不干，光给猫的照片点赞。

- term: scrollear
  gloss: 滑屏；刷手机
  labels: [coloq.]
  topic: internet
  body: 来自英语 scroll，指用手指不断滑动屏幕浏览内容，常暗示漫无目的。也写作 escrolear，在西班牙常说 hacer scroll。
  example: Me acuesto temprano, pero me pongo a scrollear y no duermo.
  translation: 我上床挺早，可一刷起手机就不睡了。

- term: googlear
  gloss: 上网搜索
  labels: [coloq.]
  topic: internet
  body: 由搜索引擎 Google 的名称派生，泛指在网上查东西。按西班牙语读音也写作 guglear。正式文章里说 buscar en internet。
  example: Tuve que googlear la mitad de los platos del menú.
  translation: 菜单上一半的菜我都得上网查。

- term: selfi
  gloss: 自拍照
  labels: []
  topic: internet
  body: 英语 selfie 的西班牙语拼写，阳性、阴性都有人用。曾被 Fundéu 基金会选为 2014 年的年度词。自拍杆叫 palo de selfi。
  example: Vamos a hacernos un selfi delante de la catedral.
  translation: 我们在大教堂前自拍一张吧。

- term: dejar en visto
  gloss: 已读不回
  labels: [coloq.]
  topic: internet
  body: 指看了消息却不回复，来自聊天软件显示的 visto（已读）标记。被晾着的人用宾格代词表示，如 me dejó en visto。在阿根廷还常说 clavar el visto。
  example: Le escribí ayer y me volvió a dejar en visto.
  translation: 我昨天给他发消息，他又已读不回。

- term: abro hilo
  gloss: 开个长帖细说
  labels: [jerg.]
  topic: internet
  body: 字面意思是“我开一条线”，其中 hilo 对应英语 thread，指一串连续的帖子。发帖人用它预告下面要讲一个长故事或详细解释某事。
  example: Hoy me ha pasado algo increíble en el metro. Abro hilo.
  translation: 今天我在地铁上遇到一件难以置信的事，开帖细说。

- term: trending topic
  gloss: 热搜话题
  labels: [jerg.]
  topic: internet
  body: 英语借词，指某段时间内社交平台上讨论最多的话题，缩写为 TT。西班牙语的对应说法是 tendencia 或 tema del momento。
  example: El apagón fue trending topic durante toda la noche.
  translation: 停电的事在热搜上挂了一整夜。

- term: hashtag
  gloss: 话题标签
  labels: [coloq.]
  topic: internet
  body: 指以井号开头、用来归类帖子的词或短语，规范说法是 etiqueta。井号本身在西班牙叫 almohadilla，在墨西哥常叫 gato，在拉美许多地方叫 numeral。
  example: Sube tu foto con el hashtag del festival.
  translation: 上传照片时请带上音乐节的话题标签。

- term: unboxing
  gloss: 开箱视频
  labels: [jerg.]
  topic: internet
  body: 英语借词，指在镜头前拆开新商品的包装并加以展示。常说 hacer un unboxing，是数码和美妆博主的常见内容。
  example: Antes de comprar la cámara vi un unboxing.
  translation: 买相机之前我看了一段开箱视频。

- term: doxear
  gloss: 开盒；曝光他人隐私
  labels: [jerg.]
  topic: internet
  body: 来自英语 dox，指未经同意在网上公开某人的真名、住址、电话等信息。名词是 doxeo。这种行为在许多国家可能违法。
  example: Amenazaron con doxear a la periodista.
  translation: 他们威胁要曝光那位女记者的个人信息。

- term: lore
  gloss: 背景设定；来龙去脉
  labels: [jerg.]
  topic: internet
  body: 英语借词，在游戏和奇幻作品中指世界观与背景故事。年轻人把它引申为某人的过往经历，或理解一件事所需的前情。
  example: Para entender el chiste tienes que conocer el lore del grupo.
  translation: 要听懂这个笑话，你得知道我们这帮人的往事。

- term: NPC
  gloss: 没有主见的路人
  labels: [jerg., desp.]
  topic: internet
  body: 英语 non-player character 的缩写，本指游戏中的非玩家角色。用来说人时，讽刺对方言行机械、人云亦云，当面说很不礼貌。
  example: Siempre responde lo mismo, parece un NPC.
  translation: 他的回答总是一个样，像个 NPC。

- term: POV
  gloss: 第一视角；想象一下
  labels: [jerg.]
  topic: internet
  body: 英语 point of view 的缩写。放在短视频标题开头，请观众代入某个情境，实际使用中往往并非真正的第一人称视角。
  example: "POV: es lunes y no ha sonado el despertador."
  translation: 代入一下：今天周一，而闹钟没响。

- term: XD
  gloss: 笑死（表情符号）
  labels: [jerg.]
  topic: internet
  body: 横过来看像一张紧闭双眼大笑的脸，也写作 xd。多放在句末表示好笑或缓和语气，口头上读作 equis de。只用于随意的聊天。
  example: Salí de casa con un zapato de cada color XD
  translation: 我穿着两只颜色不同的鞋就出门了，笑死。

- term: tqm
  gloss: 很爱你；很喜欢你
  labels: [coloq.]
  topic: internet
  body: 是 te quiero mucho 的首字母缩写，也写作 tkm。常用在消息结尾，对好友、家人和恋人都可以说，不一定表示爱情。
  example: Gracias por escucharme, amiga, tqm.
  translation: 谢谢你听我倾诉，姐妹，爱你。

- term: ntp
  gloss: 别担心；没事
  labels: [jerg.]
  topic: internet
  body: 是 no te preocupes 的首字母缩写，在墨西哥等地的聊天中尤其常见。多用来回应道歉，不要写进工作邮件。
  example: Ntp, yo también voy a llegar tarde.
  translation: 没事，我也要迟到了。

- term: en shock
  gloss: 惊呆了
  labels: [coloq.]
  topic: internet
  body: shock 是英语借词，本指医学上的休克。日常和网络用语里，estar 或 quedarse en shock 夸张地表示非常震惊。
  example: Me quedé en shock cuando anunciaron que el grupo se separaba.
  translation: 他们宣布组合解散时，我惊呆了。

- term: basado
  gloss: 敢说真话的；说得好
  labels: [jerg.]
  topic: internet
  body: 仿译自英语网络用语 based，称赞某人不顾别人怎么看而直抒己见。常出现在政治争论里，也常是反话。与常规用法 basado en（基于）意思不同。
  example: Dijo que el libro le parecía aburrido delante del autor. Basado.
  translation: 他当着作者的面说这本书无聊，真敢说。

- term: factos
  gloss: 大实话
  labels: [jerg.]
  topic: internet
  body: 模仿英语 facts 的网络说法，指不中听却难以反驳的话。常见搭配是 soltar factos、tirar factos。规范西班牙语说 verdades 或 hechos。
  example: Mi abuela se puso a soltar factos en plena cena.
  translation: 我奶奶晚饭吃到一半，说起了句句扎心的大实话。

- term: boomer
  gloss: 老古董；思想过时的人
  labels: [coloq., desp.]
  topic: internet
  body: 来自英语 baby boomer，本指战后婴儿潮一代。年轻人用它取笑观念陈旧或不懂网络的人，不论对方实际年龄。对长辈说会显得无礼。
  example: No seas boomer, ya nadie usa ese emoji.
  translation: 别这么老土，早就没人用那个表情了。

- term: niño rata
  gloss: 爱吵闹的低龄玩家
  labels: [jerg., desp.]
  topic: internet
  body: 字面意思是“老鼠小孩”，指在网络游戏里尖叫、骂人、输不起的少年玩家。近似中文游戏圈说的“小学生”，是骂人的话。
  example: Un niño rata se pasó toda la partida gritando por el micrófono.
  translation: 有个“小学生”整局都在麦里大喊大叫。

- term: manco
  gloss: 手残的；菜鸟
  labels: [jerg., desp.]
  topic: internet
  body: 本义是缺一只手或一条胳膊的人，玩家用它形容操作很差。多用于自嘲或熟人打趣。因为借残疾作比，对陌生人说容易冒犯。
  example: Soy tan manco que no paso del primer nivel.
  translation: 我手太残了，连第一关都过不去。

- term: nerfear
  gloss: 削弱（游戏角色等）
  labels: [jerg.]
  topic: internet
  body: 来自英语 nerf，指游戏开发者为了平衡而降低某个角色或武器的强度。英语原词出自泡沫玩具品牌 Nerf。反义词是 bufear。
  example: Van a nerfear a mi personaje favorito en la próxima actualización.
  translation: 下次更新要削弱我最喜欢的角色了。

- term: farmear
  gloss: 刷资源；刷经验
  labels: [jerg.]
  topic: internet
  body: 来自英语 farm，指在游戏中重复同样的操作来积累金币、材料或经验。也引申为刻意赚取点赞或人气。
  example: Estuve toda la tarde conectado para farmear oro.
  translation: 我一下午都在线上刷金币。

- term: campear
  gloss: 蹲点；当伏地魔
  labels: [jerg.]
  topic: internet
  body: 游戏用语，受英语 camp 影响，指在射击游戏里躲在一处不动，等对手经过再出手。这样的玩家叫 campero，往往不受欢迎。
  example: Lo único que sabes hacer es campear detrás de la puerta.
  translation: 你就只会蹲在门后阴人。

- term: chetado
  gloss: 强得离谱的
  labels: [Esp., jerg.]
  topic: internet
  body: 来自英语 cheat（作弊），原指开了外挂，后来泛指角色或装备强到破坏平衡。也可以夸人能力出众。口语中常说成 chetao。
  example: "Ese personaje está chetado: gana con dos golpes."
  translation: 那个角色强得离谱，两下就赢了。
