- term: aporofobia
  gloss: 对穷人的厌恶与排斥
  labels: [form.]
  topic: society
  body: 由西班牙哲学家阿德拉·科尔蒂纳用希腊语词根创造。她认为许多看似排外的态度，针对的其实是贫穷。这个词在 2017 年被 Fundéu 基金会选为年度词。
  example: Insultar a quien duerme en la calle es una muestra de aporofobia.
  translation: 辱骂露宿街头的人是歧视穷人的表现。

- term: posverdad
  gloss: 后真相
  labels: []
  topic: society
  body: 仿译自英语 post-truth，指刻意歪曲事实、靠煽动情绪来左右舆论的现象。2016 年以后在新闻和评论中大量出现。
  example: En tiempos de posverdad, las emociones pesan más que los datos.
  translation: 在后真相时代，情绪比数据更有分量。

- term: bulo
  gloss: 谣言；假消息
  labels: [Esp.]
  topic: society
  body: 指出于某种目的而散布的虚假消息。词本身并不新，但随着社交媒体成为高频词，新闻里也常用它代替 fake news。辟谣是 desmentir un bulo。
  example: Lo del cierre de los colegios era un bulo.
  translation: 学校停课的消息是谣言。

- term: España vaciada
  gloss: 人口流失的西班牙内陆
  labels: [Esp.]
  topic: society
  body: 指因人口外流而日益荒凉的西班牙内陆乡村和小城。用 vaciada（被掏空的）而不用 vacía（空的），是要强调这是政策造成的结果。2019 年的马德里游行使它广为人知。
  example: Los pueblos de la España vaciada piden médicos y trenes.
  translation: 西班牙内陆空心化地区的村镇要求配备医生、开通火车。

- term: okupa
  gloss: 擅自占屋者
  labels: [Esp., Arg., coloq.]
  topic: society
  body: 指未经许可住进他人空置房屋的人，来自动词 ocupar。用 k 拼写是反主流文化的标志。在有关住房的争论中常带负面色彩。
  example: Un okupa lleva dos años viviendo en ese edificio.
  translation: 有个占屋者已经在那栋楼里住了两年。

- term: gentrificación
  gloss: 士绅化；街区高档化
  labels: []
  topic: society
  body: 来自英语 gentrification，指老街区改造后富裕人群迁入、租金上涨、原住户被迫搬走的过程。常见于有关马德里、巴塞罗那和墨西哥城的报道。
  example: La gentrificación ha expulsado a los vecinos de toda la vida.
  translation: 街区高档化把住了一辈子的老街坊挤走了。

- term: turismofobia
  gloss: 对过度旅游的反感
  labels: []
  topic: society
  body: 由 turismo 和 -fobia 构成，指居民对大批游客带来的拥挤、噪声和高房租的抵触。抗议者往往不接受这个标签，认为自己反对的是发展模式而不是游客。
  example: Los vecinos dicen que no es turismofobia, sino cansancio.
  translation: 居民们说这不是仇视游客，而是不堪其扰。

- term: turistificación
  gloss: 过度旅游化
  labels: [form.]
  topic: society
  body: 指一个街区的住房、商业和服务逐渐只为游客运转的过程。它说的是城市的变化，turismofobia 说的则是人的态度。
  example: Con la turistificación, las panaderías se convirtieron en tiendas de recuerdos.
  translation: 随着过度旅游化，面包店都变成了纪念品商店。

- term: nini
  gloss: 不上学也不工作的年轻人
  labels: [coloq., desp.]
  topic: society
  body: 来自 ni estudia ni trabaja（既不读书也不工作），阴阳性同形。媒体常用，但容易暗示当事人懒惰，不宜当面这样称呼。
  example: "No soy un nini: llevo meses buscando trabajo."
  translation: 我可不是游手好闲，我找工作都找了好几个月了。

- term: sororidad
  gloss: 女性互助；姐妹情谊
  labels: []
  topic: society
  body: 源自拉丁语 soror（姐妹），构词方式与 fraternidad 相对应。指女性之间的团结与支持，尤其是在面对性别歧视时。
  example: Sus compañeras la apoyaron en un gesto de sororidad.
  translation: 女同事们出于姐妹情谊支持了她。

- term: micromachismo
  gloss: 日常的隐性性别歧视
  labels: []
  topic: society
  body: 指日常生活中不易察觉、被当成理所当然的大男子主义言行。常用复数，多见于性别平等教育和媒体讨论。
  example: Darle siempre la cuenta al hombre es un micromachismo.
  translation: 总把账单递给男士是一种隐性的性别歧视。

- term: machirulo
  gloss: 大男子主义者
  labels: [coloq., desp.]
  topic: society
  body: 女权主义话语中对大男子主义男性的讽刺称呼，也可以作形容词。近似中文的“直男癌”，带有明显的攻击性。
  example: Un machirulo le explicó cómo hacer su propio trabajo.
  translation: 一个大男子主义的家伙居然教她怎么做她的本职工作。

- term: lenguaje inclusivo
  gloss: 性别包容性语言
  labels: []
  topic: society
  body: 指避免用阳性形式泛指所有人的表达方式，如说 todos y todas，或用 -e 结尾的 todes。西班牙皇家学院不认可 -e、-x 这类词尾，考试写作中不要使用。
  example: La universidad publicó una guía de lenguaje inclusivo.
  translation: 这所大学发布了一份性别包容性语言指南。

- term: feminicidio
  gloss: 因性别而杀害女性
  labels: []
  topic: society
  body: 指因受害者是女性而实施的杀人行为，在许多拉美国家是单独的罪名。阿根廷、智利等国多用 femicidio。
  example: La fiscalía investiga el caso como feminicidio.
  translation: 检方正将此案作为杀害女性案调查。

- term: edadismo
  gloss: 年龄歧视
  labels: [form.]
  topic: society
  body: 由 edad 加 -ismo 构成，对应英语 ageism。多指对老年人或年长求职者的偏见，也可以指对年轻人的轻视。
  example: Rechazar a alguien por tener cincuenta años es edadismo.
  translation: 因为一个人五十岁就拒绝他，这是年龄歧视。

- term: capacitismo
  gloss: 对残障者的歧视
  labels: [form.]
  topic: society
  body: 对应英语 ableism，指把身心健全当作唯一标准，从而轻视或忽略残障者。不要与 capacitación（培训）混淆。
  example: La asociación denuncia el capacitismo en las entrevistas de trabajo.
  translation: 该协会谴责求职面试中对残障者的歧视。

- term: gordofobia
  gloss: 肥胖歧视
  labels: []
  topic: society
  body: 由 gordo 和 -fobia 构成，指对体形较胖者的嘲笑、排斥和不公平对待。常见于有关外貌焦虑和时尚业的讨论。
  example: La actriz habló de la gordofobia que sufrió de niña.
  translation: 这位女演员谈到了小时候因为胖而遭受的歧视。

- term: empoderamiento
  gloss: 赋权；自主能力的增强
  labels: []
  topic: society
  body: 对应英语 empowerment，指弱势的个人或群体获得掌控自身生活的能力。动词是 empoderar，多用于女性权益和社区发展领域。
  example: La educación es clave para el empoderamiento de las mujeres rurales.
  translation: 教育是农村妇女赋权的关键。

- term: cultura de la cancelación
  gloss: 取消文化；抵制文化
  labels: []
  topic: society
  body: 仿译自英语 cancel culture，指公众因某人的不当言行而集体抵制他。动词 cancelar 因此有了“封杀”的新义。使用这个说法的人多持批评态度。
  example: El humorista dice que teme la cultura de la cancelación.
  translation: 这位喜剧演员说他害怕取消文化。

- term: generación de cristal
  gloss: 玻璃心一代
  labels: [coloq., desp.]
  topic: society
  body: 字面意思是“玻璃一代”，用来指责如今的年轻人脆弱、受不了批评。被这样称呼的人通常认为它不公平。
  example: Nos llaman generación de cristal por hablar de salud mental.
  translation: 就因为我们谈心理健康，他们就叫我们玻璃心一代。

- term: ofendidito
  gloss: 动不动就被冒犯的人
  labels: [Esp., coloq., desp.]
  topic: society
  body: 是 ofendido（被冒犯的）的指小形式，词尾在这里表示轻蔑。用来嘲笑对玩笑或言论提出抗议的人，多见于网络争吵。
  example: Siempre sale algún ofendidito a quejarse del chiste.
  translation: 总会冒出个玻璃心来抱怨这个笑话。

- term: cuñadismo
  gloss: 不懂装懂、好为人师
  labels: [Esp., coloq., desp.]
  topic: society
  body: 来自 cuñado（姐夫、妹夫等），让人想到家庭聚餐时什么都要点评的那位亲戚。早先指任人唯亲，如今多指对任何话题都摆出内行的样子。
  example: Opinar de todo sin haber leído nada es puro cuñadismo.
  translation: 什么都没读过却对什么都发表高见，纯属不懂装懂。

- term: facha
  gloss: 极右分子；反动派
  labels: [Esp., coloq., desp.]
  topic: society
  body: 由 fascista 演变而来，是对右翼或威权立场者的蔑称，阿根廷和智利说 facho。另有一个同形词表示“外表”，如 tener buena facha，与政治无关。
  example: Lo llamaron facha y se acabó la conversación.
  translation: 他们骂他是极右分子，谈话就此结束。

- term: progre
  gloss: 进步派；左派人士
  labels: [coloq., desp.]
  topic: society
  body: 是 progresista 的截短形式，阴阳性同形。可以是中性的自称，但如今常被保守派用来讽刺对方空谈理想。
  example: Se las da de progre, pero paga fatal a sus empleados.
  translation: 他以进步派自居，给员工的工资却少得可怜。

- term: cayetano
  gloss: 上流社会做派的青年
  labels: [Esp., coloq., desp.]
  topic: society
  body: 本是被认为带有贵族色彩的人名，现在用来讽刺家境优越、穿着传统、立场保守的人。阴性是 cayetana，意思比 pijo 更具体。
  example: Con ese chaleco y esos náuticos pareces un cayetano.
  translation: 穿上这件马甲和这双船鞋，你活像个富家少爷。

- term: perroflauta
  gloss: 邋遢的嬉皮青年
  labels: [Esp., coloq., desp.]
  topic: society
  body: 由 perro（狗）和 flauta（笛子）合成，原指带着狗在街头吹笛卖艺的青年。后来常被用来贬称左翼抗议者。
  example: Su tío lo llama perroflauta porque lleva rastas.
  translation: 他留着脏辫，他叔叔就叫他邋遢嬉皮士。

- term: indignados
  gloss: “愤怒者”运动的参与者
  labels: [Esp.]
  topic: society
  body: 指 2011 年 5 月 15 日起在西班牙各地广场聚集的抗议者，这场运动也叫 15-M。他们抗议失业、紧缩政策和政治腐败。
  example: Los indignados acamparon en la Puerta del Sol.
  translation: “愤怒者”们在太阳门广场安营扎寨。

- term: escrache
  gloss: 上门声讨
  labels: [Arg., Esp., coloq.]
  topic: society
  body: 指聚集到某人的住所或工作地点公开谴责他。这种做法于二十世纪九十年代在阿根廷兴起，针对未受惩罚的军政府成员。2013 年因反对强制迁离的抗议而在西班牙流行。
  example: Organizaron un escrache frente a la casa del diputado.
  translation: 他们在那位议员家门前组织了一场声讨。

- term: cacerolazo
  gloss: 敲锅抗议
  labels: [Am., coloq.]
  topic: society
  body: 由 cacerola（锅）加表示击打的后缀 -azo 构成，指民众在街头或阳台敲锅表达不满。新闻中也常用，西班牙多说 cacerolada。
  example: Anoche hubo un cacerolazo contra la subida de tarifas.
  translation: 昨晚有一场反对公用事业涨价的敲锅抗议。

- term: la grieta
  gloss: 政治裂痕
  labels: [Arg., coloq.]
  topic: society
  body: 本义是裂缝，在阿根廷特指基什内尔派与其反对者之间的深刻对立。也泛指让亲友反目的政治分歧。
  example: En mi familia no hablamos de política por la grieta.
  translation: 因为立场对立，我们家不谈政治。

- term: estallido social
  gloss: 社会抗议的大爆发
  labels: [Chil., Col.]
  topic: society
  body: 泛指大规模的社会动荡，在智利特指 2019 年 10 月由地铁涨价引发的抗议浪潮。哥伦比亚也用它指 2021 年的全国性抗议。
  example: El estallido social abrió el debate sobre una nueva constitución.
  translation: 那场社会抗议开启了关于新宪法的讨论。

- term: chairo
  gloss: 狂热的左派支持者
  labels: [Méx., coloq., desp.]
  topic: society
  body: 墨西哥政治争吵中对左派支持者的蔑称，暗示对方盲从或只会空喊口号。常与 fifí 相对，不可用于中立的叙述。
  example: Le dijeron chairo por defender al Gobierno.
  translation: 他替政府说话，就被骂成狂热左派。

- term: fifí
  gloss: 养尊处优的精英
  labels: [Méx., coloq., desp.]
  topic: society
  body: 旧时指讲究打扮的有钱人，因墨西哥前总统洛佩斯·奥夫拉多尔频繁使用而重新流行。用来讽刺富裕阶层和被视为保守派的人，复数是 fifís。
  example: Dicen que es fifí porque estudió en una escuela privada.
  translation: 因为他上的是私立学校，别人就说他是养尊处优的精英。

- term: mañanera
  gloss: 总统晨间记者会
  labels: [Méx., coloq.]
  topic: society
  body: 是 conferencia mañanera 的简称，指墨西哥总统在工作日早晨举行的记者会。这一惯例始于 2018 年 12 月。
  example: El nuevo programa se anunció en la mañanera.
  translation: 新计划是在总统晨间记者会上宣布的。

- term: huachicol
  gloss: 偷来的燃油
  labels: [Méx., coloq.]
  topic: society
  body: 原指掺假的酒，现在多指从输油管道盗取后非法出售的燃油。盗油行为叫 huachicoleo，盗油者叫 huachicolero。
  example: La policía decomisó miles de litros de huachicol.
  translation: 警方查获了数千升被盗燃油。

- term: mordida
  gloss: 贿赂；好处费
  labels: [Méx., CAm., coloq.]
  topic: society
  body: 本义是咬一口，指为了免罚或办事而塞给警察、官员的钱。西班牙媒体也用它指工程回扣。南美许多国家说 coima。
  example: Se negó a dar mordida y pagó la multa.
  translation: 他拒绝塞钱，照章交了罚款。

- term: puertas giratorias
  gloss: 政商旋转门
  labels: []
  topic: society
  body: 比喻官员离任后进入自己曾监管的企业任职，或企业高管转任官员。通常暗指利益冲突。
  example: La nueva ley pretende acabar con las puertas giratorias.
  translation: 新法律意在终结政商旋转门现象。

- term: cordón sanitario
  gloss: 政治封锁线
  labels: []
  topic: society
  body: 本指防止疫病扩散的隔离带。在政治上指各党派约定不与某个被视为极端的政党合作或联合执政。
  example: Los demás partidos acordaron un cordón sanitario.
  translation: 其他政党商定对该党实行政治封锁。

- term: polarización
  gloss: 两极分化；立场对立
  labels: []
  topic: society
  body: 指社会舆论分裂成互不相让的两个阵营，中间立场越来越少。2023 年被 FundéuRAE 选为年度词。
  example: La polarización hace casi imposible llegar a acuerdos.
  translation: 两极对立使得达成共识几乎不可能。

- term: negacionista
  gloss: 否认公认事实的人
  labels: [desp.]
  topic: society
  body: 原先主要指否认纳粹大屠杀等历史罪行的人。如今也指否认气候变化、疫情等有充分证据的事实的人，阴阳性同形。
  example: Ningún dato convence a un negacionista del cambio climático.
  translation: 什么数据都说服不了一个否认气候变化的人。

- term: conspiranoico
  gloss: 满脑子阴谋论的
  labels: [coloq., desp.]
  topic: society
  body: 由 conspiración（阴谋）和 paranoico（偏执的）拼合而成。形容凡事都怀疑有幕后黑手的人，名词是 conspiranoia。
  example: No te pongas conspiranoico, fue una simple avería.
  translation: 别搞阴谋论了，只是个普通故障。

- term: nueva normalidad
  gloss: 新常态
  labels: []
  topic: society
  body: 2020 年新冠疫情期间流行起来，指解除封控后仍保留防疫措施的生活。现在也泛指重大变化之后形成的常态。
  example: Las reuniones por video son parte de la nueva normalidad.
  translation: 视频会议是新常态的一部分。

- term: ecoansiedad
  gloss: 生态焦虑
  labels: []
  topic: society
  body: 由 eco- 和 ansiedad 构成，指因气候变化和环境恶化而产生的持续担忧。多见于有关年轻人心理状态的报道。
  example: Leer tantas noticias sobre incendios me provoca ecoansiedad.
  translation: 看了那么多火灾新闻，我都有生态焦虑了。

- term: dana
  gloss: 高空冷涡
  labels: [Esp.]
  topic: society
  body: 是 depresión aislada en niveles altos 的首字母缩略词，指一种可能引发暴雨的天气系统，民间常叫 gota fría。2024 年巴伦西亚洪灾后，它被 FundéuRAE 选为年度词。
  example: La dana dejó lluvias torrenciales en el este del país.
  translation: 高空冷涡给该国东部带来了暴雨。

- term: pobreza energética
  gloss: 能源贫困
  labels: []
  topic: society
  body: 指家庭无力负担取暖、制冷、照明等基本能源开支的状况。电价上涨或寒潮来临时常见于新闻。
  example: Muchos ancianos sufren pobreza energética en invierno.
  translation: 许多老人冬天陷入能源贫困。

- term: sinhogarismo
  gloss: 无家可归问题
  labels: [Esp., form.]
  topic: society
  body: 由 sin hogar（没有家）加 -ismo 构成，把无家可归当作一种社会现象来谈。指具体的人时说 persona sin hogar，比 vagabundo 更尊重。
  example: El ayuntamiento presentó un plan contra el sinhogarismo.
  translation: 市政府提出了一项解决无家可归问题的计划。

- term: guiri
  gloss: 外国游客；老外
  labels: [Esp., coloq.]
  topic: society
  body: 多指来自北欧、英美等地、一看就是游客的外国人，阴阳性同形。通常只是调侃，但视语气也可能带贬义。
  example: Con esas sandalias y calcetines pareces un guiri.
  translation: 你这样凉鞋配袜子，活像个外国游客。
