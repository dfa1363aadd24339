id: 13
order: 13
topic: forgiveness
title:
  ar: التوسّل بالإسلام والإيمان والتوكّل
  fr: Soumission, foi et confiance
source:
  book_number: 1480
  narrator:
    ar: عبد الله بن عباس
    fr: Abdallah ibn Abbas
  collections:
    bukhari: 1120
    muslim: 769
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - لَكَ: à Toi
      - أَسْلَمْتُ،: je me suis soumis
      - وَبِكَ: et en Toi
      - آمَنْتُ،: j’ai cru
    fr: Ô Allah, à Toi je me soumets et en Toi je crois,
  - words:
      - وَعَلَيْكَ: et en Toi
      - تَوَكَّلْتُ،: j’ai placé ma confiance
      - وَإِلَيْكَ: et vers Toi
      - أَنَبْتُ،: je suis revenu
    fr: en Toi je place ma confiance et vers Toi je reviens,
  - words:
      - وَبِكَ: et par Toi
      - خَاصَمْتُ،: j’ai défendu ma cause
      - وَإِلَيْكَ: et à Toi
      - حَاكَمْتُ،: j’ai remis le jugement
    fr: par Toi je défends ma cause et à Toi je remets le jugement.
  - words:
      - فَاغْفِرْ: pardonne donc
      - لِي: à moi
      - مَا: ce que
      - قَدَّمْتُ: j’ai fait plus tôt
      - وَمَا: et ce que
      - أَخَّرْتُ،: j’ai fait plus tard
    fr: Pardonne-moi donc mes fautes anciennes et récentes,
  - words:
      - وَمَا: et ce que
      - أَسْرَرْتُ: j’ai fait en secret
      - وَمَا: et ce que
      - أَعْلَنْتُ،: j’ai fait au grand jour
    fr: celles commises en secret ou au grand jour.
  - words:
      - أَنْتَ: Tu es
      - الْمُقَدِّمُ: Celui qui fait avancer
      - وَأَنْتَ: et Tu es
      - الْمُؤَخِّرُ،: Celui qui fait reculer
    fr: Tu es Celui qui fait avancer et Tu es Celui qui fait reculer,
  - words:
      - لَا: il n’y a pas
      - إِلَهَ: de divinité
      - إِلَّا: sauf
      - أَنْتَ: Toi
    fr: il n’y a de divinité que Toi.
explanation:
  ar: >-
    روى ابن عباس رضي الله عنهما أن النبي ﷺ كان يقدّم في هذا الدعاء ست جُمَل يعلن فيها انقياده لربه
    قبل أن يسأله شيئًا. وقد قُدِّم الجارّ والمجرور على الفعل في كل منها ليفيد الاختصاص: لك وحدك
    أسلمت، وبك وحدك آمنت. ثم توسّل بذلك إلى طلب واحد، هو مغفرة الذنوب كلها. وختم بكلمة التوحيد، وزاد
    بعض الرواة: «ولا حول ولا قوة إلا بالله».
  fr: >-
    Dans cette invocation rapportée par Ibn Abbas, le Prophète ﷺ déclare en six phrases son
    attachement à Allah avant de rien demander. Chacune place « Toi » avant le verbe, ce qui
    signifie en arabe « Toi seul ». Vient alors l’unique demande, le pardon de toutes les fautes,
    puis l’affirmation qu’Allah est la seule divinité. Certains rapporteurs ajoutent à la fin : « Et
    il n’y a de force ni de puissance que par Allah. »
glossary:
  - term: أَسْلَمْتُ
    ar: استسلمت وانقدت لأمرك.
    fr: Je m’en remets à Tes ordres. C’est le verbe dont vient le mot « islam ».
  - term: أَنَبْتُ
    ar: رجعت إليك بالتوبة وأقبلت على طاعتك.
    fr: Je reviens vers Toi par le repentir et l’obéissance.
  - term: وَبِكَ خَاصَمْتُ
    ar: بعونك وبما أعطيتني من الحجة جادلت من عاند الحق.
    fr: >-
      C’est avec Ton aide et les preuves que Tu m’as données que je réponds à qui s’oppose à la
      vérité.
  - term: وَإِلَيْكَ حَاكَمْتُ
    ar: جعلتك الحَكَم بيني وبين من خالفني.
    fr: Dans tout différend, c’est Toi que je prends pour juge.
  - term: مَا قَدَّمْتُ وَمَا أَخَّرْتُ
    ar: "ما سبق من ذنوبي وما تأخّر منها، وقيل: ما مضى وما يأتي."
    fr: >-
      Littéralement « ce que j’ai avancé et ce que j’ai retardé » : toutes mes fautes, des premières
      aux dernières. On y inclut aussi les fautes à venir.
