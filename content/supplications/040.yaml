id: 40
order: 40
topic: daily
title:
  ar: "عند النوم: تفويض الأمر إلى الله"
  fr: "Au coucher : s’en remettre à Allah"
source:
  book_number: 814
  narrator:
    ar: البراء بن عازب
    fr: al-Bara ibn Azib
  collections:
    bukhari: 6315
  grade: sahih
  graded_by: [bukhari]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - أَسْلَمْتُ: j’ai soumis
      - نَفْسِي: mon âme
      - إِلَيْكَ،: à Toi
    fr: Ô Allah, je T’ai soumis mon âme,
  - words:
      - وَوَجَّهْتُ: et j’ai tourné
      - وَجْهِي: mon visage
      - إِلَيْكَ،: vers Toi
    fr: j’ai tourné mon visage vers Toi,
  - words:
      - وَفَوَّضْتُ: et j’ai confié
      - أَمْرِي: mon sort
      - إِلَيْكَ،: à Toi
    fr: je T’ai confié mon sort
  - words:
      - وَأَلْجَأْتُ: et j’ai appuyé
      - ظَهْرِي: mon dos
      - إِلَيْكَ،: sur Toi
    fr: et j’ai pris appui sur Toi,
  - words:
      - رَغْبَةً: par espoir
      - وَرَهْبَةً: et par crainte
      - إِلَيْكَ،: envers Toi
    fr: par espoir en Toi et par crainte de Toi.
  - words:
      - لَا: il n’y a pas
      - مَلْجَأَ: de refuge
      - وَلَا: ni
      - مَنْجَى: de salut
      - مِنْكَ: contre Toi
      - إِلَّا: sauf
      - إِلَيْكَ.: auprès de Toi
    fr: Il n’y a de refuge ni de salut contre Toi qu’auprès de Toi.
  - words:
      - آمَنْتُ: je crois
      - بِكِتَابِكَ: en Ton Livre
      - الَّذِي: que
      - أَنْزَلْتَ،: Tu as fait descendre
    fr: Je crois en Ton Livre, que Tu as fait descendre,
  - words:
      - وَنَبِيِّكَ: et en Ton Prophète
      - الَّذِي: que
      - أَرْسَلْتَ: Tu as envoyé
    fr: et en Ton Prophète, que Tu as envoyé.
explanation:
  ar: >-
    روى البراء بن عازب رضي الله عنهما أن النبي ﷺ كان إذا أوى إلى فراشه نام على شِقّه الأيمن، ثم قال
    هذه الكلمات. والنائم لا يملك لنفسه حفظًا ولا تدبيرًا، فيُسلِم إلى الله قبل نومه أربعة أشياء:
    نفسه ووجهه وأمره وظهره. يفعل ذلك راجيًا رحمته خائفًا من عقابه، موقنًا أنه لا مفرّ منه إلا إليه.
    ثم يختم يومه بتجديد الإيمان بالقرآن وبالنبي ﷺ.
  fr: >-
    Al-Bara ibn Azib rapporte que le Prophète ﷺ, lorsqu’il gagnait son lit, s’allongeait sur le côté
    droit puis disait ces mots. Celui qui dort ne peut ni se protéger ni veiller à ses affaires :
    avant le sommeil, il remet donc à Allah son âme, son intention et son sort, et prend appui sur
    Lui. Il le fait entre espoir et crainte, sachant qu’on ne fuit Allah qu’en allant vers Lui. La
    journée s’achève sur une profession de foi dans le Coran et dans le Prophète ﷺ.
glossary:
  - term: وَوَجَّهْتُ وَجْهِي
    ar: أقبلت عليك وأخلصت لك قصدي.
    fr: >-
      Tourner son visage vers Allah, c’est Lui vouer son intention tout entière.
  - term: وَفَوَّضْتُ
    ar: رددت أمري إليك وتوكلت عليك فيه.
    fr: Remettre une affaire à quelqu’un en le laissant en décider.
  - term: وَأَلْجَأْتُ ظَهْرِي
    ar: اعتمدت عليك كما يُسند المرء ظهره إلى ما يحميه.
    fr: >-
      Littéralement « j’ai adossé mon dos », comme on s’adosse à un appui solide.
  - term: رَغْبَةً وَرَهْبَةً
    ar: طمعًا في ثوابك وخوفًا من عقابك.
    fr: En désirant Ta récompense et en redoutant Ta punition.
  - term: مَنْجَى
    ar: موضع نجاة وخلاص، والملجأ ما يُحتمى به.
    fr: >-
      Le lieu où l’on échappe au danger ; « maljaʾ », juste avant, est celui où l’on s’abrite.
