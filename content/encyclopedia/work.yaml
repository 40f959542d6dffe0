- term: mileurista
  gloss: 月入一千欧元的人
  labels: [Esp., coloq.]
  topic: work
  body: 指月收入只有一千欧元左右的人，多为学历不低的年轻人。由 mil euros 加后缀 -ista 构成，2005 年前后流行，常用来谈论低薪和高房租。
  example: Con dos carreras y un máster, sigue siendo mileurista.
  translation: 他有两个本科学位和一个硕士学位，却还是月入一千欧元。

- term: teletrabajo
  gloss: 远程办公
  labels: []
  topic: work
  body: 由 tele-（远距离）和 trabajo 构成，动词是 teletrabajar。2020 年以后成为日常用词，法律文件中也使用。拉美不少地方更常说 home office。
  example: Tengo dos días de teletrabajo a la semana.
  translation: 我每周有两天远程办公。

- term: curro
  gloss: 工作；活儿
  labels: [Esp., coloq.]
  topic: work
  body: 在西班牙指工作或上班的地方，动词是 currar。注意在阿根廷，curro 指骗局或不正当的捞钱门路。
  example: Salgo del curro a las seis.
  translation: 我六点下班。

- term: chamba
  gloss: 工作；差事
  labels: [Méx., Per., CAm., coloq.]
  topic: work
  body: 对工作的口语说法，正式职位和零工都可以指。动词是 chambear，勤快的人叫 chambeador。
  example: Por fin conseguí chamba cerca de mi casa.
  translation: 我终于在家附近找到工作了。

- term: laburo
  gloss: 工作
  labels: [Arg., coloq.]
  topic: work
  body: 源自意大利语 lavoro，由移民带入阿根廷和乌拉圭。动词是 laburar，日常交谈中极常见，但不写进简历。
  example: Esta semana tengo un montón de laburo.
  translation: 这周我有一大堆活儿。

- term: pega
  gloss: 工作；活计
  labels: [Chil., coloq.]
  topic: work
  body: 智利人对工作的日常叫法，hacer la pega 表示把分内的事做好。在西班牙，同一个词指毛病或异议，如 poner pegas（挑刺）。
  example: Ando buscando pega desde marzo.
  translation: 我从三月起就一直在找工作。

- term: camellar
  gloss: 干活；卖力工作
  labels: [Col., coloq.]
  topic: work
  body: 来自 camello（骆驼），这个名词在哥伦比亚口语中就是“工作”。注意在西班牙，camello 在俚语里指小毒贩。
  example: Mañana me toca camellar desde temprano.
  translation: 明天我一大早就得干活。

- term: godín
  gloss: 上班族；打工人
  labels: [Méx., coloq.]
  topic: work
  body: 由姓氏 Godínez 缩略而来，指挂着工牌、带着饭盒、盼着发薪日的办公室职员。多用于自嘲，复数是 godines。
  example: Como buen godín, siempre llevo mi comida en un táper.
  translation: 作为标准的打工人，我总是用饭盒带饭。

- term: juernes
  gloss: 当周五过的周四
  labels: [coloq.]
  topic: work
  body: 由 jueves（周四）和 viernes（周五）拼合而成。指像周五一样出去玩的周四晚上，或因周五放假而提前到来的周末前夜。
  example: Hoy es juernes, ¿tomamos algo al salir?
  translation: 今天周四就当周五过，下班去喝一杯？

- term: falso autónomo
  gloss: 假自雇者
  labels: [Esp.]
  topic: work
  body: 指名义上登记为个体从业者，实际上却像雇员一样受公司支配的人。企业借此逃避社保缴费等义务，属于违法用工。
  example: El juez concluyó que el repartidor era un falso autónomo.
  translation: 法官认定这名配送员是假自雇者。

- term: rider
  gloss: 外卖骑手
  labels: [Esp., coloq.]
  topic: work
  body: 英语借词，指为网络平台骑车送餐、送货的人。西班牙 2021 年有关其劳动关系的法规俗称 ley rider。各地通用的说法是 repartidor。
  example: El rider llegó empapado por la lluvia.
  translation: 骑手到的时候被雨淋透了。

- term: uberización
  gloss: 平台零工化
  labels: [form.]
  topic: work
  body: 由网约车公司 Uber 的名称派生，指一个行业转向通过平台按单雇用劳动者的模式。常带批评意味，暗示保障减少。
  example: Los sindicatos alertan de la uberización del empleo.
  translation: 工会对就业的平台零工化发出警告。

- term: precariado
  gloss: 就业不稳定的阶层
  labels: [form.]
  topic: work
  body: 由 precario（不稳定的）和 proletariado（无产阶级）拼合而成。指靠临时合同和低薪度日、缺乏保障的群体，多见于社会学和时评。
  example: Muchos licenciados han pasado a formar parte del precariado.
  translation: 许多大学毕业生成了就业不稳定阶层的一员。

- term: contrato basura
  gloss: 垃圾合同
  labels: [coloq., desp.]
  topic: work
  body: 指期限短、工资低、几乎没有保障的劳动合同。basura 在这里作定语，复数通常说 contratos basura。它不是法律术语。
  example: Me ofrecieron un contrato basura de quince días.
  translation: 他们给了我一份只有十五天的垃圾合同。

- term: ERTE
  gloss: 临时停工或减时措施
  labels: [Esp.]
  topic: work
  body: 是 expediente de regulación temporal de empleo 的缩写，指企业依法暂停劳动合同或缩短工时。它不同于解雇，劳动关系仍然保留。新冠疫情期间变得家喻户晓。
  example: Estuve seis meses en ERTE cuando cerró el hotel.
  translation: 酒店停业时，我临时停工了六个月。

- term: techo de cristal
  gloss: 玻璃天花板
  labels: []
  topic: work
  body: 仿译自英语 glass ceiling，比喻阻碍女性等群体升到高层的无形障碍。常与 romper 搭配。
  example: Rompió el techo de cristal al llegar a la presidencia del banco.
  translation: 她当上银行董事长，打破了玻璃天花板。

- term: brecha salarial
  gloss: 薪酬差距
  labels: []
  topic: work
  body: brecha 本义是缺口，这个短语指不同群体之间的平均收入差距。不加说明时，通常指男女之间的差距。
  example: La brecha salarial aumenta tras el nacimiento del primer hijo.
  translation: 第一个孩子出生后，男女薪酬差距会扩大。

- term: conciliación
  gloss: 工作与生活的平衡
  labels: [Esp.]
  topic: work
  body: 本义是调解、调和，在职场话题中指兼顾工作、家庭和个人生活。动词 conciliar 也可以单独表示这个意思。
  example: El horario flexible facilita la conciliación.
  translation: 弹性工作时间有助于兼顾工作和家庭。

- term: desconexión digital
  gloss: 下班后的离线
  labels: []
  topic: work
  body: 指员工在工作时间之外不查看、不回复工作消息。西班牙等国已把它写入法律，称为 derecho a la desconexión digital。
  example: Escribir a los empleados a medianoche no respeta la desconexión digital.
  translation: 半夜给员工发消息是不尊重他们的离线权。

- term: renuncia silenciosa
  gloss: 安静辞职；职场躺平
  labels: []
  topic: work
  body: 仿译自英语 quiet quitting，2022 年前后流行。它并不是真的辞职，而是只完成分内工作，不再额外付出。
  example: Harto de hacer horas extra, optó por la renuncia silenciosa.
  translation: 他受够了加班，选择在职场上躺平。

- term: burnout
  gloss: 职业倦怠
  labels: [jerg.]
  topic: work
  body: 英语借词，指长期工作压力造成的身心耗竭。规范说法是 desgaste profesional，日常也说 estar quemado。
  example: Dejó el hospital después de sufrir burnout.
  translation: 经历职业倦怠之后，她离开了医院。

- term: síndrome del impostor
  gloss: 冒名顶替综合征
  labels: []
  topic: work
  body: 指明明有能力，却总觉得成绩全靠运气、担心被人识破的心理。它不是正式的医学诊断，常用于谈论职场和学业压力。
  example: Desde que me ascendieron tengo el síndrome del impostor.
  translation: 自从升职以后，我总觉得自己名不副实。

- term: nómada digital
  gloss: 数字游民
  labels: []
  topic: work
  body: 指依靠网络远程工作、不断更换居住地的人，阴阳性同形。西班牙、哥伦比亚等国为这类人设有专门的签证。
  example: Trabaja como nómada digital y ahora vive en Medellín.
  translation: 她是数字游民，眼下住在麦德林。

- term: coworking
  gloss: 共享办公；共享办公空间
  labels: [jerg.]
  topic: work
  body: 英语借词，指不同公司的员工或自由职业者合用办公场所，也指场所本身。规范的替代词是 cotrabajo。
  example: Alquilo una mesa en un coworking del centro.
  translation: 我在市中心的共享办公空间租了个工位。

- term: networking
  gloss: 拓展人脉
  labels: [jerg.]
  topic: work
  body: 英语借词，指为职业发展而结识同行、建立联系。常说 hacer networking，意思与 hacer contactos 相同。
  example: Fui al congreso sobre todo para hacer networking.
  translation: 我去参加大会主要是为了拓展人脉。

- term: enchufismo
  gloss: 走后门之风
  labels: [Esp., coloq., desp.]
  topic: work
  body: 来自 enchufe（插头），后者在口语中指门路、关系。这个词指靠关系而非能力分配职位的风气，关系户叫 enchufado。
  example: En esa empresa hay mucho enchufismo.
  translation: 那家公司走后门的风气很重。

- term: pituto
  gloss: 关系；门路
  labels: [Chil., coloq.]
  topic: work
  body: 指能帮人找到工作或得到好处的熟人关系，有这种关系的人叫 apitutado。也可以指正职之外的零活。
  example: Entró al ministerio por pituto.
  translation: 他是靠关系进的部里。

- term: trepa
  gloss: 不择手段往上爬的人
  labels: [Esp., coloq., desp.]
  topic: work
  body: 来自动词 trepar（攀爬），指靠讨好上司、利用同事来升职的人。阴阳性同形，正式的说法是 arribista。
  example: "Es un trepa: presenta como suyas las ideas de los demás."
  translation: 他一心往上爬，把别人的点子说成是自己的。

- term: comerse un marrón
  gloss: 背锅；收拾烂摊子
  labels: [Esp., coloq.]
  topic: work
  body: marrón 在口语中指没人愿意接手的麻烦事。整个短语表示被迫处理难题，或替别人承担责任。
  example: Nadie quiere comerse un marrón un viernes por la tarde.
  translation: 谁也不想在周五下午接个烂摊子。

- term: escaquearse
  gloss: 躲活儿；开溜
  labels: [Esp., coloq.]
  topic: work
  body: 指悄悄逃避任务或义务，常与介词 de 连用。名词是 escaqueo，意思接近中文的“摸鱼”。
  example: Siempre encuentra la manera de escaquearse de las reuniones.
  translation: 他总有办法躲掉会议。

- term: presentismo
  gloss: 耗工时；表演式加班
  labels: [form.]
  topic: work
  body: 与 absentismo（缺勤）相对，指为了显得敬业而长时间待在岗位上，却没有相应产出。注意在阿根廷，这个词通常指全勤奖。
  example: Quedarse hasta que se va el jefe es puro presentismo.
  translation: 非要耗到老板走了才下班，纯粹是做样子。

- term: titulitis
  gloss: 唯文凭论
  labels: [Esp., coloq., desp.]
  topic: work
  body: 由 título（文凭）加表示炎症的后缀 -itis 构成，把过分看重学历比作一种病。同类戏称还有 reunionitis（开会成瘾）。
  example: Por culpa de la titulitis, la experiencia cuenta poco.
  translation: 都怪唯文凭论，经验不怎么受重视。

- term: fuga de cerebros
  gloss: 人才外流
  labels: []
  topic: work
  body: 字面意思是“大脑外逃”，指科研人员和高技能人才为了更好的条件移居国外。2008 年经济危机后，这个说法在西班牙频繁出现。
  example: Los recortes en ciencia aceleraron la fuga de cerebros.
  translation: 削减科研经费加速了人才外流。

- term: salario emocional
  gloss: 非金钱的工作回报
  labels: [jerg.]
  topic: work
  body: 人力资源用语，指弹性工时、良好氛围、成长机会等工资以外的好处。员工也常用它讽刺公司不肯加薪。
  example: El salario emocional está bien, pero no paga el alquiler.
  translation: 精神回报是不错，可它付不了房租。

- term: emprendimiento
  gloss: 创业；创业项目
  labels: []
  topic: work
  body: 来自动词 emprender（着手做），指创办企业的活动。在拉美还常指具体的小生意，创业者叫 emprendedor。
  example: La universidad ofrece un curso de emprendimiento.
  translation: 这所大学开设了一门创业课。

- term: unicornio
  gloss: 独角兽企业
  labels: [jerg.]
  topic: work
  body: 本义是独角兽，在创投圈指估值达到十亿美元且尚未上市的初创公司。这个用法仿自英语 unicorn。
  example: La empresa se convirtió en unicornio en solo cuatro años.
  translation: 这家公司只用四年就成了独角兽。

- term: reduflación
  gloss: 缩水式涨价
  labels: [form.]
  topic: work
  body: 由 reducción 和 inflación 拼合而成，对应英语 shrinkflation。指商品售价不变，分量却悄悄减少。
  example: "La bolsa cuesta lo mismo y trae menos: eso es reduflación."
  translation: 一袋价钱没变，东西却少了，这就是缩水式涨价。

- term: dólar blue
  gloss: 黑市美元
  labels: [Arg., coloq.]
  topic: work
  body: 指在官方渠道之外买卖的美元及其汇率，也简称 el blue。外汇管制严格的时期，它的价格可以远高于官方汇率。
  example: ¿A cuánto está hoy el dólar blue?
  translation: 今天黑市美元是什么价？

- term: corralito
  gloss: 限制提取存款的措施
  labels: [coloq.]
  topic: work
  body: 本义是幼儿围栏，2001 年阿根廷政府限制银行提现后有了这个新义。后来也用于报道塞浦路斯、希腊等国的类似措施。
  example: Mis abuelos no pudieron sacar sus ahorros durante el corralito.
  translation: 限制提款期间，我的祖父母取不出自己的积蓄。

- term: fondo buitre
  gloss: 秃鹫基金
  labels: [coloq., desp.]
  topic: work
  body: 指低价收购不良债务或资产，再设法榨取高额回报的投资基金。在阿根廷多与国债诉讼有关，在西班牙多与住房有关。
  example: Un fondo buitre compró el edificio y subió los alquileres.
  translation: 一家秃鹫基金买下这栋楼，涨了房租。

- term: cuesta de enero
  gloss: 一月的手头紧
  labels: [Esp., Méx., coloq.]
  topic: work
  body: 字面意思是“一月的上坡路”，指圣诞和新年大笔花销之后的拮据时期。年初各种费用上调，往往使它更难熬。
  example: Con tantos regalos, la cuesta de enero va a ser dura.
  translation: 买了这么多礼物，一月份的日子可要紧巴了。

- term: gastos hormiga
  gloss: 不起眼的零碎开销
  labels: [coloq.]
  topic: work
  body: 字面意思是“蚂蚁开销”，指咖啡、零食等单笔很小、累积起来却很可观的支出。常见于理财建议。
  example: Apunté mis gastos hormiga y me asusté.
  translation: 我把零碎开销记下来一看，吓了一跳。

- term: luca
  gloss: 一千（比索等）
  labels: [Arg., Chil., Col., coloq.]
  topic: work
  body: 指一千个本国货币单位，如 cinco lucas 就是五千比索。注意在秘鲁，una luca 只是一索尔。
  example: ¿Me prestas una luca para el pasaje?
  translation: 能借我一千比索坐车吗？

- term: rebusque
  gloss: 打零工糊口
  labels: [Col., coloq.]
  topic: work
  body: 指没有稳定工作的人靠摆摊、跑腿等各种办法挣钱。动词是 rebuscarse，常带有对这种谋生本领的认可。
  example: Desde que cerró la fábrica vive del rebusque.
  translation: 工厂关门以后，他就靠打零工过活。

- term: kelly
  gloss: 酒店客房清洁女工
  labels: [Esp., coloq.]
  topic: work
  body: 来自 las que limpian（做清洁的女人们）的谐音缩略，多用复数 las kellys。她们以此为名成立协会，争取更好的劳动条件。
  example: Una kelly puede limpiar más de veinte habitaciones al día.
  translation: 一名客房清洁女工一天可能要打扫二十多个房间。
