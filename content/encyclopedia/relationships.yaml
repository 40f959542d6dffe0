- term: ghosting
  gloss: 突然断联；玩消失
  labels: [coloq.]
  topic: relationships
  body: 英语借词，指不作任何解释就中断一切联系，多见于约会关系。常说 hacerle ghosting a alguien，动词是 ghostear。
  example: Después de tres citas me hizo ghosting.
  translation: 约会了三次之后，他就玩消失了。

- term: crush
  gloss: 心动对象；暗恋的人
  labels: [coloq.]
  topic: relationships
  body: 英语借词，指让自己着迷的人，可以是身边的人，也可以是明星。对方往往并不知情，意思接近 amor platónico。
  example: Mi crush se sentó a mi lado en clase.
  translation: 上课时我暗恋的人坐到了我旁边。

- term: hacer match
  gloss: 配对成功
  labels: [coloq.]
  topic: relationships
  body: 指在交友软件上双方互相表示喜欢，从而可以开始聊天。也引申为两个人或两样东西很合拍。
  example: Empezamos a hablar justo después de hacer match.
  translation: 我们刚配对成功就聊上了。

- term: friendzone
  gloss: 只被当成朋友的处境
  labels: [coloq.]
  topic: relationships
  body: 英语借词，指一方有意恋爱，另一方却只想做朋友。常说 estar en la friendzone，近似中文的“被发好人卡”。
  example: "Me dijo que soy como un hermano: estoy en la friendzone."
  translation: 她说我就像她哥哥，我被发好人卡了。

- term: red flag
  gloss: 危险信号；雷点
  labels: [coloq.]
  topic: relationships
  body: 英语原义是红旗，指交往中预示对方有问题的言行，通常作阴性名词。也说 bandera roja，加分的表现则叫 green flag。
  example: Que te revise el móvil es una red flag enorme.
  translation: 他查你的手机，这是个很大的危险信号。

- term: tóxico
  gloss: 有毒的；消耗人的
  labels: [coloq., desp.]
  topic: relationships
  body: 本义是有毒，现在常形容控制欲强、爱猜忌、让人痛苦的人或关系。在墨西哥等地，也有人开玩笑地把伴侣叫作 mi tóxico 或 mi tóxica。
  example: Su ex era tan tóxico que no la dejaba ver a sus amigas.
  translation: 她的前任控制欲太强，连朋友都不让她见。

- term: casi algo
  gloss: 暧昧对象；恋人未满
  labels: [coloq.]
  topic: relationships
  body: 字面意思是“差一点就算点什么”，作名词用。指相处得像恋人、却始终没有确定关系的人，或这段关系本身。
  example: Me costó más olvidar a mi casi algo que a mi ex.
  translation: 忘掉那个暧昧对象比忘掉前任还难。

- term: amigovio
  gloss: 介于朋友与恋人之间的人
  labels: [Arg., Méx., coloq.]
  topic: relationships
  body: 由 amigo（朋友）和 novio（恋人）拼合而成，阴性是 amigovia。指比朋友亲密、又不像正式恋人那样有承诺的对象。
  example: No es mi pareja, es más bien un amigovio.
  translation: 他不是我男朋友，更像是朋友以上、恋人未满。

- term: amigo con derechos
  gloss: 有亲密关系的朋友
  labels: [coloq.]
  topic: relationships
  body: 字面意思是“有权利的朋友”，委婉地指有性关系但不谈恋爱的朋友。西班牙也说 amigo con derecho a roce。不要误用来表示“好朋友”。
  example: Ella busca una relación seria, no un amigo con derechos.
  translation: 她想认真谈恋爱，不想找只有肉体关系的朋友。

- term: poliamor
  gloss: 多边恋
  labels: []
  topic: relationships
  body: 由 poli-（多）和 amor 构成，指在所有人知情同意的前提下同时维持多段恋爱关系。它与瞒着伴侣的出轨不同，形容词是 poliamoroso。
  example: El documental trata sobre el poliamor y los celos.
  translation: 这部纪录片讲的是多边恋与嫉妒。

- term: responsabilidad afectiva
  gloss: 情感责任感
  labels: []
  topic: relationships
  body: 指意识到自己的言行会影响对方的感受，因而坦诚沟通、不给人虚假期待。这个说法从心理学科普进入了年轻人的日常语言。
  example: Decir claramente lo que buscas es responsabilidad afectiva.
  translation: 把自己想要什么说清楚，就是对感情负责。

- term: hacer luz de gas
  gloss: 精神操控；煤气灯操纵
  labels: [Esp., coloq.]
  topic: relationships
  body: 指不断否认事实，使对方怀疑自己的记忆和判断。说法源自戏剧及同名电影《煤气灯下》，如今也常直接说 gaslighting。
  example: Negar lo que dijiste para que el otro dude de sí mismo es hacer luz de gas.
  translation: 否认自己说过的话，好让对方怀疑自己，这就是精神操控。

- term: love bombing
  gloss: 爱意轰炸
  labels: [jerg.]
  topic: relationships
  body: 英语借词，指交往初期用过量的赞美、礼物和关注使对方产生依赖。它被看作一种操控手段，也说 bombardeo de amor。
  example: Tantos regalos en la primera semana me suenan a love bombing.
  translation: 第一周就送这么多礼物，我觉得像是爱意轰炸。

- term: contacto cero
  gloss: 彻底断联
  labels: [coloq.]
  topic: relationships
  body: 指分手后为了走出来而不见面、不发消息，也不看对方的动态。与 ghosting 不同，它强调的是自我保护。
  example: Llevo un mes de contacto cero y ya duermo mejor.
  translation: 我彻底断联一个月了，已经睡得好多了。

- term: migajero
  gloss: 在感情里卑微将就的人
  labels: [Am., coloq., desp.]
  topic: relationships
  body: 来自 migaja（面包屑），指对方只给一点点关注就心满意足、不肯离开的人。在社交媒体上多用于自嘲或劝朋友清醒，阴性是 migajera。
  example: "No seas migajero: solo te escribe cuando se aburre."
  translation: 别这么卑微了，她只有无聊的时候才找你。

- term: simp
  gloss: 舔狗
  labels: [jerg., desp.]
  topic: relationships
  body: 英语网络用语，指为讨好心仪的人而过度付出、却得不到回应的人。西班牙语里还派生出动词 simpear，粉丝也用它自嘲。
  example: Le hace todas las tareas, es un simp.
  translation: 她的作业全是他做的，真是个舔狗。

- term: pagafantas
  gloss: 只会买单的追求者
  labels: [Esp., coloq., desp.]
  topic: relationships
  body: 字面意思是“付芬达汽水钱的人”，指一味献殷勤却只被当作朋友的男子。2009 年的同名喜剧电影使它更加流行，单复数同形。
  example: Está cansado de ser el pagafantas de siempre.
  translation: 他受够了总当那个只配买单的人。

- term: tirar los tejos
  gloss: 示好；撩
  labels: [Esp., coloq.]
  topic: relationships
  body: 指用言语或举动暗示自己对某人有意思。tejo 是投掷游戏中用的瓦片，示好的对象用间接宾语表示。
  example: Creo que el camarero te acaba de tirar los tejos.
  translation: 我觉得那个服务员刚才在撩你。

- term: hacer la cobra
  gloss: 躲开对方的吻
  labels: [Esp., coloq.]
  topic: relationships
  body: 指别人凑上来亲吻时把头往后一闪，动作像眼镜蛇。也引申为回避某人的示好。
  example: Fue a besarla y ella le hizo la cobra.
  translation: 他凑过去想吻她，她把头闪开了。

- term: pillarse
  gloss: 动心；陷进去
  labels: [Esp., coloq.]
  topic: relationships
  body: pillar 本义是抓住，pillarse por alguien 指喜欢上某人，往往超出了自己的预期。已经动心的状态是 estar pillado。
  example: No quería pillarse por nadie, y ahora solo habla de ella.
  translation: 他本来不想对谁动心，现在张口闭口都是她。

- term: liarse
  gloss: 亲热；好上了
  labels: [Esp., coloq.]
  topic: relationships
  body: liarse con alguien 指与某人接吻亲热或发生一段随意的关系。这个动词也表示“搞糊涂”，如 me he liado，要看上下文。
  example: Acabaron por liarse en la fiesta de fin de curso.
  translation: 他们最后在期末聚会上好上了。

- term: ligue
  gloss: 约会对象；艳遇
  labels: [Esp., Méx., coloq.]
  topic: relationships
  body: 来自动词 ligar（搭讪、勾搭上），指短暂或尚不认真的交往，也指交往的对象。不论对方性别，都用作阳性名词。
  example: Vino a la cena con su nuevo ligue.
  translation: 他带着新的约会对象来吃晚饭。

- term: sujetavelas
  gloss: 电灯泡
  labels: [Esp., coloq.]
  topic: relationships
  body: 字面意思是“举蜡烛的人”，指夹在一对情侣中间的多余者。常说 ir de sujetavelas，单复数同形。
  example: Id vosotros al cine, no quiero ir de sujetavelas.
  translation: 你们俩去看电影吧，我可不想当电灯泡。

- term: hacer mal tercio
  gloss: 当电灯泡
  labels: [Méx., coloq.]
  topic: relationships
  body: 指作为第三个人跟着一对情侣，妨碍他们独处。tercio 在这里指第三方，智利的类似说法是 tocar el violín。
  example: Mejor me voy, no quiero hacer mal tercio.
  translation: 我还是走吧，不想当电灯泡。

- term: tirar la onda
  gloss: 示好；放电
  labels: [Méx., coloq.]
  topic: relationships
  body: 指对某人表现出好感，试探对方的态度。阿根廷的说法不带冠词，是 tirar onda。
  example: ¿Me está tirando la onda o solo es amable?
  translation: 他是在撩我，还是只是客气？

- term: quedante
  gloss: 正在接触的约会对象
  labels: [Méx., jerg.]
  topic: relationships
  body: 来自 estar quedando con alguien，即正在与某人约会、互相了解。指有望成为恋人、但还没正式确定关系的人。
  example: Todavía no es mi novio, es mi quedante.
  translation: 他还不是我男朋友，我们正在接触。

- term: chapulinear
  gloss: 挖朋友墙脚
  labels: [Méx., coloq., desp.]
  topic: relationships
  body: 来自 chapulín（蚱蜢），取其跳来跳去之意，指追求朋友的恋人或前任。也用来说政客不断跳槽换职位、换党派。
  example: Chapulinear a un amigo no se perdona.
  translation: 挖朋友的墙脚是不可原谅的。

- term: mandilón
  gloss: 妻管严
  labels: [Méx., coloq., desp.]
  topic: relationships
  body: 来自 mandil（围裙），嘲笑事事听从伴侣的男子。这个词带有传统性别偏见，不过也有人拿它自我调侃。
  example: Sus amigos le dicen mandilón porque siempre pide permiso.
  translation: 他干什么都要请示，朋友们都叫他妻管严。

- term: pololo
  gloss: 男朋友
  labels: [Chil., coloq.]
  topic: relationships
  body: 智利对男朋友的通常叫法，女朋友是 polola，谈恋爱是 pololear。在当地，novio 往往指已经准备结婚的人。
  example: El domingo voy a presentarles a mi pololo.
  translation: 周日我要把男朋友介绍给他们。

- term: chamuyar
  gloss: 花言巧语；搭讪
  labels: [Arg., coloq.]
  topic: relationships
  body: 伦法多俚语，指用好听的话打动或糊弄别人，常见于调情。这类话叫 chamuyo，油嘴滑舌的人叫 chamuyero。
  example: Se pasó la noche tratando de chamuyar a mi prima.
  translation: 他一晚上都在对我表妹甜言蜜语。

- term: chongo
  gloss: 不谈承诺的交往对象
  labels: [Arg., jerg.]
  topic: relationships
  body: 在阿根廷指保持随意亲密关系的男性对象，阴性是 chonga。它在墨西哥指发髻，在秘鲁可以指吵闹或妓院，跨地区使用要小心。
  example: No es mi novio, es un chongo nada más.
  translation: 他不是我男朋友，只是随便处处。

- term: histeriquear
  gloss: 忽冷忽热地吊人胃口
  labels: [Arg., coloq.]
  topic: relationships
  body: 指不断释放好感，等对方靠近时又退开。由 histérico 派生，名词是 histeriqueo，通常含责备之意。
  example: Dejá de histeriquear y decime qué querés.
  translation: 别再忽冷忽热了，告诉我你到底想怎样。

- term: cortar el rostro
  gloss: 冷冷拒绝；不给面子
  labels: [Arg., coloq.]
  topic: relationships
  body: 字面意思是“割脸”，实际指干脆地拒绝或不理睬某人。常用于表白、邀约碰壁的场合。
  example: No la invito porque me va a cortar el rostro.
  translation: 我不约她，因为她肯定会一口回绝。

- term: tusa
  gloss: 失恋的痛苦
  labels: [Col., coloq.]
  topic: relationships
  body: 本义是玉米芯，在哥伦比亚指分手后的伤心和不甘。2019 年 Karol G 与 Nicki Minaj 的同名歌曲让它传遍西语世界。
  example: Salimos a bailar para que se le pasara la tusa.
  translation: 我们出去跳舞，好让她走出失恋。

- term: tragado
  gloss: 深深迷恋的
  labels: [Col., coloq.]
  topic: relationships
  body: 字面意思是“被吞下的”，estar tragado de alguien 表示爱某人爱得不能自拔。这种迷恋或迷恋的对象叫 traga。
  example: Andrés está tragado de su vecina.
  translation: 安德烈斯被他的女邻居迷得神魂颠倒。

- term: echar los perros
  gloss: 追求；献殷勤
  labels: [Col., Méx., Ven., coloq.]
  topic: relationships
  body: 字面意思是“放狗”，在这些国家指主动追求某人。注意在西班牙，它的意思是狠狠训斥。
  example: Le empezó a echar los perros desde el primer día.
  translation: 他从第一天起就开始追她。

- term: arrocito en bajo
  gloss: 备胎；慢慢培养的暧昧对象
  labels: [Col., coloq.]
  topic: relationships
  body: 字面意思是“用小火焖着的米饭”。比喻一直保持联系、留待日后发展的对象。
  example: Dice que está soltero, pero tiene su arrocito en bajo.
  translation: 他说自己单身，其实留着一个备胎呢。

- term: templado
  gloss: 热恋中的
  labels: [Per., coloq.]
  topic: relationships
  body: 通常的意思是温和、不冷不热，在秘鲁 estar templado 却表示深深爱上了某人。爱上的过程用动词 templarse。
  example: Mi hermano está templado de una chica de su salón.
  translation: 我弟弟爱上了他们班的一个女生。

- term: jevo
  gloss: 男朋友；对象
  labels: [Carib., Ven., coloq.]
  topic: relationships
  body: 在波多黎各、多米尼加等地指男友或交往对象，阴性 jeva 更常见。也可以指有魅力的年轻人，不用于正式介绍。
  example: Llegó a la fiesta con su jevo.
  translation: 她和男朋友一起来参加聚会。

- term: salir del armario
  gloss: 出柜
  labels: [coloq.]
  topic: relationships
  body: 仿译自英语 come out of the closet，指主动公开自己的性取向或性别认同。拉美多说 salir del clóset。也可以戏指公开一项隐瞒已久的爱好。
  example: Decidió salir del armario primero con su hermana.
  translation: 他决定先向姐姐出柜。
