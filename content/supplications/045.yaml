id: 45
order: 45
topic: daily
title:
  ar: عند الخروج إلى السفر
  fr: Au départ en voyage
source:
  book_number: 972
  narrator:
    ar: عبد الله بن عمر
    fr: Abdallah ibn Omar
  collections:
    muslim: 1342
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - سُبْحَانَ: gloire à
      - الَّذِي: Celui qui
      - سَخَّرَ: a assujetti
      - لَنَا: pour nous
      - هَذَا: ceci
    fr: Gloire à Celui qui a mis ceci à notre service,
  - words:
      - وَمَا: alors que ne… pas
      - كُنَّا: nous étions
      - لَهُ: pour cela
      - مُقْرِنِينَ،: capables de le maîtriser
    fr: alors que nous n’étions pas capables de le maîtriser,
  - words:
      - وَإِنَّا: et certes, nous
      - إِلَى: vers
      - رَبِّنَا: notre Seigneur
      - لَمُنْقَلِبُونَ.: retournerons assurément
    fr: et c’est vers notre Seigneur que nous retournerons.
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنَّا: certes, nous
      - نَسْأَلُكَ: nous Te demandons
      - فِي: dans
      - سَفَرِنَا: notre voyage
      - هَذَا: que voici
    fr: Ô Allah, nous Te demandons, dans ce voyage,
  - words:
      - الْبِرَّ: la bonté
      - وَالتَّقْوَى،: et la piété
      - وَمِنَ: et parmi
      - الْعَمَلِ: les œuvres
      - مَا: ce que
      - تَرْضَى.: Tu agrées
    fr: la bonté, la piété et les œuvres que Tu agrées.
  - words:
      - اللَّهُمَّ: Ô Allah
      - هَوِّنْ: facilite
      - عَلَيْنَا: pour nous
      - سَفَرَنَا: notre voyage
      - هَذَا،: que voici
    fr: Ô Allah, facilite-nous ce voyage
  - words:
      - وَاطْوِ: et replie
      - عَنَّا: pour nous
      - بُعْدَهُ.: sa distance
    fr: et raccourcis-en pour nous la distance.
  - words:
      - اللَّهُمَّ: Ô Allah
      - أَنْتَ: Tu es
      - الصَّاحِبُ: le Compagnon
      - فِي: dans
      - السَّفَرِ،: le voyage
    fr: Ô Allah, Tu es le Compagnon durant le voyage
  - words:
      - وَالْخَلِيفَةُ: et Celui qui veille en notre absence
      - فِي: sur
      - الْأَهْلِ.: la famille
    fr: et Celui qui veille sur la famille en notre absence.
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - وَعْثَاءِ: les fatigues
      - السَّفَرِ،: du voyage
    fr: >-
      Ô Allah, je cherche refuge auprès de Toi contre les fatigues du voyage,
  - words:
      - وَكَآبَةِ: et la tristesse
      - الْمَنْظَرِ،: du spectacle
    fr: contre tout spectacle affligeant,
  - words:
      - وَسُوءِ: et le malheur
      - الْمُنْقَلَبِ: du retour
      - فِي: dans
      - الْمَالِ: les biens
      - وَالْأَهْلِ: et la famille
      - وَالْوَلَدِ: et les enfants
    fr: >-
      et contre tout malheur qui, au retour, toucherait les biens, la famille et les enfants.
explanation:
  ar: >-
    كان النبي ﷺ إذا استوى على بعيره خارجًا إلى سفر كبّر ثلاثًا، ثم قال هذا الدعاء. أوله من الآيتين
    13 و14 من سورة الزخرف، وفيه شكر الله على تسخير المركوب، وتذكُّر الرجوع الأخير إليه. ثم يسأل
    المسافر صلاح عمله وتيسير طريقه، ويَكِل إلى الله من تركهم وراءه، ويستعيذ من مشقة الذهاب وسوء
    الإياب. وكان النبي ﷺ إذا رجع قال هذه الكلمات وزاد فيها: «آيِبُونَ تَائِبُونَ عَابِدُونَ
    لِرَبِّنَا حَامِدُونَ».
  fr: >-
    Une fois installé sur son chameau pour partir en voyage, le Prophète ﷺ disait trois fois «
    Allāhu akbar » (Allah est le plus grand), puis cette invocation. Son début, tiré du Coran
    (sourate 43, versets 13 et 14), glorifie Allah pour la monture et rappelle le dernier retour
    vers Lui. Le voyageur demande ensuite de bien agir et de faire bonne route, confie à Allah ceux
    qu’il laisse, et cherche refuge contre les peines de l’aller et les malheurs du retour. En
    rentrant, le Prophète ﷺ redisait ces mots et ajoutait « Āyibūna tāʾibūna ʿābidūna li-rabbinā
    ḥāmidūn », c’est-à-dire « Nous revenons, repentants, adorant et louant notre Seigneur ».
glossary:
  - term: مُقْرِنِينَ
    ar: مطيقين؛ أي ما كنا نقدر على قهره وركوبه لولا تسخير الله.
    fr: >-
      De taille à le dompter : sans Allah, nous n’aurions pas pu nous servir de cette monture.
  - term: وَاطْوِ
    ar: من الطيّ ضد النشر؛ أي قرِّب لنا مسافته.
    fr: "« Replie », comme on plie une étoffe : fais que la route soit courte."
  - term: وَالْخَلِيفَةُ
    ar: من يقوم بأمر الغائب بعده؛ أي أنت الذي تحفظ أهلي وترعاهم في غيبتي.
    fr: >-
      Celui à qui l’absent confie les siens : Allah est à la fois avec celui qui part et avec ceux
      qui restent.
  - term: وَعْثَاءِ
    ar: الشدة والمشقة.
    fr: >-
      La dureté du trajet ; le mot évoque un sable mou où l’on peine à avancer.
  - term: وَكَآبَةِ الْمَنْظَرِ
    ar: الكآبة تغيُّر النفس من حزن ونحوه، والمراد أن يرى ما يحزنه.
    fr: L’abattement que cause la vue d’une chose pénible.
  - term: الْمُنْقَلَبِ
    ar: المرجع، وسوؤه أن يعود المسافر فيجد ما يكره.
    fr: >-
      Le retour ; il est mauvais quand le voyageur découvre chez lui une perte ou un malheur.
