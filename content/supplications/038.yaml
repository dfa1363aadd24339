id: 38
order: 38
topic: daily
title:
  ar: "في المساء: سؤال خير الليلة"
  fr: "Le soir : le bien de la nuit"
source:
  book_number: 1455
  narrator:
    ar: عبد الله بن مسعود
    fr: Abdallah ibn Masoud
  collections:
    muslim: 2723
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - أَمْسَيْنَا: nous voici au soir
      - وَأَمْسَى: et voici au soir
      - الْمُلْكُ: la royauté
      - لِلَّهِ،: à Allah
      - وَالْحَمْدُ: et la louange
      - لِلَّهِ،: est à Allah
    fr: >-
      Nous voici au soir, et ce soir la royauté appartient à Allah ; louange à Allah.
  - words:
      - لَا: il n’y a pas
      - إِلَهَ: de divinité
      - إِلَّا: sauf
      - اللَّهُ: Allah
    fr: Il n’y a de divinité qu’Allah,
  - words:
      - وَحْدَهُ: Lui seul
      - لَا: pas
      - شَرِيكَ: d’associé
      - لَهُ،: à Lui
    fr: seul, sans associé.
  - words:
      - لَهُ: à Lui
      - الْمُلْكُ: la royauté
      - وَلَهُ: et à Lui
      - الْحَمْدُ،: la louange
    fr: À Lui la royauté, à Lui la louange,
  - words:
      - وَهُوَ: et Il est
      - عَلَى: sur
      - كُلِّ: toute
      - شَيْءٍ: chose
      - قَدِيرٌ.: puissant
    fr: et Il a pouvoir sur toute chose.
  - words:
      - رَبِّ: Seigneur
      - أَسْأَلُكَ: je Te demande
      - خَيْرَ: le bien
      - مَا: de ce qui est
      - فِي: dans
      - هَذِهِ: cette
      - اللَّيْلَةِ،: nuit
    fr: Seigneur, je Te demande le bien de ce que contient cette nuit
  - words:
      - وَخَيْرَ: et le bien
      - مَا: de ce qui est
      - بَعْدَهَا،: après elle
    fr: et le bien de ce qui la suit,
  - words:
      - وَأَعُوذُ: et je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - شَرِّ: le mal
      - مَا: de ce qui est
      - فِي: dans
      - هَذِهِ: cette
      - اللَّيْلَةِ،: nuit
    fr: >-
      et je cherche refuge auprès de Toi contre le mal de ce que contient cette nuit
  - words:
      - وَشَرِّ: et le mal
      - مَا: de ce qui est
      - بَعْدَهَا.: après elle
    fr: et le mal de ce qui la suit.
  - words:
      - رَبِّ: Seigneur
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنَ: contre
      - الْكَسَلِ: la paresse
      - وَسُوءِ: et les maux
      - الْكِبَرِ،: de la vieillesse
    fr: >-
      Seigneur, je cherche refuge auprès de Toi contre la paresse et les maux de la vieillesse.
  - words:
      - رَبِّ: Seigneur
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - عَذَابٍ: un châtiment
      - فِي: dans
      - النَّارِ،: le Feu
    fr: >-
      Seigneur, je cherche refuge auprès de Toi contre un châtiment dans le Feu
  - words:
      - وَعَذَابٍ: et un châtiment
      - فِي: dans
      - الْقَبْرِ: la tombe
    fr: et un châtiment dans la tombe.
explanation:
  ar: >-
    روى ابن مسعود رضي الله عنه أن النبي ﷺ كان يقول هذا الدعاء إذا أمسى. وكان يقوله إذا أصبح أيضًا،
    فيبدؤه بقوله: «أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ»، ولم يذكر الحديث من لفظ الصباح غير هذا
    المطلع. يستقبل الداعي ليلته بالإقرار بأن المُلك والحمد لله وحده، ثم يسأله خيرها وخير ما بعدها،
    ويستعيذ به من شرها وشر ما بعدها. ثم يمتد نظره إلى ما هو أبعد من ليلته، فيستعيذ من الكسل وآفات
    الشيخوخة، ومن عذاب النار والقبر.
  fr: >-
    Ibn Masoud rapporte que le Prophète ﷺ disait cette invocation quand venait le soir. Il la disait
    aussi le matin, en commençant alors par « Aṣbaḥnā wa-aṣbaḥa l-mulku li-llāh », c’est-à-dire «
    Nous voici au matin, et ce matin la royauté appartient à Allah » ; le hadith ne cite que ce
    début de la formule du matin. On entre dans la nuit en reconnaissant que la royauté et la
    louange sont à Allah seul, puis on Lui demande le bien de cette nuit et de la suite, et Sa
    protection contre leur mal. Le regard se porte enfin plus loin : la paresse, les maux du grand
    âge, le châtiment du Feu et celui de la tombe.
glossary:
  - term: أَمْسَيْنَا
    ar: "دخلنا في وقت المساء، ويقابله في الصباح: أصبحنا."
    fr: >-
      « Nous sommes entrés dans le soir » ; le verbe correspondant pour le matin est « aṣbaḥnā ».
  - term: الْمُلْكُ
    ar: السلطان التام والتصرف في الخلق كله.
    fr: Le pouvoir souverain sur toute la création.
  - term: الْكَسَلِ
    ar: التثاقل عن الخير مع القدرة عليه.
    fr: Le manque d’élan pour faire le bien alors qu’on en est capable.
  - term: وَسُوءِ الْكِبَرِ
    ar: "بفتح الباء: ما يصحب الشيخوخة من ضعف وخَرَف، ورُوي بسكونها بمعنى التكبّر."
    fr: >-
      La faiblesse et la sénilité du grand âge (« kibar »). Une autre lecture, « kibr », désigne
      l’orgueil.
