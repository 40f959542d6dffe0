- term: IA generativa
  gloss: 生成式人工智能
  labels: []
  topic: technology
  body: 指能按指令生成文字、图像、声音等内容的人工智能。IA 是 inteligencia artificial 的缩写，字母顺序与英语相反，为阴性。
  example: La IA generativa está cambiando el trabajo de los traductores.
  translation: 生成式人工智能正在改变译者的工作。

- term: prompt
  gloss: 提示词
  labels: [jerg.]
  topic: technology
  body: 英语借词，指用户输入给人工智能的指令或问题，作阳性名词。正式文本里可用 instrucción 或 indicación。
  example: Cuanto más claro sea el prompt, mejor será la respuesta.
  translation: 提示词越清楚，回答就越好。

- term: chatbot
  gloss: 聊天机器人
  labels: [jerg.]
  topic: technology
  body: 指用文字或语音与人自动对话的程序，复数是 chatbots。企业客服常把它叫作 asistente virtual。
  example: El chatbot del banco no entendió mi pregunta.
  translation: 银行的聊天机器人没明白我的问题。

- term: ultrafalso
  gloss: 深度伪造的；深度伪造内容
  labels: [form.]
  topic: technology
  body: 为替代英语 deepfake 而提出的词，指用人工智能合成的以假乱真的影像或声音。日常交谈中英语原词仍然更常见。
  example: El video del ministro resultó ser un ultrafalso.
  translation: 那段部长的视频原来是深度伪造的。

- term: alucinación
  gloss: 人工智能的“幻觉”
  labels: [jerg.]
  topic: technology
  body: 本义是幻觉，在人工智能领域指模型生成看似可信、实为虚构的内容。相应的动词是 alucinar。
  example: "El libro que citó el asistente no existe: era una alucinación."
  translation: 助手引用的那本书并不存在，是它凭空编造的。

- term: aprendizaje automático
  gloss: 机器学习
  labels: []
  topic: technology
  body: 英语 machine learning 的通行译法，指让计算机从数据中学习规律的技术。其分支“深度学习”叫 aprendizaje profundo。
  example: Usan aprendizaje automático para detectar fraudes.
  translation: 他们用机器学习来识别欺诈。

- term: macrodatos
  gloss: 大数据
  labels: [form.]
  topic: technology
  body: 英语 big data 的规范替代词，用作阳性复数。也可以说 datos masivos，业内口头上仍常用英语原词。
  example: El análisis de macrodatos ayuda a prever los atascos.
  translation: 大数据分析有助于预测交通拥堵。

- term: sesgo algorítmico
  gloss: 算法偏见
  labels: [form.]
  topic: technology
  body: sesgo 意为偏差，这个短语指自动化系统持续对某些群体给出不公平的结果。问题往往来自训练数据或设计方式。
  example: El sesgo algorítmico perjudicaba a las candidatas.
  translation: 算法偏见使女性应聘者处于不利地位。

- term: la nube
  gloss: 云端
  labels: [coloq.]
  topic: technology
  body: 仿译自英语 the cloud，指通过网络使用的远程存储和计算服务。注意 estar en las nubes 用复数，意思是走神。
  example: Guardo todas mis fotos en la nube.
  translation: 我把所有照片都存在云端。

- term: metaverso
  gloss: 元宇宙
  labels: []
  topic: technology
  body: 指人们以虚拟形象进入并互动的共享虚拟世界。英语原词出自 1992 年的科幻小说《雪崩》，2021 年前后成为热词。
  example: La empresa invirtió millones en el metaverso.
  translation: 这家公司在元宇宙上投了数百万。

- term: criptomoneda
  gloss: 加密货币
  labels: []
  topic: technology
  body: 由 cripto- 和 moneda 构成，指比特币等依靠密码技术运行的数字货币。口语里常简称 cripto。
  example: Perdió sus ahorros con una criptomoneda desconocida.
  translation: 他把积蓄都赔在了一种不知名的加密货币上。

- term: criptobro
  gloss: 狂热鼓吹加密货币的人
  labels: [coloq., desp.]
  topic: technology
  body: 来自英语 crypto bro，其中 bro 是“兄弟”的口语说法。讽刺那些到处宣扬炒币暴富、爱炫耀的年轻男子。
  example: Un criptobro intentó convencerme de que dejara mi trabajo.
  translation: 一个炒币狂想说服我辞掉工作。

- term: cadena de bloques
  gloss: 区块链
  labels: [form.]
  topic: technology
  body: 英语 blockchain 的直译，指由许多计算机共同维护、很难篡改的记录系统。行业内也常直接使用英语词。
  example: Cada operación queda registrada en la cadena de bloques.
  translation: 每笔交易都会记录在区块链上。

- term: hacer un bizum
  gloss: 用手机即时转账
  labels: [Esp., coloq.]
  topic: technology
  body: Bizum 是西班牙各银行在 2016 年推出的服务，凭手机号即可转账。品牌名已被当作普通名词使用，朋友分摊账单时最常听到。
  example: Paga tú y luego te hago un bizum.
  translation: 你先付吧，回头我用手机转给你。

- term: yapear
  gloss: 用 Yape 付款
  labels: [Per., coloq.]
  topic: technology
  body: 由秘鲁移动支付应用 Yape 的名称派生，指扫码或凭手机号转账。从街头小摊到出租车都能听到。
  example: No tengo sencillo, ¿te puedo yapear?
  translation: 我没有零钱，可以用手机转给你吗？

- term: billetera virtual
  gloss: 电子钱包
  labels: [Am.]
  topic: technology
  body: 指用来存钱、付款和转账的手机应用，在阿根廷尤其常用。也叫 billetera digital，西班牙多说 monedero electrónico 或 cartera digital。
  example: Pagué el café con la billetera virtual.
  translation: 我用电子钱包付了咖啡钱。

- term: neobanco
  gloss: 纯线上银行
  labels: []
  topic: technology
  body: 由 neo-（新）和 banco 构成，指没有实体网点、通过应用提供服务的金融机构。常见于财经报道。
  example: Abrí una cuenta en un neobanco en diez minutos.
  translation: 我十分钟就在一家线上银行开好了户。

- term: phishing
  gloss: 网络钓鱼
  labels: [jerg.]
  topic: technology
  body: 英语借词，指冒充银行等机构发送消息，骗取密码和个人资料。通过短信进行的叫 smishing。
  example: Ese correo es phishing, no abras el enlace.
  translation: 那封邮件是钓鱼邮件，别点链接。

- term: hackear
  gloss: 黑入；盗号
  labels: [coloq.]
  topic: technology
  body: 来自英语 hack，指未经授权进入计算机系统或账号。西班牙语化的拼写是 jaquear，名词是 hackeo。
  example: Alguien intentó hackear mi cuenta anoche.
  translation: 昨晚有人想盗我的账号。

- term: ciberacoso
  gloss: 网络欺凌；网络骚扰
  labels: []
  topic: technology
  body: 由前缀 ciber- 和 acoso（骚扰）构成，指通过网络持续羞辱、威胁他人。前缀与后面的词连写，不加连字符。
  example: El colegio tiene un protocolo contra el ciberacoso.
  translation: 学校有一套应对网络欺凌的规程。

- term: brecha digital
  gloss: 数字鸿沟
  labels: []
  topic: technology
  body: 指不同人群在获得和使用信息技术方面的差距。常用来谈论老年人、乡村居民和低收入家庭的处境。
  example: El cierre de sucursales agrava la brecha digital.
  translation: 银行网点的关闭加剧了数字鸿沟。

- term: nativo digital
  gloss: 数字原住民
  labels: []
  topic: technology
  body: 仿译自英语 digital native，指从小在电脑和网络环境中长大的人。阴性形式是 nativa digital。
  example: Ser nativo digital no significa saber detectar noticias falsas.
  translation: 身为数字原住民，不等于就会识别假新闻。

- term: huella digital
  gloss: 数字足迹；指纹
  labels: []
  topic: technology
  body: 传统意思是指纹，因为 digital 本指“手指的”。如今也指一个人上网留下的全部记录，要根据上下文判断。
  example: Todo lo que publicas forma parte de tu huella digital.
  translation: 你发布的一切都是你数字足迹的一部分。

- term: derecho al olvido
  gloss: 被遗忘权
  labels: []
  topic: technology
  body: 指在一定条件下要求删除或不再检索出个人信息的权利。2014 年欧盟法院对一起源自西班牙的案件作出判决，使它广为人知。
  example: Pidió al buscador que retirara el enlace alegando su derecho al olvido.
  translation: 他以被遗忘权为由，要求搜索引擎撤下那条链接。

- term: obsolescencia programada
  gloss: 计划性报废
  labels: []
  topic: technology
  body: 指厂商有意缩短产品寿命，促使消费者更换新品。常与“维修权”（derecho a reparar）一起被讨论。
  example: "Mi impresora duró dos años justos: parece obsolescencia programada."
  translation: 我的打印机正好用了两年，像是故意设计成到期就坏的。

- term: nomofobia
  gloss: 无手机焦虑
  labels: []
  topic: technology
  body: 来自英语 no-mobile-phone phobia 的缩合，指手机不在身边或没电、没信号时的强烈不安。多见于媒体，并不是正式的疾病名称。
  example: Si te angustia salir sin el móvil, quizá tengas nomofobia.
  translation: 如果不带手机出门就心慌，你也许有无手机焦虑。

- term: infoxicación
  gloss: 信息过载
  labels: [form.]
  topic: technology
  body: 由 información（信息）和 intoxicación（中毒）拼合而成。指接收的信息太多，以致无法消化和判断。
  example: Para evitar la infoxicación, solo leo noticias una vez al día.
  translation: 为了避免信息过载，我一天只看一次新闻。

- term: domótica
  gloss: 智能家居技术
  labels: []
  topic: technology
  body: 指自动控制住宅照明、温度、安防等的技术。经法语传入，词根是拉丁语 domus（房屋）。
  example: Gracias a la domótica, enciendo la calefacción desde la oficina.
  translation: 有了智能家居，我在办公室就能打开家里的暖气。

- term: internet de las cosas
  gloss: 物联网
  labels: []
  topic: technology
  body: 英语 Internet of Things 的直译，指日常物品通过网络互联并交换数据。缩写通常沿用英语的 IoT。
  example: Con el internet de las cosas, hasta la nevera envía datos.
  translation: 有了物联网，连冰箱都在发送数据。

- term: dron
  gloss: 无人机
  labels: []
  topic: technology
  body: 英语 drone 的西班牙语拼写，阳性名词，复数是 drones。航拍用的小型机和军用机都可以这样叫。
  example: Grabaron la boda con un dron.
  translation: 他们用无人机拍摄了婚礼。

- term: electrolinera
  gloss: 电动汽车充电站
  labels: [Esp.]
  topic: technology
  body: 仿照 gasolinera（加油站）造出的词，在拉美一些国家也能见到。单个充电桩叫 punto de recarga。
  example: La próxima electrolinera está a cuarenta kilómetros.
  translation: 下一个充电站在四十公里外。

- term: pódcast
  gloss: 播客
  labels: []
  topic: technology
  body: 指可以在网上点播或订阅的音频节目。按西班牙语规则书写时要加重音符号，但不加的写法也很常见。
  example: Escucho un pódcast de historia de camino al trabajo.
  translation: 我在上班路上听一档历史播客。

- term: pantallazo
  gloss: 截屏
  labels: [coloq.]
  topic: technology
  body: 由 pantalla（屏幕）加 -azo 构成，正式说法是 captura de pantalla。在阿根廷等地，它还指对某个话题的简要介绍。
  example: Mándame un pantallazo de la conversación.
  translation: 把聊天记录截个图发给我。

- term: loguearse
  gloss: 登录
  labels: [jerg.]
  topic: technology
  body: 由英语 log in 加动词词尾构成，技术人员和玩家常用。软件界面和正式文本中写 iniciar sesión。
  example: Hay que loguearse para ver los comentarios.
  translation: 要登录才能看评论。

- term: bugueado
  gloss: 出故障的；有漏洞的
  labels: [jerg.]
  topic: technology
  body: 来自英语 bug（程序错误），形容软件或游戏运行异常。也可以开玩笑说人一时愣住、反应不过来。
  example: El juego está tan bugueado que los personajes atraviesan las paredes.
  translation: 这游戏漏洞太多，角色都能穿墙。

- term: lag
  gloss: 网络延迟；卡顿
  labels: [jerg.]
  topic: technology
  body: 英语借词，指操作与画面响应之间的延迟，多用于网络游戏。常说 tener lag，技术术语是 latencia。
  example: Perdí la partida por culpa del lag.
  translation: 都怪网络延迟，我这局输了。

- term: crashear
  gloss: （程序）崩溃；闪退
  labels: [jerg.]
  topic: technology
  body: 来自英语 crash，指程序突然停止运行。更通用的说法是 cerrarse 或 fallar，卡死不动则叫 colgarse。
  example: La aplicación volvió a crashear al abrir la cámara.
  translation: 一打开相机，这个应用又闪退了。

- term: resetear
  gloss: 重置；重启
  labels: [coloq.]
  topic: technology
  body: 来自英语 reset，指重启设备或恢复初始设置。也引申为休息一下、让头脑清零。
  example: Prueba a resetear el rúter.
  translation: 你试试重置一下路由器。

- term: gamificación
  gloss: 游戏化
  labels: [jerg.]
  topic: technology
  body: 来自英语 gamification，指把积分、关卡、奖励等游戏机制用于教学或管理。规范的替代词是 ludificación。
  example: La gamificación anima a los alumnos a repasar vocabulario.
  translation: 游戏化能激励学生复习词汇。

- term: micromecenazgo
  gloss: 众筹
  labels: [form.]
  topic: technology
  body: 由 micro- 和 mecenazgo（对文艺的资助）构成，用来替代英语 crowdfunding。指通过网络向许多人募集小额资金。
  example: Publicaron el cómic gracias a una campaña de micromecenazgo.
  translation: 他们靠一次众筹出版了这本漫画。
